import { useWatch } from 'react-hook-form';
import { ActionButton } from '../../components/buttons/ActionButton';
import { EditorBody } from '../../components/forms/EditorBody';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { PART_KIND_LABELS, partInputSchema, type Part } from '../../domain/records/part';
import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useEditor, type Editor } from '../../hooks/useEditor';
import { useZodForm } from '../../hooks/useZodForm';
import { PART_KINDS } from './partKinds';

const KIND_OPTIONS = PART_KINDS.map(value => ({ value, label: PART_KIND_LABELS[value] }));

function DeletePartButton({ part, editor }: { part: Part; editor: Editor }) {
  const { partService } = useServices();
  const deleteAction = useDeleteAction({
    title: `Delete ${part.label}?`,
    message: `Part number ${part.partNumber} is removed from this appliance.`,
    async onDelete() {
      await partService.deletePart(part.id);
      editor.finishEditing();
      showConfirmationToast(`${part.label} deleted`);
    },
  });

  return <ActionButton label="Delete part" variant="dangerText" onPress={deleteAction.run} />;
}

export function PartForm({ applianceId, part }: { applianceId: string; part: Part | null }) {
  const { partService } = useServices();
  const form = useZodForm(partInputSchema, {
    kind: part?.kind ?? 'filter',
    label: part?.label ?? '',
    partNumber: part?.partNumber ?? '',
    notes: part?.notes ?? '',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const editor = useEditor({
    form,
    save: input =>
      part ? partService.updatePart(part.id, input) : partService.createPart(applianceId, input),
  });

  return (
    <EditorBody editor={editor}>
      <SegmentedField form={form} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField
        form={form}
        name="label"
        label="Name"
        placeholder={kind === 'filter' ? 'Water filter, air filter…' : 'Door seal, drain pump…'}
        nextName="partNumber"
        autoFocus={part === null}
      />
      <TextField form={form} name="partNumber" label="Part number" kind="identifier" />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        kind="multiline"
        placeholder="Where it sits, where to buy it…"
      />
      {part && <DeletePartButton part={part} editor={editor} />}
    </EditorBody>
  );
}
