import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PARTS_USED_LENGTH } from '../../constants/limits';
import {
  amountMinorSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  makeOptional,
} from './fields';

/** The fields that a user enters. `costMinor` is in the appliance's currency. */
export const serviceEventInputSchema = z.object({
  type: z.enum(['repair', 'maintenance']),
  date: calendarDateSchema,
  title: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter what was done'),
  partsUsed: createOptionalTextSchema(MAX_PARTS_USED_LENGTH),
  technician: createOptionalTextSchema(MAX_NAME_LENGTH),
  costMinor: makeOptional(amountMinorSchema),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  reminderId: makeOptional(idSchema),
});

export const serviceEventSchema = z.object({
  id: idSchema,
  applianceId: idSchema,
  ...serviceEventInputSchema.shape,
});

export type ServiceEventInput = z.output<typeof serviceEventInputSchema>;
export type ServiceEvent = z.output<typeof serviceEventSchema>;

export const EVENT_TYPE_LABELS: Record<ServiceEvent['type'], string> = {
  maintenance: 'Maintenance',
  repair: 'Repair',
};
