import { createDefaultSettings, settingsSchema } from '../domain/settings';
import type { ServiceAdapters } from '../platform/adapters';
import type { ChangeNotifier } from './changeNotifier';
import { createStoredValue } from './storedValue';

export function createSettingsService(adapters: ServiceAdapters, changeNotifier: ChangeNotifier) {
  const settings = createStoredValue(adapters, {
    key: 'settings',
    schema: settingsSchema,
    defaultValue: createDefaultSettings(adapters.device.getCurrency()),
    onChange: changeNotifier.notifyChange,
  });

  return { getSettings: settings.getValue, updateSettings: settings.updateValue };
}
