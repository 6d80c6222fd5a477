import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { FREE_APPLIANCE_LIMIT } from '../../constants/limits';
import type { RowSelection } from './useRowSelection';

export function FreeLimitNotice({ selection }: { selection: RowSelection }) {
  const navigation = useNavigation();
  const { freeSlotCount, newRowCount } = selection;
  const instruction =
    freeSlotCount === 0
      ? 'You have no room left.'
      : `Pick ${freeSlotCount === 1 ? 'one' : `up to ${freeSlotCount}`} below.`;

  return (
    <Notice
      tone="primary"
      icon="lock-closed-outline"
      message={`The free version holds ${FREE_APPLIANCE_LIMIT} appliances. ${instruction}`}
      action={{
        label: `Unlock to import ${newRowCount === 1 ? 'it' : `all ${newRowCount.toLocaleString()}`}`,
        onPress: () => navigation.navigate('Unlock'),
      }}
    />
  );
}
