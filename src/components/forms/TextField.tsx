import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { filterSuggestions } from '../../domain/suggestions';
import { useColors } from '../../hooks/useColors';
import { FONTS, textStyles } from '../../styles/textStyles';
import { AppText } from '../AppText';
import { FieldBox, FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SuggestionChips } from './SuggestionChips';

/** Keyboard behaviour for each kind of content. */
const INPUT_KINDS = {
  sentence: { autoCapitalize: 'sentences' },
  properName: { autoCapitalize: 'words', autoCorrect: false },
  identifier: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  multiline: {
    autoCapitalize: 'sentences',
    multiline: true,
    submitBehavior: 'newline',
    returnKeyType: 'default',
  },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output,
  string
> {
  kind?: keyof typeof INPUT_KINDS;
  placeholder?: string;
  autoFocus?: boolean;
  /** Fixed text before the input, such as a currency symbol. */
  prefix?: string;
  /** The text field that the return key focuses. */
  nextName?: FieldPath<Values>;
  /** Earlier values, offered as chips while the field has focus. */
  suggestions?: string[];
  onFocusChange?(isFocused: boolean): void;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { form, name, label, kind = 'sentence', prefix, nextName, suggestions } = props;
  const styles = useStyles();
  const colors = useColors();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    props.onFocusChange?.(hasFocus);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message} isFocused={isFocused}>
      <FieldBox isFocused={isFocused} hasError={fieldState.invalid}>
        {prefix ? (
          <AppText variant="input" color="textSecondary" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          onSubmitEditing={nextName && (() => form.setFocus(nextName))}
          returnKeyType={nextName ? 'next' : 'done'}
          submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
          autoComplete="off"
          autoFocus={props.autoFocus}
          placeholder={props.placeholder}
          placeholderTextColor={colors.textSecondary}
          {...INPUT_KINDS[kind]}
          style={[
            textStyles.input,
            styles.input,
            kind === 'identifier' && styles.identifier,
            kind === 'multiline' && styles.multiline,
          ]}
        />
      </FieldBox>
      {isFocused && suggestions && (
        <SuggestionChips
          suggestions={filterSuggestions(suggestions, field.value)}
          onSelect={field.onChange}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  prefix: { marginRight: 4 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingLeft: 0,
    paddingRight: 12,
    color: colors.text,
  },
  identifier: { fontFamily: FONTS.monospace },
  multiline: { minHeight: 92, maxHeight: 180, paddingTop: 12, textAlignVertical: 'top' },
}));
