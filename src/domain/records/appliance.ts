import { z } from 'zod';
import { MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../constants/limits';
import { APPLIANCE_CATEGORIES } from '../categories';
import {
  amountMinorSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  currencySchema,
  idSchema,
  makeOptional,
  timestampSchema,
} from './fields';

/** The fields that a user enters. */
export const applianceInputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  category: makeOptional(z.enum(APPLIANCE_CATEGORIES)),
  brand: createOptionalTextSchema(MAX_NAME_LENGTH),
  model: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
  serial: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
  room: createOptionalTextSchema(MAX_NAME_LENGTH),
  retailer: createOptionalTextSchema(MAX_NAME_LENGTH),
  purchaseDate: makeOptional(calendarDateSchema),
  priceMinor: makeOptional(amountMinorSchema),
  currency: currencySchema,
  installDate: makeOptional(calendarDateSchema),
  warrantyExpiry: makeOptional(calendarDateSchema),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
});

export const applianceSchema = z.object({
  id: idSchema,
  ...applianceInputSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type ApplianceInput = z.output<typeof applianceInputSchema>;
export type Appliance = z.output<typeof applianceSchema>;

/** Returns a user-facing warning for each date that precedes the purchase. Neither blocks saving. */
export function getDateWarnings(
  dates: Pick<Appliance, 'purchaseDate' | 'installDate' | 'warrantyExpiry'>,
) {
  const precedesPurchase = (date: string | null) =>
    date !== null && dates.purchaseDate !== null && date < dates.purchaseDate;

  return {
    warrantyExpiry: precedesPurchase(dates.warrantyExpiry)
      ? 'The warranty ends before the purchase date'
      : undefined,
    installDate: precedesPurchase(dates.installDate)
      ? 'Installed before the purchase date'
      : undefined,
  };
}
