import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { listCareSuggestions } from '../../domain/careSuggestions';
import { resolveCategory } from '../../domain/categories';
import type { Appliance } from '../../domain/records/appliance';
import { isCareReminder } from '../../domain/reminders';
import { useServices, useToday } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ReminderEntry } from '../../services/reminderService';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { ReminderRow } from './ReminderRow';
import { SuggestedCareCard } from './SuggestedCareCard';
import { useCompleteReminder } from './useCompleteReminder';

/** Shows every due reminder with Done, or the next one when none is due. */
function NextRemindersCard({ activeEntries }: { activeEntries: ReminderEntry[] }) {
  const navigation = useNavigation();
  const completeReminder = useCompleteReminder();
  const today = useToday();
  const dueEntries = activeEntries.filter(({ reminder }) => reminder.dueDate <= today);
  const isAnyDue = dueEntries.length > 0;

  return (
    <CardGroup>
      {(isAnyDue ? dueEntries : activeEntries.slice(0, 1)).map(entry => (
        <ReminderRow
          key={entry.reminder.id}
          {...entry}
          onPress={() =>
            navigation.navigate('ApplianceReminders', { applianceId: entry.appliance.id })
          }
          onComplete={isAnyDue ? completeReminder : undefined}
        />
      ))}
    </CardGroup>
  );
}

export function ReminderInfoCards({ appliance: { id } }: { appliance: Appliance }) {
  const query = useServiceQuery(useServices().reminderService.loadApplianceReminders, id);
  // The card outlasts its first addition, so the other suggestions stay one tap away.
  const [isAddingCare, setIsAddingCare] = useState(false);

  if (query.status === 'failed') {
    const action = { label: 'Retry', onPress: query.retry };
    return <Notice tone="error" message="Couldn’t load the reminders." action={action} />;
  }
  if (!query.data) {
    return null;
  }
  const { appliance, reminders } = query.data;
  const activeEntries = reminders
    .filter(reminder => reminder.state === 'active')
    .map(reminder => ({ reminder, appliance }));

  return (
    <>
      {activeEntries.length > 0 && (
        <>
          <NextRemindersCard activeEntries={activeEntries} />
          <NotificationPermissionNotice />
        </>
      )}
      {(isAddingCare || !reminders.some(isCareReminder)) && (
        <SuggestedCareCard
          applianceId={id}
          suggestions={listCareSuggestions(resolveCategory(appliance), reminders)}
          onAddPress={() => setIsAddingCare(true)}
        />
      )}
    </>
  );
}
