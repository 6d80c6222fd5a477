import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../../components/buttons/ChoiceChip';
import { SCREEN_PADDING } from '../../../styles/metrics';

interface RoomChipsProps {
  rooms: { key: string; name: string }[];
  /** `null` selects all rooms. */
  selectedKey: string | null;
  onSelect(key: string | null): void;
}

export function RoomChips({ rooms, selectedKey, onSelect }: RoomChipsProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Room"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[{ key: null, name: 'All rooms' }, ...rooms].map(({ key, name }) => (
        <ChoiceChip
          key={key ?? ''}
          label={name}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_PADDING, marginVertical: -4 },
  chips: { gap: 8, paddingHorizontal: SCREEN_PADDING },
});
