import { useTranslation } from 'react-i18next';
import { ITEM_LIMITS } from '../../../domain/meals';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatLimits } from '../../../i18n/formatNumbers';
import { AppText } from '../../AppText';

interface Props {
  unit: 'g' | 'kcal';
}

/** States the valid range of an item's field. */
export function ItemError({ unit }: Props) {
  const { t } = useTranslation();
  const message =
    unit === 'g'
      ? t('common.invalidDecimal', { range: formatLimits(ITEM_LIMITS.grams, t('units.g')) })
      : t('common.invalidInteger', { range: formatLimits(ITEM_LIMITS.kcal, t('units.kcal')) });
  useAnnouncement(message);

  return (
    <AppText variant="caption" color="error">
      {message}
    </AppText>
  );
}
