import type { WidgetChoice } from '../../domain/widgetSnapshot';

export const WIDGET_COLORS = {
  steps: { tint: 'hero', accent: 'primary' },
  calories: { tint: 'food', accent: 'food' },
} as const satisfies Record<WidgetChoice, object>;
