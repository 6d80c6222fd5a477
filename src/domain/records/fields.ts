import { z } from 'zod';

// Field rules that the editors, restore and import share. Their messages are shown to users.

export const idSchema = z.string().min(1).max(64);
export const timestampSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date('Choose a valid date');
export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Choose a valid time' });
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency');
export const amountMinorSchema = z.int().min(0);

/** Accepts `null` or a missing value, and yields `null` for both. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

function createTextSchema(maxLength: number, requiredMessage?: string) {
  return (
    z
      .string(requiredMessage)
      // SQLite text ends at the first NUL character when it is read back.
      .overwrite(text => text.replaceAll('\0', '').trim())
      .max(maxLength, `Use ${maxLength.toLocaleString()} characters or fewer`)
  );
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string) {
  return createTextSchema(maxLength, requiredMessage).min(1, requiredMessage);
}

/** Blank or missing text yields `null`. */
export function createOptionalTextSchema(maxLength: number) {
  return makeOptional(createTextSchema(maxLength)).overwrite(text => text || null);
}
