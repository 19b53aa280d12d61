import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/dates';
import type { Entitlement } from '../../domain/entitlement';
import { formatDate } from '../../i18n/formatDates';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

interface Props {
  entitlement: Entitlement;
}

export function SubscriptionDetails({ entitlement: { plan, expiresAtMs, willRenew } }: Props) {
  const { t } = useTranslation();
  const periodEnd = willRenew ? 'renews' : 'ends';

  return (
    <ListCard>
      <ListRow title={t('premium.plan')} value={t(`premium.plans.${plan}`)} />
      <ListRow
        title={t(`premium.status.${periodEnd}`)}
        value={
          expiresAtMs === null
            ? t(`premium.status.${periodEnd}WithoutDate`)
            : formatDate(toLocalDate(expiresAtMs), 'monthDayYear')
        }
      />
    </ListCard>
  );
}
