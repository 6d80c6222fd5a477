import { Text, type TextProps } from 'react-native';
import { useColors } from '../hooks/useColors';
import { textStyles, type TextVariant } from '../styles/textStyles';
import type { ColorToken } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `label` variants, and to `text` otherwise. */
  color?: ColorToken;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text';

  return (
    <Text
      {...textProps}
      style={[textStyles[variant], { color: colors[color ?? defaultColor] }, style]}
    />
  );
}
