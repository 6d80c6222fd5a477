import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/forms/FieldRow';
import { SuggestionChips } from '../../../components/forms/SuggestionChips';
import { TextField } from '../../../components/forms/TextField';
import { filterSuggestions } from '../../../domain/suggestions';
import type { ApplianceFormState } from './applianceFormSchema';

type FieldName = 'brand' | 'room';

interface BrandAndRoomFieldsProps {
  form: ApplianceFormState;
  suggestions: Record<FieldName, string[]>;
}

/** Half of a row is too narrow for chips, so the focused field's suggestions span the whole row. */
export function BrandAndRoomFields({ form, suggestions }: BrandAndRoomFieldsProps) {
  const [focusedName, setFocusedName] = useState<FieldName | null>(null);
  const [brand, room] = useWatch({ control: form.control, name: ['brand', 'room'] });

  function trackFocus(name: FieldName, isFocused: boolean) {
    if (isFocused) {
      setFocusedName(name);
    } else {
      // The next field's focus event can precede this field's blur event.
      setFocusedName(currentName => (currentName === name ? null : currentName));
    }
  }

  return (
    <>
      <FieldRow>
        <TextField
          form={form}
          name="brand"
          label="Brand"
          kind="properName"
          nextName="room"
          onFocusChange={isFocused => trackFocus('brand', isFocused)}
        />
        <TextField
          form={form}
          name="room"
          label="Room"
          nextName="model"
          onFocusChange={isFocused => trackFocus('room', isFocused)}
        />
      </FieldRow>
      {focusedName && (
        <SuggestionChips
          suggestions={filterSuggestions(
            suggestions[focusedName],
            focusedName === 'brand' ? brand : room,
          )}
          onSelect={value => form.setValue(focusedName, value, { shouldDirty: true })}
        />
      )}
    </>
  );
}
