import type { Macro } from '../../domain/meals';
import type { ColorName } from '../../theme';

export const COLORS_BY_MACRO: Record<Macro, ColorName> = {
  proteinG: 'primary',
  carbsG: 'achievement',
  fatG: 'weight',
};
