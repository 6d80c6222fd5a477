import { makeStyles } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { BUTTON_HEIGHT, CONTROL_RADIUS, SCREEN_PADDING } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  danger: 'onPrimary',
  dangerText: 'error',
} as const;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ActionButton(props: ActionButtonProps) {
  const { label, onPress, variant = 'primary', icon, isBusy = false, isDisabled = false } = props;
  const styles = useStyles();
  const colors = useColors();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
      <AppText variant="cardTitle" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  text: { backgroundColor: 'transparent' },
  danger: { backgroundColor: colors.error },
  dangerText: { backgroundColor: 'transparent' },
  disabled: { backgroundColor: colors.inputBackground },
  label: { flexShrink: 1, textAlign: 'center' },
}));
