import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Creates a form that holds values of the type of `defaultValues`, and submits the output of
 * `schema`. Later changes of `defaultValues` are ignored, so a reload never replaces typed text.
 */
export function useZodForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output>,
  defaultValues: Values,
) {
  return useForm<Values, unknown, Output>({
    // The schema accepts more than the form holds, such as null where the form has empty text.
    resolver: zodResolver(schema as z.ZodType<Output, Values>),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
