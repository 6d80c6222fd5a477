import { makeStyles } from '@rneui/themed';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Reminder } from '../../../domain/records/reminder';
import { WARRANTY_REMINDER_TITLE } from '../../../domain/warrantyReminders';
import { CONTROL_RADIUS } from '../../../styles/metrics';
import type { ReminderFormState } from './reminderFormSchema';

const KIND_OPTIONS = [
  { value: 'filter', label: 'Filter' },
  { value: 'maintenance', label: 'Maintenance' },
  { value: 'warranty', label: 'Warranty' },
  { value: 'custom', label: 'Custom' },
] as const;

/** Also fills in or removes the warranty's default title. A typed title stays. */
export function changeKind(form: ReminderFormState, kind: Reminder['kind']): void {
  const title = form.getValues('title');
  form.setValue('kind', kind, { shouldDirty: true });
  if (title === '' || title === WARRANTY_REMINDER_TITLE) {
    form.setValue('title', kind === 'warranty' ? WARRANTY_REMINDER_TITLE : '', {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }
}

interface KindFieldProps {
  form: ReminderFormState;
  isWarrantyAllowed: boolean;
}

export function KindField({ form, isWarrantyAllowed }: KindFieldProps) {
  const kind = useWatch({ control: form.control, name: 'kind' });
  const styles = useStyles();
  const options = KIND_OPTIONS.filter(({ value }) => isWarrantyAllowed || value !== 'warranty');
  // Two controls share one track, so a narrow screen wraps the options in pairs.
  const optionGroups = [options.slice(0, 2), options.slice(2)];

  return (
    <FieldFrame label="Kind">
      <View style={styles.track}>
        {optionGroups.map((groupOptions, index) => (
          <View key={index} style={{ flexGrow: groupOptions.length }}>
            <SegmentedControl
              label="Kind"
              options={groupOptions}
              value={kind}
              onChange={selectedKind => changeKind(form, selectedKind)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.inputBackground,
  },
}));
