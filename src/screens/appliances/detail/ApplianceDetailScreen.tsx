import { useEffect } from 'react';
import { BackHeader } from '../../../components/layout/BackHeader';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { QueryContent } from '../../../components/QueryContent';
import { useServices } from '../../../hooks/appContext';
import { DetailApplianceContext } from '../../../hooks/useDetailAppliance';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { DetailTabs } from '../../../navigation/DetailTabs';
import type { RootScreenProps } from '../../../navigation/routes';
import { DetailHeader } from './DetailHeader';

export function ApplianceDetailScreen({ navigation, route }: RootScreenProps<'ApplianceDetail'>) {
  const { applianceService } = useServices();
  const query = useServiceQuery(applianceService.findAppliance, route.params.applianceId);
  const isDeleted = query.data === null;

  useEffect(() => {
    if (isDeleted) {
      navigation.popTo('Home', { screen: 'Appliances' });
    }
  }, [isDeleted, navigation]);

  return (
    <ScreenFrame>
      {query.data ? <DetailHeader appliance={query.data} /> : <BackHeader />}
      <QueryContent query={query} subject="this appliance">
        {appliance =>
          appliance && (
            <DetailApplianceContext value={appliance}>
              <DetailTabs />
            </DetailApplianceContext>
          )
        }
      </QueryContent>
    </ScreenFrame>
  );
}
