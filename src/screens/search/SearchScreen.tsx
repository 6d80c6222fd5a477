import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CancelButton } from '../../components/buttons/CancelButton';
import { KeyboardFrame } from '../../components/layout/KeyboardFrame';
import { QueryContent } from '../../components/QueryContent';
import { SearchInput } from '../../components/SearchInput';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP } from '../../styles/metrics';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { searchService } = useServices();
  const indexQuery = useServiceQuery(searchService.loadSearchIndex);
  const [searchText, setSearchText] = useState('');

  return (
    <KeyboardFrame>
      <View style={[layoutStyles.contentColumn, styles.header]}>
        <View style={layoutStyles.fill}>
          <SearchInput
            label="Search appliances"
            placeholder="Model, serial, part…"
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </View>
        <CancelButton />
      </View>
      {searchText.trim() === '' ? (
        <StateMessage
          icon="search-outline"
          title="Find any detail"
          message="Type part of a name, brand, model, serial, room, retailer, part number or service note."
        />
      ) : (
        <QueryContent query={indexQuery} subject="the results">
          {documents => <SearchResults documents={documents} searchText={searchText} />}
        </QueryContent>
      )}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 8 },
});
