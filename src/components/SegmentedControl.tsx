import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { CONTROL_RADIUS, MAX_BAR_FONT_SCALE, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './buttons/Touchable';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  optionRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, optionRole = 'radio' } = props;
  const styles = useStyles();
  const isTabList = optionRole === 'tab';

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.inputBackground,
  },
  segment: { flexGrow: 1, minWidth: 64, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  indicator: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 9 },
  selectedIndicator: {
    backgroundColor: colors.selectedSegment,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
  label: { fontSize: 14, lineHeight: 20, textAlign: 'center' },
}));
