import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { EditorBody } from '../../../components/forms/EditorBody';
import { TextField } from '../../../components/forms/TextField';
import { allowsWarrantyKind } from '../../../domain/reminders';
import { useAppStore, useServices, useToday } from '../../../hooks/appContext';
import { useEditor } from '../../../hooks/useEditor';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ReminderEditorData } from '../../../services/reminderService';
import { ApplianceField } from './ApplianceField';
import { KindField } from './KindField';
import {
  createFormValues,
  reminderFormSchema,
  type ReminderFormOutput,
} from './reminderFormSchema';
import { ScheduleFields } from './ScheduleFields';
import { StoredReminderActions } from './StoredReminderActions';
import { WarrantyScheduleFields } from './WarrantyScheduleFields';

interface ReminderFormProps extends ReminderEditorData {
  /** Without it, the form asks for the appliance. */
  fixedApplianceId: string | undefined;
}

export function ReminderForm({ reminder, appliances, fixedApplianceId }: ReminderFormProps) {
  const { notificationService, reminderService } = useServices();
  const defaultReminderTime = useAppStore(state => state.settings.defaultReminderTime);
  const today = useToday();
  const soleApplianceId = appliances.length === 1 ? appliances[0]?.id : undefined;
  const form = useZodForm(
    reminderFormSchema,
    createFormValues({
      reminder,
      applianceId: fixedApplianceId ?? soleApplianceId,
      defaultReminderTime,
      today,
    }),
  );
  const [selectedId, kind] = useWatch({ control: form.control, name: ['applianceId', 'kind'] });
  const expiry = appliances.find(({ id }) => id === selectedId)?.warrantyExpiry ?? null;
  const isWarrantyAllowed = allowsWarrantyKind(expiry, reminder, today);

  async function saveReminder({ applianceId, ...input }: ReminderFormOutput) {
    if (reminder) {
      await reminderService.updateReminder(reminder.id, input);
    } else {
      await reminderService.createReminder(applianceId, input);
    }
    if (input.state === 'active') {
      notificationService.requestPermissionOnce();
    }
  }

  const editor = useEditor({ form, save: saveReminder });

  return (
    <EditorBody editor={editor}>
      <Card>
        <ApplianceField
          form={form}
          appliances={appliances}
          isFixed={fixedApplianceId !== undefined}
        />
        <KindField form={form} isWarrantyAllowed={isWarrantyAllowed} />
        <TextField form={form} name="title" label="Title" placeholder="What needs doing?" />
      </Card>
      <Card>
        {kind === 'warranty' && isWarrantyAllowed ? (
          <WarrantyScheduleFields form={form} expiry={expiry} storedReminder={reminder} />
        ) : (
          <ScheduleFields form={form} />
        )}
      </Card>
      {reminder && <StoredReminderActions form={form} editor={editor} reminder={reminder} />}
    </EditorBody>
  );
}
