import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatWeight } from '../../i18n/formatNumbers';
import { useProfile } from '../../store/hooks';
import { colors, radius, spacing } from '../../theme';
import { Button } from '../Button';
import { WeightMetric } from './WeightMetric';

interface Props {
  storedKg: number;
  replacementKg: number;
  onReplace: () => unknown;
  onKeep: () => void;
}

export function ReplaceWeightStep({ storedKg, replacementKg, onReplace, onKeep }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const stored = formatWeight(storedKg, weightUnit);
  const replacement = formatWeight(replacementKg, weightUnit);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('weight.replace.comparison', { stored, replacement })}
        style={styles.comparison}
      >
        <WeightMetric kg={storedKg} color="textTertiary" />
        <ArrowRight size={20} color={colors.textTertiary} />
        <WeightMetric kg={replacementKg} />
      </View>
      <Button label={t('weight.replace.confirm')} onPress={onReplace} />
      <Button
        label={t('weight.replace.keep', { weight: stored })}
        variant="secondary"
        onPress={onKeep}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
});
