import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { TONES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'primary', size = 38 }: IconDiscProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];

  return (
    <View
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Icon name={name} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
