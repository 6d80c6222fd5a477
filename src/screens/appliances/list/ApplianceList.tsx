import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../../../components/buttons/FloatingAddButton';
import type { RoomGroup } from '../../../domain/rooms';
import { useAddAppliance } from '../../../hooks/useAddAppliance';
import type { ApplianceSummary } from '../../../services/applianceService';
import { layoutStyles } from '../../../styles/layoutStyles';
import { GAP } from '../../../styles/metrics';
import { UrgentReminderBanner } from '../../reminders/UrgentReminderBanner';
import { ApplianceCard } from './ApplianceCard';
import { RoomChips } from './RoomChips';
import { SearchButton } from './SearchButton';

interface ApplianceListProps {
  appliances: ApplianceSummary[];
  rooms: RoomGroup<ApplianceSummary>[];
}

function renderAppliance({ item }: ListRenderItemInfo<ApplianceSummary>) {
  return <ApplianceCard appliance={item} />;
}

export function ApplianceList({ appliances, rooms }: ApplianceListProps) {
  const addAppliance = useAddAppliance();
  const [selectedRoomKey, setSelectedRoomKey] = useState<string | null>(null);
  const selectedRoom = rooms.find(room => room.key === selectedRoomKey);

  return (
    <>
      <FlashList
        data={selectedRoom?.appliances ?? appliances}
        keyExtractor={appliance => appliance.id}
        renderItem={renderAppliance}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[layoutStyles.contentColumn, styles.header]}>
            <SearchButton />
            {rooms.length > 0 && (
              <RoomChips
                rooms={rooms}
                selectedKey={selectedRoom?.key ?? null}
                onSelect={setSelectedRoomKey}
              />
            )}
            <UrgentReminderBanner />
          </View>
        }
      />
      <FloatingAddButton label="Add appliance" onPress={() => addAppliance({})} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: GAP, paddingBottom: GAP },
});
