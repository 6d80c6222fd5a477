import { ActivityIndicator } from 'react-native';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/textFormat';
import { useColors } from '../../hooks/useColors';
import type { CsvFile } from '../../services/import/importService';
import type { FileChooser } from './ChooseFilePrompt';

export function FileCard({ file, fileChooser }: { file: CsvFile; fileChooser: FileChooser }) {
  const { isPicking, failureMessage, pickFile } = fileChooser;
  const { header, rows } = file.table;
  const colors = useColors();

  return (
    <>
      <CardGroup>
        <ListRow
          icon="document-text-outline"
          title={file.name ?? 'Your file'}
          titleVariant="emphasis"
          subtitle={`${formatCount(rows.length, 'row')} · headings in row ${header.rowNumber}`}
          value="Change"
          trailing={
            isPicking ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined
          }
          onPress={pickFile}
        />
      </CardGroup>
      {failureMessage ? (
        <Notice tone="error" message={`Couldn’t switch files. ${failureMessage}`} />
      ) : null}
    </>
  );
}
