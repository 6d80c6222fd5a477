import { z } from 'zod';

/** Query parameters that replace stored state. They leave the URL once applied. */
export const setupSchema = z.object({
  dataset: z.enum(['empty', 'sample', 'large', 'longest']).optional(),
  /** Scales the `large` dataset. */
  applianceCount: z.coerce.number().int().positive().default(1000),
  /** The random seed of the `large` dataset. */
  seed: z.coerce.number().int().positive().default(1),
  /** Every dataset except `empty` implies 1. */
  unlocked: z.enum(['0', '1']).optional(),
});

/** `stalled` calls wait until the setting changes. */
const callBehaviorSchema = z.enum(['normal', 'slow', 'stalled', 'failing']).default('normal');

/** Query parameters that describe the simulated device. They stay in the URL. */
export const settingsSchema = z.object({
  today: z.iso.date().optional(),
  textScale: z.coerce.number().positive().default(1),
  /** Draws the status bar and safe-area insets when there is no phone frame. */
  systemBars: z.enum(['0', '1']).default('0'),
  /** The answer to a purchase or restore. With `normal`, a purchase succeeds. */
  store: z
    .enum([
      'normal',
      'owned',
      'notOwned',
      'cancelled',
      'failed',
      'pending',
      'unavailable',
      'stalled',
    ])
    .default('normal'),
  notifications: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
  camera: z.enum(['granted', 'denied']).default('granted'),
  freeMegabytes: z.coerce.number().min(0).default(16_000),
  /** The result of opening the database. */
  database: z.enum(['normal', 'stalled', 'failing', 'newer']).default('normal'),
  queries: callBehaviorSchema,
  commits: callBehaviorSchema,
});

export type PreviewSetup = z.output<typeof setupSchema>;
export type PreviewSettings = z.output<typeof settingsSchema>;
export type PreviewParameters = Partial<PreviewSetup & PreviewSettings>;
