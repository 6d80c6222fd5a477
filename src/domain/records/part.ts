import { z } from 'zod';
import { MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../constants/limits';
import { createOptionalTextSchema, createRequiredTextSchema, idSchema } from './fields';

/** The fields that a user enters. */
export const partInputSchema = z.object({
  kind: z.enum(['filter', 'part']),
  label: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  partNumber: createRequiredTextSchema(MAX_IDENTIFIER_LENGTH, 'Enter the part number'),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
});

export const partSchema = z.object({
  id: idSchema,
  applianceId: idSchema,
  ...partInputSchema.shape,
  sortIndex: z.int(),
});

export type PartInput = z.output<typeof partInputSchema>;
export type Part = z.output<typeof partSchema>;

export const PART_KIND_LABELS: Record<Part['kind'], string> = { filter: 'Filter', part: 'Part' };
