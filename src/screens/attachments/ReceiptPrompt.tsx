import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/appContext';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { AddApplianceFileSheet } from './AddApplianceFileSheet';

/** Offers to attach the receipt while the appliance has no files. */
export function ReceiptPrompt() {
  const { attachmentService } = useServices();
  const query = useServiceQuery(attachmentService.listAttachments, useDetailAppliance().id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {query.data?.length === 0 && (
        <CardGroup>
          <ListRow
            icon="receipt-outline"
            title="Add the receipt"
            titleVariant="emphasis"
            subtitle="A photo or a PDF"
            onPress={() => setIsPickerOpen(true)}
          />
        </CardGroup>
      )}
      {isPickerOpen && (
        <AddApplianceFileSheet isReceiptExpected onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
