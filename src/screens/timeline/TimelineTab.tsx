import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { DetailTabContent } from '../../components/DetailTabContent';
import type { TimelineEntry } from '../../domain/timeline';
import { useServices } from '../../hooks/appContext';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { DetailTabProps } from '../../navigation/routes';
import { SHORT_DRAW_DISTANCE } from '../../styles/metrics';
import { getMatchScrollProps } from '../search/matchScrollProps';
import { CostSummaryCard } from './CostSummaryCard';
import { TimelineRow } from './TimelineRow';

const EMPTY_STATE = {
  icon: 'construct-outline',
  title: 'No service yet',
  message: 'Log repairs and maintenance to see what was done, by whom and what it cost.',
} as const;

interface TimelineListProps {
  entries: TimelineEntry[];
  matchedId: string | undefined;
}

function TimelineList({ entries, matchedId }: TimelineListProps) {
  return (
    <FlashList
      data={entries}
      drawDistance={SHORT_DRAW_DISTANCE}
      keyExtractor={entry => entry.event.id}
      {...getMatchScrollProps(entries.findIndex(entry => entry.event.id === matchedId))}
      ListHeaderComponent={<CostSummaryCard events={entries.map(entry => entry.event)} />}
      renderItem={({ item, index }) => (
        <TimelineRow
          entry={item}
          isLast={index === entries.length - 1}
          isMatched={item.event.id === matchedId}
        />
      )}
    />
  );
}

export function TimelineTab({ route }: DetailTabProps<'Timeline'>) {
  const navigation = useNavigation();
  const applianceId = useDetailAppliance().id;
  const { eventService } = useServices();
  const query = useServiceQuery(eventService.loadTimeline, applianceId);

  return (
    <DetailTabContent
      query={query}
      subject="the timeline"
      emptyState={EMPTY_STATE}
      addLabel="Log service"
      onAdd={() => navigation.navigate('EventEditor', { applianceId })}
    >
      {entries => <TimelineList entries={entries} matchedId={route.params?.matchedId} />}
    </DetailTabContent>
  );
}
