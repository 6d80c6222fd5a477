import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';

/** Binds a field component to the form field `name`, whose value has the type `Value`. */
export interface FieldProps<Values extends FieldValues, Output, Value> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}
