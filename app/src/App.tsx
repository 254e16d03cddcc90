import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createPaperTheme } from './libraryThemes';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { CrashScreen } from './screens/crash/CrashScreen';
import type { Services } from './services/services';
import { ColorSchemeContext } from './theme';

interface AppProps {
  services: Services;
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: AppProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(() => createPaperTheme(scheme, isMotionReduced), [scheme, isMotionReduced]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Preloading can flash the keyboard over the splash screen on iOS. */}
        <KeyboardProvider preload={false}>
          <ColorSchemeContext value={scheme}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="light" />
              {/* The outer boundary retries a failed launch. The inner one keeps unsaved changes in memory. */}
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RuntimeProvider services={services}>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator initialState={initialNavigationState} />
                  </ErrorBoundary>
                </RuntimeProvider>
              </ErrorBoundary>
            </PaperProvider>
          </ColorSchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
