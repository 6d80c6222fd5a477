import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../hooks/useColors';
import type { ColorToken } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
