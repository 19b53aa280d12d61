import { AppRegistry, Platform } from 'react-native';
import { getAppLaunchModule } from './specs/NativeAppLaunch';

/** The `taskKey` in BackgroundSyncService.kt. */
const HEADLESS_TASK_KEY = 'BackgroundSync';

/** Call this from the entry point: in the background, no component is mounted. */
export function registerBackgroundTask(task: () => Promise<void>): void {
  // Android keeps the phone awake until its timeout for a task that rejects.
  async function runTask(): Promise<boolean> {
    try {
      await task();
      return true;
    } catch (error) {
      console.warn('The background task failed', error);
      return false;
    }
  }

  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => async () => {
      await runTask();
    });
  } else {
    const appLaunch = getAppLaunchModule();
    appLaunch.onBackgroundRefresh(async () => appLaunch.finishRefresh(await runTask()));
    appLaunch.startRefreshEvents();
  }
}
