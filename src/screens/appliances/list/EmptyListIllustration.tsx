import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors';

export function EmptyListIllustration() {
  const { primary, primaryContainer, onPrimary, surface } = useColors();

  return (
    <Svg
      width={256}
      height={192}
      viewBox="0 0 280 210"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Circle cx={140} cy={108} r={100} fill={primaryContainer} />
      <G stroke={primary} strokeWidth={3}>
        <Rect x={58} y={34} width={78} height={150} rx={10} fill={surface} />
        <Path d="M58 88h78M71 58v16M71 102v26" />
        <Rect x={146} y={100} width={78} height={84} rx={10} fill={surface} />
        <Path d="M146 120h78M158 110h14" />
        <Circle cx={185} cy={151} r={21} fill={primaryContainer} />
        <Path d="M171 153q7-7 14 0t14 0M30 184h220" />
        <Circle cx={211} cy={110} r={1.5} />
      </G>
      <G transform="rotate(8 190 58)">
        <Rect x={154} y={36} width={76} height={44} rx={8} fill={primary} />
        <Path d="M166 51h30M166 65h52" stroke={onPrimary} strokeWidth={4} />
      </G>
    </Svg>
  );
}
