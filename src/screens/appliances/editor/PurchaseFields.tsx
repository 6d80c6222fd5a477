import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { AmountField } from '../../../components/forms/AmountField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { TextField } from '../../../components/forms/TextField';
import { getDateWarnings, type Appliance } from '../../../domain/records/appliance';
import type { Reminder } from '../../../domain/records/reminder';
import type { ApplianceFormState } from './applianceFormSchema';
import { CurrencyField } from './CurrencyField';
import { WarrantyPeriodChips } from './WarrantyPeriodChips';
import { WarrantyReminderField } from './WarrantyReminderField';

interface PurchaseFieldsProps {
  form: ApplianceFormState;
  editedAppliance: Appliance | null;
  warrantyReminders: Reminder[];
  retailers: string[];
}

export function PurchaseFields({
  form,
  editedAppliance,
  warrantyReminders,
  retailers,
}: PurchaseFieldsProps) {
  const [purchaseDate, installDate, warrantyExpiry, currency] = useWatch({
    control: form.control,
    name: ['purchaseDate', 'installDate', 'warrantyExpiry', 'currency'],
  });
  const warnings = getDateWarnings({ purchaseDate, installDate, warrantyExpiry });

  return (
    <Card>
      <FieldRow>
        <DateTimeField form={form} name="purchaseDate" label="Purchased" isOptional />
        <AmountField form={form} name="price" label="Price" currency={currency} />
      </FieldRow>
      <DateTimeField
        form={form}
        name="warrantyExpiry"
        label="Warranty ends"
        warning={warnings.warrantyExpiry}
        isOptional
      />
      <WarrantyPeriodChips form={form} />
      <WarrantyReminderField
        form={form}
        editedAppliance={editedAppliance}
        reminders={warrantyReminders}
      />
      <TextField
        form={form}
        name="retailer"
        label="Retailer"
        kind="properName"
        suggestions={retailers}
      />
      <FieldRow>
        <DateTimeField
          form={form}
          name="installDate"
          label="Installed"
          warning={warnings.installDate}
          isOptional
        />
        <CurrencyField form={form} editedAppliance={editedAppliance} />
      </FieldRow>
    </Card>
  );
}
