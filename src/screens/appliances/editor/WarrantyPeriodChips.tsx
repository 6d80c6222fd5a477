import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipGroup, ChoiceChip } from '../../../components/buttons/ChoiceChip';
import { addCalendarMonths } from '../../../domain/dates/calendarDate';
import { formatCount } from '../../../domain/textFormat';
import { useToday } from '../../../hooks/appContext';
import type { ApplianceFormState } from './applianceFormSchema';

const YEAR_COUNTS = [1, 2, 5];

export function WarrantyPeriodChips({ form }: { form: ApplianceFormState }) {
  const today = useToday();
  const [purchaseDate, warrantyExpiry] = useWatch({
    control: form.control,
    name: ['purchaseDate', 'warrantyExpiry'],
  });

  return (
    <View>
      <ChipGroup>
        {YEAR_COUNTS.map(yearCount => {
          const expiry = addCalendarMonths(purchaseDate ?? today, 12 * yearCount);
          return (
            <ChoiceChip
              key={yearCount}
              label={formatCount(yearCount, 'year')}
              isSelected={expiry === warrantyExpiry}
              onPress={() => form.setValue('warrantyExpiry', expiry, { shouldDirty: true })}
            />
          );
        })}
      </ChipGroup>
      {purchaseDate === null && (
        <AppText variant="secondary">With no purchase date, these count from today.</AppText>
      )}
    </View>
  );
}
