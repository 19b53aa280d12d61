import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_ANALYSIS_COUNT } from '../../domain/analysisAllowance';
import { getMonthRange, shiftDate } from '../../domain/dates';
import { formatDate } from '../../i18n/formatDates';
import type { PaywallReason } from '../../navigation/routes';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface Props {
  reason: PaywallReason;
  hasIcon: boolean;
}

export function PaywallHeading({ reason, hasIcon }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const resetDate = shiftDate(getMonthRange(today).endDate, 1);

  return (
    <View style={styles.heading}>
      {hasIcon && <IconTile icon={Crown} color="achievement" size={56} />}
      <AppText role="heading" variant="title" align="center">
        {t('premium.productName')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(`premium.reasons.${reason}`, {
          scanCount: FREE_ANALYSIS_COUNT,
          resetDate: formatDate(resetDate, 'monthDay'),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
