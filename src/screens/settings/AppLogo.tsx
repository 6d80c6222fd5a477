import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../../theme';

/** The app icon, which is the same in both themes. */
export function AppLogo() {
  const { primary, onPrimary } = LIGHT_COLORS;

  return (
    <Svg width={80} height={80} viewBox="0 0 80 80" aria-hidden>
      <Rect width={80} height={80} rx={18} fill={primary} />
      <Rect x={14} y={24} width={52} height={32} rx={6} fill={onPrimary} />
      <Path d="M23 35h19M23 45h34" stroke={primary} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
