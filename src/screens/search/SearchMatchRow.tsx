import { makeStyles } from '@rneui/themed';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { highlightMatch } from '../../domain/search/highlight';
import {
  isIdentifierField,
  type SearchEntry,
  type SearchField,
} from '../../domain/search/searchIndex';
import type { SearchQuery } from '../../domain/search/searchQuery';
import { layoutStyles } from '../../styles/layoutStyles';
import { CARD_PADDING, GAP, INPUT_HEIGHT } from '../../styles/metrics';

const FIELD_LABELS: Record<SearchField, string> = {
  name: 'Name',
  brand: 'Brand',
  model: 'Model',
  serial: 'Serial',
  room: 'Room',
  retailer: 'Retailer',
  partNumber: 'Part number',
  eventNote: 'Event note',
};

interface SearchMatchRowProps {
  match: SearchEntry;
  query: SearchQuery;
  onPress(): void;
}

export function SearchMatchRow({ match, query, onPress }: SearchMatchRowProps) {
  const styles = useStyles();
  const variant = isIdentifierField(match.field) ? 'identifier' : 'body';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppText color="textSecondary" style={layoutStyles.fill}>
        {FIELD_LABELS[match.field]}:{' '}
        {highlightMatch(match, query).map(({ text, isMatch }, index) => (
          <AppText
            key={index}
            variant={variant}
            color={isMatch ? 'warning' : 'text'}
            style={isMatch && styles.highlight}
          >
            {text}
          </AppText>
        ))}
      </AppText>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  highlight: { backgroundColor: colors.warningContainer },
}));
