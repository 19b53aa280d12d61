import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryPeriod } from '../../domain/history';
import { formatNumber } from '../../i18n/formatNumbers';
import { Pill } from '../Pill';

interface Props {
  changeFraction: number;
  period: HistoryPeriod;
  isCurrentPeriod: boolean;
}

export function ChangePill({ changeFraction, period, isCurrentPeriod }: Props) {
  const { t } = useTranslation();
  const previous = t(`history.${isCurrentPeriod ? 'beforeCurrent' : 'beforePast'}.${period}`);
  const percent = Math.round(Math.abs(changeFraction) * 100);

  if (percent === 0) {
    return <Pill label={t('history.noChange', { previous })} color="weight" />;
  }

  const isIncrease = changeFraction > 0;
  const values = { percent: formatNumber(percent), previous };
  return (
    <View
      accessible
      role="img"
      aria-label={t(isIncrease ? 'history.increaseLabel' : 'history.decreaseLabel', values)}
    >
      <Pill
        label={t('history.change', values)}
        icon={isIncrease ? ArrowUp : ArrowDown}
        color="weight"
      />
    </View>
  );
}
