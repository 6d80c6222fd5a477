import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import type { ColorToken } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  /** The accessible name; only the icon is visible. */
  label: string;
  icon: IconName;
  onPress(): void;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ToolbarButton(props: ToolbarButtonProps) {
  const { label, icon, onPress, size = 24, color = 'primary', style } = props;

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
