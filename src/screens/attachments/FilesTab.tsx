import { useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { QueryContent } from '../../components/QueryContent';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/appContext';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { AddApplianceFileSheet } from './AddApplianceFileSheet';
import { AttachmentList } from './AttachmentList';

export function FilesTab() {
  const applianceId = useDetailAppliance().id;
  const { attachmentService } = useServices();
  const query = useServiceQuery(attachmentService.listAttachments, applianceId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const addButton = (
    <ActionButton label="Add file" icon="add" onPress={() => setIsPickerOpen(true)} />
  );

  return (
    <>
      <QueryContent query={query} subject="the files">
        {attachments =>
          attachments.length === 0 ? (
            <StateMessage
              icon="receipt-outline"
              title="No files yet"
              message="Keep the receipt, manual and warranty here, ready for the day you need them."
            >
              {addButton}
            </StateMessage>
          ) : (
            <>
              <AttachmentList attachments={attachments} />
              <BottomActionBar>{addButton}</BottomActionBar>
            </>
          )
        }
      </QueryContent>
      {isPickerOpen && (
        <AddApplianceFileSheet
          isReceiptExpected={!query.data?.some(({ kind }) => kind === 'receipt')}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
