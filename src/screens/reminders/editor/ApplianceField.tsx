import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ApplianceAvatar } from '../../../components/ApplianceAvatar';
import { AppText } from '../../../components/AppText';
import { PickerField } from '../../../components/forms/PickerField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/sheets/ModalSheet';
import { joinDetails } from '../../../domain/textFormat';
import { canRemindOfWarranty } from '../../../domain/warranty';
import { useToday } from '../../../hooks/appContext';
import type { ApplianceSummary } from '../../../services/applianceService';
import { layoutStyles } from '../../../styles/layoutStyles';
import { GAP } from '../../../styles/metrics';
import { changeKind } from './KindField';
import type { ReminderFormState } from './reminderFormSchema';

const AVATAR_SIZE = 38;

interface ApplianceFieldProps {
  form: ReminderFormState;
  appliances: ApplianceSummary[];
  /** Shows the appliance without offering another. */
  isFixed: boolean;
}

function FixedAppliance({ appliance }: { appliance: ApplianceSummary }) {
  return (
    <View style={styles.fixedAppliance}>
      <ApplianceAvatar appliance={appliance} size={AVATAR_SIZE} isRound />
      <AppText variant="cardTitle" style={layoutStyles.fill}>
        {appliance.name}
      </AppText>
    </View>
  );
}

export function ApplianceField({ form, appliances, isFixed }: ApplianceFieldProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'applianceId' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const today = useToday();
  const selectedAppliance = appliances.find(({ id }) => id === field.value);

  function selectAppliance({ id, warrantyExpiry }: ApplianceSummary) {
    field.onChange(id);
    if (form.getValues('kind') === 'warranty' && !canRemindOfWarranty(warrantyExpiry, today)) {
      changeKind(form, 'custom');
    }
    setIsSheetVisible(false);
  }

  if (isFixed && selectedAppliance) {
    return <FixedAppliance appliance={selectedAppliance} />;
  }
  return (
    <View>
      <PickerField
        label="Appliance"
        valueText={selectedAppliance?.name ?? null}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        title="Which appliance?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        contentType="list"
      >
        <FlashList
          data={appliances}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={joinDetails([item.brand, item.room])}
              leading={<ApplianceAvatar appliance={item} size={AVATAR_SIZE} isRound />}
              trailing={item.id === field.value ? <Icon name="checkmark" color="primary" /> : null}
              onPress={() => selectAppliance(item)}
            />
          )}
        />
      </ModalSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fixedAppliance: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
