import { useEffect, useMemo } from 'react';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { TabScreenHeader } from '../../../components/layout/TabScreenHeader';
import { QueryContent } from '../../../components/QueryContent';
import { groupByRoom } from '../../../domain/rooms';
import { useAppStore, useServices } from '../../../hooks/appContext';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { ApplianceCount } from './ApplianceCount';
import { ApplianceList } from './ApplianceList';
import { EmptyApplianceList } from './EmptyApplianceList';

export function ApplianceListScreen() {
  const { applianceService } = useServices();
  const query = useServiceQuery(applianceService.listAppliances);
  const rooms = useMemo(() => groupByRoom(query.data ?? []), [query.data]);
  const markFirstPaint = useAppStore(state => state.markFirstPaint);

  useEffect(() => {
    if (query.status !== 'loading') {
      const frameId = requestAnimationFrame(markFirstPaint);
      return () => cancelAnimationFrame(frameId);
    }
  }, [query.status, markFirstPaint]);

  return (
    <ScreenFrame isAboveTabBar>
      <TabScreenHeader title="Appliances">
        {query.data && (
          <ApplianceCount applianceCount={query.data.length} roomCount={rooms.length} />
        )}
      </TabScreenHeader>
      <QueryContent query={query} subject="your appliances">
        {appliances =>
          appliances.length === 0 ? (
            <EmptyApplianceList />
          ) : (
            <ApplianceList appliances={appliances} rooms={rooms} />
          )
        }
      </QueryContent>
    </ScreenFrame>
  );
}
