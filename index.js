import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

// Created outside Root: Android delivers background notification events without mounting it.
const adapters = createNativeAdapters();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
