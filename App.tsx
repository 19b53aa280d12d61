import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RenderErrorBoundary } from './src/components/startup/RenderErrorBoundary';
import { StoreProvider } from './src/components/startup/StoreProvider';
import { ToastProvider } from './src/components/ToastProvider';
import { DependenciesContext } from './src/hooks/useDependencies';
import { i18n } from './src/i18n';
import { RootStack } from './src/navigation/RootStack';
import type { Dependencies } from './src/platform/dependencies';
import { colors } from './src/theme';

interface Props {
  dependencies: Dependencies;
}

export function App({ dependencies }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DependenciesContext value={dependencies}>
            <RenderErrorBoundary>
              <StoreProvider>
                <ToastProvider>
                  <RootStack />
                </ToastProvider>
              </StoreProvider>
            </RenderErrorBoundary>
          </DependenciesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
