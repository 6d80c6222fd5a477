import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/forms/AmountField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldRow';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SuggestionChips } from '../../components/forms/SuggestionChips';
import { TextField } from '../../components/forms/TextField';
import { appendPart, suggestParts } from '../../domain/partsUsed';
import type { Part } from '../../domain/records/part';
import { EVENT_TYPE_LABELS } from '../../domain/records/serviceEvent';
import { useToday } from '../../hooks/appContext';
import type { EventEditorData } from '../../services/eventService';
import type { EventFormState } from './eventFormSchema';
import { LinkedReminderField } from './LinkedReminderField';

const TYPE_OPTIONS = Object.entries(EVENT_TYPE_LABELS).map(([value, label]) => ({ value, label }));

/** A suggestion is appended to the text, because one event can use several parts. */
function PartsUsedField({ form, parts }: { form: EventFormState; parts: Part[] }) {
  const partsUsed = useWatch({ control: form.control, name: 'partsUsed' });

  function addPart(description: string) {
    form.setValue('partsUsed', appendPart(partsUsed, description), { shouldDirty: true });
  }

  return (
    <View>
      <TextField form={form} name="partsUsed" label="Parts used" nextName="technician" />
      <SuggestionChips suggestions={suggestParts(parts, partsUsed)} onSelect={addPart} />
    </View>
  );
}

interface EventFieldsProps {
  form: EventFormState;
  editorData: EventEditorData;
}

export function EventFields({ form, editorData }: EventFieldsProps) {
  const { appliance, event, linkableReminders, parts, technicians } = editorData;
  const [type, date] = useWatch({ control: form.control, name: ['type', 'date'] });
  const dateWarning = date > useToday() ? 'This date is in the future' : undefined;

  return (
    <>
      <Card>
        <SegmentedField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
        <TextField
          form={form}
          name="title"
          label="What was done"
          placeholder={type === 'repair' ? 'Drain pump replaced…' : 'Filter changed…'}
          nextName="cost"
          autoFocus={event === null}
        />
        <FieldRow>
          <DateTimeField form={form} name="date" label="Date" warning={dateWarning} />
          <AmountField form={form} name="cost" label="Cost" currency={appliance.currency} />
        </FieldRow>
        {linkableReminders.length > 0 && (
          <LinkedReminderField form={form} reminders={linkableReminders} />
        )}
      </Card>
      <Card>
        <PartsUsedField form={form} parts={parts} />
        <TextField
          form={form}
          name="technician"
          label="Technician"
          kind="properName"
          nextName="notes"
          suggestions={technicians}
        />
        <TextField form={form} name="notes" label="Notes" kind="multiline" />
      </Card>
    </>
  );
}
