import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { searchCurrencies } from '../../domain/money/currencies';
import { layoutStyles } from '../../styles/layoutStyles';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchInput } from '../SearchInput';
import { StateMessage } from '../StateMessage';
import { ModalSheet } from './ModalSheet';

interface CurrencyListProps {
  selectedCurrency: string;
  onSelect(currency: string): void;
}

function CurrencyList({ selectedCurrency, onSelect }: CurrencyListProps) {
  const [searchText, setSearchText] = useState('');
  const currencies = searchCurrencies(searchText, selectedCurrency);

  return (
    <>
      <View style={layoutStyles.contentColumn}>
        <SearchInput
          label="Search currencies"
          placeholder="Name or code"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {currencies.length === 0 ? (
        <StateMessage
          icon="search-outline"
          title="No matches"
          message="Try a name like “euro” or a code like “EUR”."
        />
      ) : (
        <FlashList
          data={currencies}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { code, name } }) => (
            <ListRow
              title={name}
              titleVariant={code === selectedCurrency ? 'emphasis' : 'body'}
              value={code}
              trailing={
                code === selectedCurrency ? <Icon name="checkmark" color="primary" /> : null
              }
              onPress={() => onSelect(code)}
            />
          )}
        />
      )}
    </>
  );
}

interface CurrencySheetProps extends CurrencyListProps {
  isVisible: boolean;
  subtitle?: string;
  onClose(): void;
}

export function CurrencySheet({ selectedCurrency, onSelect, ...sheetProps }: CurrencySheetProps) {
  return (
    <ModalSheet {...sheetProps} title="Currency" contentType="list">
      <CurrencyList selectedCurrency={selectedCurrency} onSelect={onSelect} />
    </ModalSheet>
  );
}
