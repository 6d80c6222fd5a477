import Svg, { Path } from 'react-native-svg';
import type { ApplianceCategory } from '../domain/categories';
import { useColors } from '../hooks/useColors';
import type { ColorToken } from '../theme';
import categoryIconPaths from './categoryIconPaths.json';

interface CategoryIconProps {
  category: ApplianceCategory;
  size: number;
  color?: ColorToken;
}

export function CategoryIcon({ category, size, color = 'primary' }: CategoryIconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path
        d={categoryIconPaths[category]}
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
