import { useNavigation } from '@react-navigation/native';
import { DetailTabContent } from '../../components/DetailTabContent';
import { useServices } from '../../hooks/appContext';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { DetailTabProps } from '../../navigation/routes';
import { PartList } from './PartList';

const EMPTY_STATE = {
  icon: 'funnel-outline',
  title: 'No parts yet',
  message: 'Save filter and part numbers here, so you have them when it’s time to order.',
} as const;

export function PartsTab({ route }: DetailTabProps<'Parts'>) {
  const navigation = useNavigation();
  const applianceId = useDetailAppliance().id;
  const { partService } = useServices();
  const query = useServiceQuery(partService.listParts, applianceId);

  return (
    <DetailTabContent
      query={query}
      subject="the parts"
      emptyState={EMPTY_STATE}
      addLabel="Add part"
      onAdd={() => navigation.navigate('PartEditor', { applianceId })}
    >
      {parts => <PartList parts={parts} matchedId={route.params?.matchedId} />}
    </DetailTabContent>
  );
}
