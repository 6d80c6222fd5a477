import { useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Card } from '../../components/Card';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { ModalFrame } from '../../components/layout/ModalFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { ApplianceRecord } from '../../domain/export/applianceRecord';
import { buildSummaryText } from '../../domain/export/summaryText';
import { useServices, useToday } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import { useInitialData } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { SummaryPreview } from './SummaryPreview';

function SummaryForm({ record }: { record: ApplianceRecord }) {
  const { exportService } = useServices();
  const [includesPrices, setIncludesPrices] = useState(true);
  const [includesRetailer, setIncludesRetailer] = useState(true);
  const summaryText = buildSummaryText(record, { includesPrices, includesRetailer }, useToday());
  const shareAction = useAction(() => exportService.shareText(summaryText), {
    failureMessage: 'Couldn’t share the summary. Try again.',
    failureDisplay: 'inline',
  });

  return (
    <>
      <ScrollContent>
        <Card>
          <SwitchRow
            label="Include prices"
            description="Price and service costs"
            value={includesPrices}
            onChange={setIncludesPrices}
          />
          <SwitchRow
            label="Include retailer"
            value={includesRetailer}
            onChange={setIncludesRetailer}
          />
        </Card>
        <Section title="Preview">
          <SummaryPreview text={summaryText} />
        </Section>
      </ScrollContent>
      <BottomActionBar>
        {shareAction.failure && <Notice tone="error" message={shareAction.failure.message} />}
        <ActionButton
          label="Share"
          icon="share-outline"
          isBusy={shareAction.isRunning}
          onPress={shareAction.run}
        />
      </BottomActionBar>
    </>
  );
}

export function ShareSummaryScreen({ route }: RootScreenProps<'ShareSummary'>) {
  const { exportService } = useServices();
  const query = useInitialData(exportService.loadApplianceRecord, route.params.applianceId);

  return (
    <ModalFrame title="Share summary">
      <QueryContent query={query} subject="this appliance">
        {record => <SummaryForm record={record} />}
      </QueryContent>
    </ModalFrame>
  );
}
