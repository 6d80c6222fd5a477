import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionTitle } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import type { SearchDocument } from '../../domain/search/searchIndex';
import {
  parseSearchQuery,
  searchAppliances,
  type SearchResult,
} from '../../domain/search/searchQuery';
import { formatCount } from '../../domain/textFormat';
import type { ApplianceWithPhoto } from '../../services/applianceService';
import { layoutStyles } from '../../styles/layoutStyles';
import { SHORT_DRAW_DISTANCE } from '../../styles/metrics';
import { SearchResultCard } from './SearchResultCard';

interface SearchResultsProps {
  documents: SearchDocument<ApplianceWithPhoto>[];
  searchText: string;
}

export function SearchResults({ documents, searchText }: SearchResultsProps) {
  const listRef = useRef<FlashListRef<SearchResult<ApplianceWithPhoto>>>(null);
  const insets = useSafeAreaInsets();
  const query = useMemo(() => parseSearchQuery(searchText), [searchText]);
  const results = useMemo(() => searchAppliances(documents, query), [documents, query]);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  if (results.length === 0) {
    return (
      <StateMessage
        icon="search-outline"
        tone="neutral"
        title="No matches"
        message="Check the spelling, or try fewer characters."
      />
    );
  }

  const matchCount = results.reduce((count, result) => count + result.matches.length, 0);
  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={result => result.appliance.id}
      renderItem={({ item }) => <SearchResultCard result={item} query={query} />}
      drawDistance={SHORT_DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <View style={layoutStyles.contentColumn}>
          <SectionTitle
            title={`${formatCount(matchCount, 'match', 'matches')} in ${formatCount(results.length, 'appliance')}`}
          />
        </View>
      }
    />
  );
}
