import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup, ChoiceChip } from '../../components/buttons/ChoiceChip';
import { EditorBody } from '../../components/forms/EditorBody';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { ATTACHMENT_KIND_LABELS, ATTACHMENT_KINDS } from '../../domain/records/attachment';
import type { AttachmentEditor } from './useAttachmentEditor';

interface AttachmentFormProps extends PropsWithChildren {
  editor: AttachmentEditor;
  submitLabel: string;
}

/** Its children precede the fields. */
export function AttachmentForm({
  editor: { form, saveAction },
  submitLabel,
  children,
}: AttachmentFormProps) {
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const saveState = {
    submit: saveAction.run,
    isSaving: saveAction.isRunning,
    failureMessage: saveAction.failure?.message,
    isBlockedByFieldErrors: false,
  };

  return (
    <EditorBody editor={saveState} submitLabel={submitLabel}>
      {children}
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
    </EditorBody>
  );
}
