import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/buttons/Touchable';
import { StatusPill } from '../../../components/StatusPill';
import { FREE_APPLIANCE_LIMIT } from '../../../constants/limits';
import { formatCount } from '../../../domain/textFormat';
import { useAppStore } from '../../../hooks/appContext';
import { TOUCH_TARGET_SIZE } from '../../../styles/metrics';

interface ApplianceCountProps {
  applianceCount: number;
  roomCount: number;
}

export function ApplianceCount({ applianceCount, roomCount }: ApplianceCountProps) {
  const navigation = useNavigation();
  const isUnlocked = useAppStore(state => state.isUnlocked);

  if (!isUnlocked) {
    return (
      <Touchable
        accessibilityHint="Shows how to unlock more"
        onPress={() => navigation.navigate('Unlock')}
        style={styles.button}
      >
        <StatusPill label={`${applianceCount} of ${FREE_APPLIANCE_LIMIT} free`} tone="primary" />
      </Touchable>
    );
  }
  if (applianceCount === 0) {
    return null;
  }
  return (
    <AppText variant="secondary">
      {roomCount > 0
        ? `${applianceCount.toLocaleString()} in ${formatCount(roomCount, 'room')}`
        : formatCount(applianceCount, 'appliance')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
