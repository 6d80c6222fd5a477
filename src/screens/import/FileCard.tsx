import { ActivityIndicator } from 'react-native';
import { CardGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { CsvTable } from '../../domain/import/csvTable';
import { formatCount, joinDetails } from '../../domain/textFormat';
import { useColors } from '../../hooks/useColors';
import type { FileChooser } from './ChooseFilePrompt';

interface FileCardProps {
  fileName: string | null;
  table: CsvTable;
  fileChooser: FileChooser;
}

export function FileCard({ fileName, table, fileChooser }: FileCardProps) {
  const { isPicking, failureMessage, pickFile } = fileChooser;
  const { header, headerKind, rows } = table;
  const colors = useColors();

  return (
    <>
      <CardGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName ?? 'Your file'}
          titleVariant="emphasis"
          subtitle={joinDetails([
            formatCount(rows.length, 'row'),
            headerKind === 'absent' ? 'no headings' : `headings in row ${header.rowNumber}`,
          ])}
          hint="Chooses another file"
          trailing={
            isPicking ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Icon name="folder-open-outline" color="primary" />
            )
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
