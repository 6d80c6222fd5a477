import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../buttons/ChoiceChip';

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect(suggestion: string): void;
}

export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(suggestion => (
        <ChoiceChip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8 },
});
