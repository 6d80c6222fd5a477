import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { CareSuggestion } from '../../domain/careSuggestions';
import { formatCalendarDate } from '../../domain/dates/dateFormat';
import { capitalizeText, formatRecurrence } from '../../domain/reminderFormat';
import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { CARD_PADDING } from '../../styles/metrics';
import { REMINDER_KIND_ICONS } from './ReminderRow';
import { RowWithAction } from './RowWithAction';
import { useSinglePress } from './useSinglePress';

interface SuggestedCareCardProps {
  applianceId: string;
  suggestions: CareSuggestion[];
  /** Called on a press of Add, before the reminder is stored. */
  onAddPress?(): void;
}

function SuggestionRow({ suggestion, onAdd }: { suggestion: CareSuggestion; onAdd(): void }) {
  const { kind, title, monthCount } = suggestion;
  const recurrence = formatRecurrence({ repeatUnit: 'months', repeatEvery: monthCount });

  return (
    <RowWithAction action={{ label: 'Add', subject: title, icon: 'add', onPress: onAdd }}>
      <ListRow
        title={title}
        subtitle={capitalizeText(recurrence ?? '')}
        icon={REMINDER_KIND_ICONS[kind]}
        tone="neutral"
      />
    </RowWithAction>
  );
}

export function SuggestedCareCard({
  applianceId,
  suggestions,
  onAddPress,
}: SuggestedCareCardProps) {
  const { notificationService, reminderService } = useServices();
  const addAction = useAction(
    async (suggestion: CareSuggestion) => {
      onAddPress?.();
      const reminder = await reminderService.addSuggestedReminder(applianceId, suggestion);
      if (reminder) {
        notificationService.requestPermissionOnce();
        showConfirmationToast(`Added. First due on ${formatCalendarDate(reminder.dueDate)}`);
      }
    },
    { failureMessage: 'Couldn’t add the reminder. Try again.' },
  );
  const addSuggestion = useSinglePress(addAction.run);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <CardGroup>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading">
          Suggested care
        </AppText>
        <AppText variant="secondary">
          These are typical intervals. Check the manual for your model.
        </AppText>
      </View>
      {suggestions.map(suggestion => (
        <SuggestionRow
          key={suggestion.title}
          suggestion={suggestion}
          onAdd={() => addSuggestion(suggestion)}
        />
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, padding: CARD_PADDING },
});
