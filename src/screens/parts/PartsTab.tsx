import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { QueryContent } from '../../components/QueryContent';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/appContext';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { DetailTabProps } from '../../navigation/routes';
import { PartList } from './PartList';

export function PartsTab({ route }: DetailTabProps<'Parts'>) {
  const navigation = useNavigation();
  const applianceId = useDetailAppliance().id;
  const { partService } = useServices();
  const query = useServiceQuery(partService.listParts, applianceId);

  const addButton = (
    <ActionButton
      label="Add part"
      icon="add"
      onPress={() => navigation.navigate('PartEditor', { applianceId })}
    />
  );

  return (
    <QueryContent query={query} subject="the parts">
      {parts =>
        parts.length === 0 ? (
          <StateMessage
            icon="funnel-outline"
            title="No parts yet"
            message="Save filter and part numbers here, so you have them when it’s time to order."
          >
            {addButton}
          </StateMessage>
        ) : (
          <>
            <PartList parts={parts} matchedId={route.params?.matchedId} />
            <BottomActionBar>{addButton}</BottomActionBar>
          </>
        )
      }
    </QueryContent>
  );
}
