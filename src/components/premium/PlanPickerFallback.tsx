import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** The height of the plan cards, so that the layout does not shift when they arrive. */
const MIN_HEIGHT = 108;

interface Props {
  isLoading: boolean;
}

export function PlanPickerFallback({ isLoading }: Props) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('premium.loadingPlans')} color={colors.primary} />
      ) : (
        <>
          <AppText role="alert" variant="subheading" align="center">
            {t('premium.plansUnavailableTitle')}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('premium.plansUnavailableMessage')}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_HEIGHT, justifyContent: 'center', gap: spacing.xs },
});
