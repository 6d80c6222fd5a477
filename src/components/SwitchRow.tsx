import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layoutStyles';
import { GAP, PILL_RADIUS, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './buttons/Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control: a platform switch is smaller than a touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={layoutStyles.fill}>
        <AppText>{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TOUCH_TARGET_SIZE },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.inputBackground,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    margin: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: {
    width: 24,
    height: 24,
    margin: 1,
    alignSelf: 'flex-end',
    backgroundColor: colors.onPrimary,
  },
}));
