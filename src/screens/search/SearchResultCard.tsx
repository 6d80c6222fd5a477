import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ApplianceAvatar } from '../../components/ApplianceAvatar';
import { ActionButton } from '../../components/buttons/ActionButton';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { SearchEntry } from '../../domain/search/searchIndex';
import type { SearchQuery, SearchResult } from '../../domain/search/searchQuery';
import type { ApplianceWithPhoto } from '../../services/applianceService';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP } from '../../styles/metrics';
import { SearchMatchRow } from './SearchMatchRow';

const INITIAL_MATCH_COUNT = 3;
const MATCH_PAGE_SIZE = 20;

interface SearchResultCardProps {
  result: SearchResult<ApplianceWithPhoto>;
  query: SearchQuery;
}

function getMatchDestination({ field, recordId }: SearchEntry) {
  switch (field) {
    case 'partNumber':
      return { screen: 'Parts', params: { matchedId: recordId } } as const;
    case 'eventNote':
      return { screen: 'Timeline', params: { matchedId: recordId } } as const;
    default:
      return { screen: 'Info', params: { matchedField: field } } as const;
  }
}

function useOpenAppliance(applianceId: string) {
  const navigation = useNavigation();

  return (match?: SearchEntry) => {
    Keyboard.dismiss();
    navigation.navigate('ApplianceDetail', {
      applianceId,
      ...(match && getMatchDestination(match)),
    });
  };
}

/** Memoized, because most keystrokes change a card's matches but not its appliance. */
const ApplianceRow = memo(({ appliance }: { appliance: ApplianceWithPhoto }) => {
  const openAppliance = useOpenAppliance(appliance.id);

  return (
    <ListRow
      leading={<ApplianceAvatar appliance={appliance} size={40} isRound />}
      title={appliance.name}
      titleVariant="cardTitle"
      subtitle={appliance.room ?? undefined}
      trailing={null}
      onPress={openAppliance}
    />
  );
});

export function SearchResultCard({ result: { appliance, matches }, query }: SearchResultCardProps) {
  const openAppliance = useOpenAppliance(appliance.id);
  const [visibleCount, setVisibleCount] = useRecyclingState(INITIAL_MATCH_COUNT, [
    appliance.id,
    query,
  ]);
  const hiddenCount = matches.length - visibleCount;

  return (
    <View style={[layoutStyles.contentColumn, styles.item]}>
      <CardGroup>
        <ApplianceRow appliance={appliance} />
        {matches.slice(0, visibleCount).map((match, index) => (
          // Keys by index let a recycled card reuse its rows.
          <SearchMatchRow
            key={index}
            match={match}
            query={query}
            onPress={() => openAppliance(match)}
          />
        ))}
        {hiddenCount > 0 && (
          <ActionButton
            label={`Show ${Math.min(hiddenCount, MATCH_PAGE_SIZE)} more`}
            variant="text"
            onPress={() => setVisibleCount(visibleCount + MATCH_PAGE_SIZE)}
          />
        )}
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: GAP },
});
