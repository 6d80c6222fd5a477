import { View } from 'react-native';
import { ChipGroup, ChoiceChip } from '../../components/buttons/ChoiceChip';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { quoteCell } from '../../domain/import/cellReading';
import type { CsvColumn } from '../../domain/import/csvColumns';
import { IMPORT_FIELDS, type ImportField } from '../../domain/import/importFields';
import { describeColumnExample, getFieldLabel } from './ColumnRow';

interface ColumnFieldSheetProps {
  isVisible: boolean;
  column: CsvColumn;
  selectedField: ImportField | null;
  onSelect(field: ImportField | null): void;
  onClose(): void;
}

export function ColumnFieldSheet({
  column,
  selectedField,
  onSelect,
  ...sheetProps
}: ColumnFieldSheetProps) {
  return (
    <ModalSheet
      {...sheetProps}
      title={`What is in ${quoteCell(column.name)}?`}
      subtitle={describeColumnExample(column)}
    >
      <View role="radiogroup">
        <ChipGroup>
          {[...IMPORT_FIELDS, null].map(field => (
            <ChoiceChip
              key={getFieldLabel(field)}
              label={getFieldLabel(field)}
              isSelected={field === selectedField}
              onPress={() => onSelect(field)}
            />
          ))}
        </ChipGroup>
      </View>
    </ModalSheet>
  );
}
