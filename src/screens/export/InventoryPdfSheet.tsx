import { useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { QueryContent } from '../../components/QueryContent';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { StateMessage } from '../../components/StateMessage';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount } from '../../domain/textFormat';
import { useServices } from '../../hooks/appContext';
import { useAddAppliance } from '../../hooks/useAddAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { DocumentCard } from './DocumentCard';
import { SharePdfButton } from './SharePdfButton';

function EmptyInventory() {
  const addAppliance = useAddAppliance('replace');

  return (
    <StateMessage
      icon="document-text-outline"
      title="Nothing to list yet"
      message="Add your appliances, and the inventory lists them room by room."
    >
      <ActionButton label="Add appliance" icon="add" onPress={() => addAppliance({})} />
    </StateMessage>
  );
}

function InventoryPdfForm({ applianceCount }: { applianceCount: number }) {
  const { exportService } = useServices();
  const [includesPrices, setIncludesPrices] = useState(true);

  return (
    <>
      <DocumentCard
        title={formatCount(applianceCount, 'appliance')}
        description="By room, with model, serial, purchase date and warranty"
      />
      <SwitchRow
        label="Include prices"
        description="With a total for each currency"
        value={includesPrices}
        onChange={setIncludesPrices}
      />
      <SharePdfButton createPdf={() => exportService.createInventoryPdf({ includesPrices })} />
    </>
  );
}

export function InventoryPdfSheet() {
  const query = useServiceQuery(useServices().applianceService.countAppliances);

  return (
    <RouteSheet title="Home inventory PDF" subtitle="One list for an insurer or a buyer">
      <QueryContent query={query} subject="your appliances">
        {applianceCount =>
          applianceCount === 0 ? (
            <EmptyInventory />
          ) : (
            <InventoryPdfForm applianceCount={applianceCount} />
          )
        }
      </QueryContent>
    </RouteSheet>
  );
}
