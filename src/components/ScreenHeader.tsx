import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  /** A screen that slides up closes; a pushed screen goes back. */
  exit?: 'back' | 'close';
  /** Replaces going back in the navigator. */
  onExit?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, exit = 'back', onExit, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        onPress={onExit ?? navigation.goBack}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenEdge,
    paddingTop: spacing.sm,
    paddingBottom: spacing.insideCard,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
