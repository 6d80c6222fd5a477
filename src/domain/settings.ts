import { z } from 'zod';
import { currencySchema, timeOfDaySchema, timestampSchema } from './records/fields';

export const settingsSchema = z.object({
  defaultReminderTime: timeOfDaySchema,
  /** The currency of new appliances. Existing appliances keep their own. */
  currency: currencySchema,
  themePreference: z.enum(['system', 'light', 'dark']),
  /** When a backup was last confirmed as saved. */
  lastBackupAt: timestampSchema.nullable(),
});

export type Settings = z.output<typeof settingsSchema>;
export type ThemePreference = Settings['themePreference'];

export function createDefaultSettings(deviceCurrency: string | null): Settings {
  return {
    defaultReminderTime: '09:00',
    currency: currencySchema.catch('USD').parse(deviceCurrency),
    themePreference: 'system',
    lastBackupAt: null,
  };
}
