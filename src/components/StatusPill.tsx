import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { CONTROL_RADIUS } from '../styles/metrics';
import { TONES, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps) {
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: CONTROL_RADIUS,
  },
  label: { flexShrink: 1 },
});
