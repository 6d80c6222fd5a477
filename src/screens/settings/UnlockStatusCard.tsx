import { useNavigation } from '@react-navigation/native';
import { CardGroup } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { FREE_APPLIANCE_LIMIT } from '../../constants/limits';
import { useAppStore } from '../../hooks/appContext';

export function UnlockStatusCard() {
  const navigation = useNavigation();
  const isUnlocked = useAppStore(state => state.isUnlocked);

  return (
    <CardGroup>
      <ListRow
        leading={
          isUnlocked ? (
            <IconDisc name="lock-open-outline" tone="success" size={42} />
          ) : (
            <IconDisc name="lock-closed-outline" size={42} />
          )
        }
        title={isUnlocked ? 'Unlocked' : 'Free version'}
        titleVariant="cardTitle"
        subtitle={
          isUnlocked
            ? 'Unlimited appliances'
            : `Holds ${FREE_APPLIANCE_LIMIT} appliances. Unlock once for unlimited.`
        }
        onPress={() => navigation.navigate('Unlock')}
      />
    </CardGroup>
  );
}
