import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';

interface Props {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: Props) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { pageNumber: pageIndex + 1, pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.neutral },
  currentDot: { width: 22, backgroundColor: colors.primary },
});
