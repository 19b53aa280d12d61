import { widgetChoiceRecord } from '../../db/records/widgetChoiceRecord';
import type { WidgetChoice } from '../../domain/widgetSnapshot';
import type { Dependencies } from '../../platform/dependencies';

export function getWidgetChoice({ storage }: Dependencies): Promise<WidgetChoice> {
  return widgetChoiceRecord.read(storage);
}

export function setWidgetChoice({ storage }: Dependencies, choice: WidgetChoice): Promise<void> {
  return widgetChoiceRecord.write(storage, choice);
}
