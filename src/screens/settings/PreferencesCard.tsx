import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { ThemedDateTimePicker } from '../../components/ThemedDateTimePicker';
import { formatTimeOfDay } from '../../domain/dates/dateFormat';
import type { Settings } from '../../domain/settings';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import { CARD_PADDING, GAP } from '../../styles/metrics';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesCard() {
  const { settingsService } = useServices();
  const settings = useAppStore(state => state.settings);
  const [openPicker, setOpenPicker] = useState<'time' | 'currency' | null>(null);
  const closePicker = () => setOpenPicker(null);

  const updateAction = useAction(
    (changes: Partial<Settings>) => {
      closePicker();
      settingsService.updateSettings(changes);
    },
    { failureMessage: 'Couldn’t save this setting. Try again.' },
  );

  return (
    <>
      <CardGroup>
        <ListRow
          title="Default reminder time"
          icon="time-outline"
          value={formatTimeOfDay(settings.defaultReminderTime)}
          onPress={() => setOpenPicker('time')}
        />
        <ListRow
          title="Currency"
          icon="cash-outline"
          value={settings.currency}
          onPress={() => setOpenPicker('currency')}
        />
        <View>
          <ListRow title="Theme" icon="contrast-outline" />
          <View style={styles.themeOptions}>
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={settings.themePreference}
              onChange={themePreference => updateAction.run({ themePreference })}
            />
          </View>
        </View>
      </CardGroup>
      <ThemedDateTimePicker
        isVisible={openPicker === 'time'}
        mode="time"
        value={settings.defaultReminderTime}
        onConfirm={defaultReminderTime => updateAction.run({ defaultReminderTime })}
        onCancel={closePicker}
      />
      <CurrencySheet
        isVisible={openPicker === 'currency'}
        subtitle="Used for new appliances. Existing ones keep theirs."
        selectedCurrency={settings.currency}
        onSelect={currency => updateAction.run({ currency })}
        onClose={closePicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  themeOptions: { paddingHorizontal: CARD_PADDING, paddingBottom: GAP },
});
