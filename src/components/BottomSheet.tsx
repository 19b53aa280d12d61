import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRegisterOpenSheet } from '../hooks/useOpenSheets';
import { useSheetMotion } from '../hooks/useSheetMotion';
import { colors, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** For a sheet that draws its own heading. Screen readers still get the title. */
  isTitleHidden?: boolean;
  message?: string;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted. iOS presents one modal at a time, so a flow of several steps
 * changes the content of one sheet, and a picker is rendered inside the sheet that opens it.
 */
export function BottomSheet({
  title,
  isTitleHidden = false,
  message,
  footer,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A notification or link can push a screen over the one that holds the sheet.
  const isFocused = useIsFocused();
  const { backdropStyle, slideStyle, dragGesture } = useSheetMotion(onClose);
  useRegisterOpenSheet();

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.backdrop, backdropStyle]} />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={() => onClose()}
            style={[styles.dismissArea, { minHeight: insets.top + sizes.touchTarget }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {!isTitleHidden && (
                <View style={styles.heading}>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
                </View>
              )}
              {children}
            </ScrollView>
            {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.neutral,
  },
  content: { gap: spacing.betweenCards, paddingHorizontal: 20, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
