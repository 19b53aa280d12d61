import { toLocalDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';
import { createWidgetSnapshot } from './createWidgetSnapshot';

export async function writeWidgetSnapshot(dependencies: Dependencies): Promise<void> {
  const { clock, widgetWriter } = dependencies;
  const snapshot = await createWidgetSnapshot(dependencies, toLocalDate(clock.getNowMs()));
  await widgetWriter.writeSnapshot(snapshot);
}
