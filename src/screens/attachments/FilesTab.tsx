import { useState } from 'react';
import { DetailTabContent } from '../../components/DetailTabContent';
import { useServices } from '../../hooks/appContext';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { AddApplianceFileSheet } from './AddApplianceFileSheet';
import { AttachmentList } from './AttachmentList';

const EMPTY_STATE = {
  icon: 'receipt-outline',
  title: 'No files yet',
  message: 'Keep the receipt, manual and warranty here, ready for the day you need them.',
} as const;

export function FilesTab() {
  const applianceId = useDetailAppliance().id;
  const { attachmentService } = useServices();
  const query = useServiceQuery(attachmentService.listAttachments, applianceId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <DetailTabContent
        query={query}
        subject="the files"
        emptyState={EMPTY_STATE}
        addLabel="Add file"
        onAdd={() => setIsPickerOpen(true)}
      >
        {attachments => <AttachmentList attachments={attachments} />}
      </DetailTabContent>
      {isPickerOpen && (
        <AddApplianceFileSheet
          isReceiptExpected={!query.data?.some(({ kind }) => kind === 'receipt')}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
