import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import type { AttachmentDraft } from '../../services/attachmentDrafts';
import { AttachmentPickerSheet } from './AttachmentPickerSheet';

interface AddApplianceFileSheetProps {
  isReceiptExpected: boolean;
  onClose(): void;
}

/** Attaches one file to the appliance of the detail screen. */
export function AddApplianceFileSheet(props: AddApplianceFileSheetProps) {
  const applianceId = useDetailAppliance().id;
  const { attachmentService } = useServices();

  async function addAttachment(draft: AttachmentDraft) {
    await attachmentService.addAttachment(applianceId, draft);
    showConfirmationToast('File added');
  }

  return <AttachmentPickerSheet {...props} onAdd={addAttachment} />;
}
