import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface WidgetWriter {
  /** Stores the snapshot where the home-screen widgets read it, and redraws them. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
}
