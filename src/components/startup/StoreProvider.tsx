import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useDependencies } from '../../hooks/useDependencies';
import { loadStartupState } from '../../services/loadStartupState';
import { type AppStore, createStore } from '../../store/createStore';
import { subscribeToDevice } from '../../store/subscribeToDevice';
import { LaunchView } from './LaunchView';
import { StartupFailure } from './StartupFailure';

interface Props {
  children: ReactNode;
}

/** Opens the database and creates the store. A database that fails to open is never reset. */
export function StoreProvider({ children }: Props) {
  const dependencies = useDependencies();
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadStartupState(dependencies).then(
        startupState => setStore(createStore(dependencies, startupState)),
        () => setHasFailed(true),
      );
    }
  }, [dependencies, hasFailed]);

  useEffect(
    () => (store ? subscribeToDevice(store, dependencies) : undefined),
    [dependencies, store],
  );

  if (hasFailed) {
    return <StartupFailure cause="database" onRetry={() => setHasFailed(false)} />;
  }
  return store ? <Provider store={store}>{children}</Provider> : <LaunchView />;
}
