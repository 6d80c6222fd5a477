import { ListRow } from '../../components/ListRow';
import { quoteCell } from '../../domain/import/cellReading';
import type { CsvColumn } from '../../domain/import/csvColumns';
import { IMPORT_FIELD_LABELS, type ImportField } from '../../domain/import/importFields';
import { joinDetails } from '../../domain/textFormat';

export function getFieldLabel(field: ImportField | null): string {
  return field ? IMPORT_FIELD_LABELS[field] : 'Not imported';
}

export function describeColumnExample({ exampleText }: CsvColumn): string {
  return exampleText === null ? 'Empty' : quoteCell(exampleText);
}

interface ColumnRowProps {
  column: CsvColumn;
  field: ImportField | null;
  onPress(): void;
}

export function ColumnRow({ column, field, onPress }: ColumnRowProps) {
  return (
    <ListRow
      icon={field ? 'checkmark' : 'remove'}
      tone={field ? 'success' : 'neutral'}
      title={column.name}
      titleVariant="emphasis"
      subtitle={joinDetails([getFieldLabel(field), describeColumnExample(column)])}
      subtitleColor={field ? 'primary' : 'textSecondary'}
      onPress={onPress}
    />
  );
}
