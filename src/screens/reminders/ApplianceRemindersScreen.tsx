import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ApplianceAvatar } from '../../components/ApplianceAvatar';
import { AppText } from '../../components/AppText';
import { FloatingAddButton } from '../../components/buttons/FloatingAddButton';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { QueryContent } from '../../components/QueryContent';
import { listCareSuggestions } from '../../domain/careSuggestions';
import { resolveCategory } from '../../domain/categories';
import type { Reminder } from '../../domain/records/reminder';
import { useServices } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import type { ApplianceSummary } from '../../services/applianceService';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { EmptyReminderList } from './EmptyReminderList';
import { GroupedReminderList } from './GroupedReminderList';
import { SuggestedCareCard } from './SuggestedCareCard';

function ApplianceCaption({ appliance }: { appliance: ApplianceSummary }) {
  return (
    <View style={[layoutStyles.contentColumn, styles.caption]}>
      <ApplianceAvatar appliance={appliance} size={32} isRound />
      <AppText
        variant="cardTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={layoutStyles.fill}
      >
        {appliance.name}
      </AppText>
    </View>
  );
}

interface ApplianceRemindersProps {
  appliance: ApplianceSummary;
  reminders: Reminder[];
}

function ApplianceReminders({ appliance, reminders }: ApplianceRemindersProps) {
  const navigation = useNavigation();
  const suggestions = listCareSuggestions(resolveCategory(appliance), reminders);
  const openEditor = () => navigation.navigate('ReminderEditor', { applianceId: appliance.id });

  if (reminders.length === 0 && suggestions.length === 0) {
    return <EmptyReminderList onAdd={openEditor} />;
  }
  return (
    <>
      <GroupedReminderList
        entries={reminders.map(reminder => ({ reminder, appliance }))}
        footer={<SuggestedCareCard applianceId={appliance.id} suggestions={suggestions} />}
      />
      <FloatingAddButton label="Add reminder" onPress={openEditor} />
    </>
  );
}

export function ApplianceRemindersScreen({ route }: RootScreenProps<'ApplianceReminders'>) {
  const { reminderService } = useServices();
  const query = useServiceQuery(reminderService.loadApplianceReminders, route.params.applianceId);

  return (
    <ScreenFrame>
      <BackHeader title="Reminders" />
      {query.data && <ApplianceCaption appliance={query.data.appliance} />}
      <QueryContent query={query} subject="these reminders">
        {data => data && <ApplianceReminders {...data} />}
      </QueryContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 8 },
});
