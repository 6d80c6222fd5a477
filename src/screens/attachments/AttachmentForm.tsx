import { useController } from 'react-hook-form';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ChipGroup, ChoiceChip } from '../../components/buttons/ChoiceChip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { ATTACHMENT_KIND_LABELS, ATTACHMENT_KINDS } from '../../domain/records/attachment';
import type { AttachmentEditor } from './useAttachmentEditor';

interface AttachmentFormProps {
  editor: AttachmentEditor;
  submitLabel: string;
}

export function AttachmentForm({ editor: { form, saveAction }, submitLabel }: AttachmentFormProps) {
  const { field: kindField } = useController({ control: form.control, name: 'kind' });

  return (
    <>
      <FieldFrame label="Kind">
        <ChipGroup>
          {ATTACHMENT_KINDS.map(kind => (
            <ChoiceChip
              key={kind}
              label={ATTACHMENT_KIND_LABELS[kind]}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <TextField form={form} name="displayName" label="Name" />
      {saveAction.failure && <Notice tone="error" message={saveAction.failure.message} />}
      <ActionButton label={submitLabel} isBusy={saveAction.isRunning} onPress={saveAction.run} />
    </>
  );
}
