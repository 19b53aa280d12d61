import type { HistoryMetric } from '../../domain/history';
import type { ColorName } from '../../theme';

export const COLOR_BY_METRIC: Record<HistoryMetric, ColorName> = {
  steps: 'primary',
  eaten: 'food',
  burned: 'achievement',
};
