import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a radio button. Without it the chip is a plain button, such as a suggestion. */
  isSelected?: boolean;
}

export function ChoiceChip({ label, onPress, isSelected }: ChoiceChipProps) {
  const styles = useStyles();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={groupStyles.group}>{children}</View>;
}

const groupStyles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

const useStyles = makeStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: 288,
    paddingVertical: 4,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
