import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { StateMessage } from '../../../components/StateMessage';
import { useAddAppliance } from '../../../hooks/useAddAppliance';
import { EmptyListIllustration } from './EmptyListIllustration';

export function EmptyApplianceList() {
  const navigation = useNavigation();
  const addAppliance = useAddAppliance();

  return (
    <StateMessage
      illustration={<EmptyListIllustration />}
      title="Add your first appliance"
      message="Keep its model, serial, receipt and warranty where you can find them. Everything stays on this phone."
    >
      <ActionButton label="Add appliance" icon="add" onPress={() => addAppliance({})} />
      <ActionButton
        label="Restore a backup"
        variant="text"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </StateMessage>
  );
}
