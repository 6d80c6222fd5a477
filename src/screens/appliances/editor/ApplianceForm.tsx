import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { EditorBody } from '../../../components/forms/EditorBody';
import { TextField } from '../../../components/forms/TextField';
import { Section } from '../../../components/Section';
import { canRemindOfWarranty } from '../../../domain/warranty';
import { useAppStore, useServices, useToday } from '../../../hooks/appContext';
import { useEditor } from '../../../hooks/useEditor';
import { useZodForm } from '../../../hooks/useZodForm';
import type { RootNavigation } from '../../../navigation/routes';
import type { ApplianceEditorData } from '../../../services/applianceService';
import {
  applianceFormSchema,
  createFormValues,
  type ApplianceFormOutput,
} from './applianceFormSchema';
import { IdentityFields } from './IdentityFields';
import { PurchaseFields } from './PurchaseFields';

interface ApplianceFormProps {
  editorData: ApplianceEditorData;
  isDuplicate: boolean;
}

export function ApplianceForm({ editorData, isDuplicate }: ApplianceFormProps) {
  const { appliance, suggestions } = editorData;
  const navigation = useNavigation<RootNavigation>();
  const { applianceService, notificationService } = useServices();
  const defaultCurrency = useAppStore(state => state.settings.currency);
  const today = useToday();
  const editedAppliance = isDuplicate ? null : appliance;
  const warrantyReminders = isDuplicate ? [] : editorData.warrantyReminders;
  const form = useZodForm(
    applianceFormSchema,
    createFormValues({ appliance, isDuplicate, warrantyReminders, defaultCurrency, today }),
  );

  async function saveAppliance({ isWarrantyReminderEnabled, ...input }: ApplianceFormOutput) {
    const savedAppliance = editedAppliance
      ? await applianceService.updateAppliance(editedAppliance.id, input, {
          isWarrantyReminderEnabled,
        })
      : await applianceService.createAppliance(input, {
          isWarrantyReminderEnabled,
          sourceApplianceId: appliance?.id,
        });
    if (isWarrantyReminderEnabled && canRemindOfWarranty(input.warrantyExpiry, today)) {
      notificationService.requestPermissionOnce();
    }
    return savedAppliance;
  }

  const editor = useEditor({
    form,
    save: saveAppliance,
    onSaved: ({ id }) =>
      editedAppliance
        ? navigation.goBack()
        : navigation.replace('ApplianceDetail', { applianceId: id }),
  });

  return (
    <EditorBody editor={editor}>
      <IdentityFields form={form} suggestions={suggestions} isNew={editedAppliance === null} />
      <Section title="Purchase and warranty">
        <PurchaseFields
          form={form}
          editedAppliance={editedAppliance}
          warrantyReminders={warrantyReminders}
          retailers={suggestions.retailer}
        />
      </Section>
      <Card>
        <TextField form={form} name="notes" label="Notes" kind="multiline" />
      </Card>
    </EditorBody>
  );
}
