import type { WidgetWriter } from '../platform/widgetWriter';
import type { Spec as WidgetsModule } from './specs/NativeWidgets';

export function createWidgetWriter(widgets: WidgetsModule): WidgetWriter {
  let storedJson: string | null = null;

  async function storeJson(snapshotJson: string | null): Promise<void> {
    await widgets.setSnapshot(snapshotJson);
    storedJson = snapshotJson;
  }

  return {
    async writeSnapshot(snapshot) {
      const snapshotJson = JSON.stringify(snapshot);
      // iOS allows a limited number of redraws a day from the background.
      if (snapshotJson !== storedJson) {
        await storeJson(snapshotJson);
      }
    },
    clearSnapshot: () => storeJson(null),
  };
}
