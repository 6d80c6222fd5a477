import { useController, type FieldValues } from 'react-hook-form';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

type SegmentedFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> &
  Pick<SegmentedControlProps<string>, 'options'>;

export function SegmentedField<Values extends FieldValues, Output>(
  props: SegmentedFieldProps<Values, Output>,
) {
  const { form, name, label, options } = props;
  const { field } = useController({ control: form.control, name });

  return (
    <FieldFrame label={label}>
      <SegmentedControl<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
