import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { ScreenGlow } from './ScreenGlow';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls, and pads itself by `spacing.screenEdge`. */
  isScrollable?: boolean;
  /** On a tab, the tab bar already covers the bottom inset. */
  isTab?: boolean;
  hasGlow?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isTab = false,
  hasGlow = false,
}: Props) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {hasGlow && <ScreenGlow />}
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screenEdge, paddingVertical: spacing.sm },
});
