import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Dependencies } from '../platform/dependencies';
import { runBackgroundSync } from '../services/runBackgroundSync';
import { registerBackgroundTask } from './registerBackgroundTask';

/** The UI and the background task share `dependencies`, and so its locks and its database. */
export function registerApp(dependencies: Dependencies): void {
  function Root() {
    return <App dependencies={dependencies} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  registerBackgroundTask(() => runBackgroundSync(dependencies));
}
