import { makeStyles } from '@rneui/themed';
import { TextInput, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { CONTROL_RADIUS, INPUT_HEIGHT, MAX_BAR_FONT_SCALE } from '../styles/metrics';
import { textStyles } from '../styles/textStyles';
import { ToolbarButton } from './buttons/ToolbarButton';
import { Icon } from './Icon';

const MAX_QUERY_LENGTH = 200;

interface SearchInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchInput({ label, ...inputProps }: SearchInputProps) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={[styles.box, inputProps.autoFocus && styles.activeBox]}>
      <Icon name="search-outline" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={[textStyles.input, styles.input]}
      />
      {inputProps.value !== '' && (
        <ToolbarButton
          label="Clear search"
          icon="close-circle"
          size={18}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: INPUT_HEIGHT,
    paddingLeft: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  activeBox: { borderColor: colors.primary },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, color: colors.text },
}));
