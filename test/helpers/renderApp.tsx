import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { TestOptions } from './createTestAdapters';
import { createTestServices, type TestServices } from './createTestServices';
import { flushUpdates } from './screenActions';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/**
 * Launches the app and resolves when its first screen has loaded. The app creates its own services
 * over the same storage, so seed records and change settings before this call.
 */
export async function renderApp(setup: TestOptions | TestServices = {}): Promise<TestServices> {
  const testServices = 'adapters' in setup ? setup : await createTestServices(setup);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App adapters={testServices.interceptedAdapters} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
  return testServices;
}

/** Terminates the rendered app and launches it again over the committed state. */
export async function relaunchApp(testServices: TestServices): Promise<TestServices> {
  screen.unmount();
  return renderApp(await testServices.relaunch());
}
