import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { FloatingAddButton } from '../../components/buttons/FloatingAddButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TabScreenHeader } from '../../components/layout/TabScreenHeader';
import { QueryContent } from '../../components/QueryContent';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/appContext';
import { useAddAppliance } from '../../hooks/useAddAppliance';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { EmptyReminderList } from './EmptyReminderList';
import { GroupedReminderList } from './GroupedReminderList';

function NoAppliancesMessage() {
  const addAppliance = useAddAppliance();

  return (
    <StateMessage
      icon="notifications-outline"
      title="No reminders yet"
      message="Add an appliance first, then get reminded about its filters, upkeep and warranty."
    >
      <ActionButton label="Add appliance" icon="add" onPress={() => addAppliance({})} />
    </StateMessage>
  );
}

export function ReminderListScreen() {
  const navigation = useNavigation();
  const query = useServiceQuery(useServices().reminderService.loadReminderList);
  const openEditor = () => navigation.navigate('ReminderEditor', {});

  return (
    <ScreenFrame isAboveTabBar>
      <TabScreenHeader title="Reminders" />
      <QueryContent query={query} subject="your reminders">
        {({ entries, hasAppliances }) => {
          if (entries.length === 0) {
            return hasAppliances ? (
              <EmptyReminderList onAdd={openEditor} />
            ) : (
              <NoAppliancesMessage />
            );
          }
          return (
            <>
              <GroupedReminderList entries={entries} showsAppliance />
              <FloatingAddButton label="Add reminder" onPress={openEditor} />
            </>
          );
        }}
      </QueryContent>
    </ScreenFrame>
  );
}
