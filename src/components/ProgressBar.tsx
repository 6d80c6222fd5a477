import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { PILL_RADIUS } from '../styles/metrics';
import type { ColorToken } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.inputBackground }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: PILL_RADIUS, overflow: 'hidden' },
});
