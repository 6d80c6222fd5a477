import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { ToolbarButton } from '../buttons/ToolbarButton';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../Icon';
import { FieldBox, FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  /** `null` shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  warning?: string;
  onPress(): void;
  /** Shows a clear button while the field has a value. */
  onClear?(): void;
}

/** A field that shows its value and opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { label, valueText, placeholder = 'Choose', icon = 'chevron-down', onPress } = props;
  const onClear = valueText === null ? undefined : props.onClear;

  return (
    <FieldFrame label={label} error={props.error} warning={props.warning}>
      <FieldBox hasError={props.error !== undefined}>
        <Touchable
          aria-label={`${label}, ${valueText ?? 'not set'}`}
          onPress={onPress}
          style={[styles.button, !onClear && styles.paddedButton]}
        >
          <AppText
            variant="input"
            color={valueText === null ? 'textSecondary' : 'text'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          {!onClear && <Icon name={icon} size={18} />}
        </Touchable>
        {onClear && (
          <ToolbarButton
            label={`Clear ${label}`}
            icon="close-circle"
            size={18}
            color="textSecondary"
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
  },
  paddedButton: { paddingRight: 12 },
  value: { flex: 1 },
  // The target overlaps the value's end, so that a full date fits in half of a row.
  clearButton: { marginLeft: -12, marginRight: -2 },
});
