import { makeStyles } from '@rneui/themed';
import { SCREEN_PADDING } from '../../styles/metrics';
import { ToolbarButton } from './ToolbarButton';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SCREEN_PADDING;

export function FloatingAddButton({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <ToolbarButton
      label={label}
      icon="add"
      size={30}
      color="onPrimary"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 16px rgba(42, 18, 34, 0.3)',
  },
}));
