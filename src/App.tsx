import { ThemeProvider } from '@rneui/themed';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { ToastHost } from './components/ToastHost';
import { AppContext, useAdapters, useAppStore, type AppDependencies } from './hooks/appContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Adapters } from './platform/adapters';
import { CrashScreen } from './screens/startup/CrashScreen';
import { StartupScreen } from './screens/startup/StartupScreen';
import { createServices } from './services/createServices';
import { createAppStore } from './stores/appStore';
import { THEMES } from './theme';

function ThemedApp() {
  const { device } = useAdapters();
  const startup = useStartup();
  const themePreference = useAppStore(state => state.settings.themePreference);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeMode = themePreference === 'system' ? systemMode : themePreference;

  useEffect(() => device.setThemePreference(themePreference), [device, themePreference]);

  return (
    <ThemeProvider theme={THEMES[themeMode]}>
      <StatusBar barStyle={themeMode === 'dark' ? 'light-content' : 'dark-content'} />
      {startup.status === 'ready' ? <RootNavigator /> : <StartupScreen startup={startup} />}
      <ToastHost />
    </ThemeProvider>
  );
}

function createAppDependencies(adapters: Adapters): AppDependencies {
  const services = createServices(adapters);
  return { adapters, services, store: createAppStore(services, adapters.clock) };
}

function AppProvider({ adapters }: { adapters: Adapters }) {
  const [dependencies] = useState(() => createAppDependencies(adapters));

  return (
    <AppContext value={dependencies}>
      <ThemedApp />
    </AppContext>
  );
}

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => adapters.logger.logError('Rendering failed', error)}
    >
      <AppProvider adapters={adapters} />
    </ErrorBoundary>
  );
}
