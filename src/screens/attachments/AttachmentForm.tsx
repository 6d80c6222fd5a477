import { ActionButton } from '../../components/buttons/ActionButton';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { ATTACHMENT_KIND_LABELS, ATTACHMENT_KINDS } from '../../domain/records/attachment';
import type { AttachmentEditor } from './useAttachmentEditor';

const KIND_OPTIONS = ATTACHMENT_KINDS.map(value => ({
  value,
  label: ATTACHMENT_KIND_LABELS[value],
}));

interface AttachmentFormProps {
  editor: AttachmentEditor;
  submitLabel: string;
}

export function AttachmentForm({ editor: { form, saveAction }, submitLabel }: AttachmentFormProps) {
  return (
    <>
      <SegmentedField form={form} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField form={form} name="displayName" label="Name" />
      {saveAction.failure && <Notice tone="error" message={saveAction.failure.message} />}
      <ActionButton label={submitLabel} isBusy={saveAction.isRunning} onPress={saveAction.run} />
    </>
  );
}
