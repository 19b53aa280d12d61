import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { WeightIllustration } from './WeightIllustration';

export function WeightEmptyCard() {
  const { t } = useTranslation();

  return (
    <Card tint="weight" isLarge style={styles.card}>
      <EmptyState
        illustration={<WeightIllustration />}
        title={t('weight.emptyTitle')}
        message={t('weight.emptyMessage')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxl },
});
