import type { WidgetChoice } from '../../domain/widgetSnapshot';
import { defineRecord } from './defineRecord';

export const widgetChoiceRecord = defineRecord<WidgetChoice>('widgetChoice', 'steps');
