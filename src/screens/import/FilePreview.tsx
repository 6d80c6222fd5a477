import { QueryContent } from '../../components/QueryContent';
import type { StoredRecords } from '../../domain/import/storedComparison';
import { useServices } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { CsvFile } from '../../services/import/importService';
import type { FileChooser } from './ChooseFilePrompt';
import { FileCard } from './FileCard';
import { FreeLimitNotice } from './FreeLimitNotice';
import { ImportActionBar } from './ImportActionBar';
import { PreviewList } from './PreviewList';
import { QuestionCard } from './QuestionCard';
import { useImportDraft, type ImportDraft } from './useImportDraft';
import { useRowSelection } from './useRowSelection';

interface FilePreviewProps {
  file: CsvFile;
  fileChooser: FileChooser;
}

function LoadedPreview(props: FilePreviewProps & { draft: ImportDraft; stored: StoredRecords }) {
  const { file, fileChooser, draft, stored } = props;
  const selection = useRowSelection(draft.rows, stored);

  return (
    <>
      <PreviewList draft={draft} selection={selection}>
        <FileCard fileName={file.name} table={draft.table} fileChooser={fileChooser} />
        {draft.questions.map(question => (
          <QuestionCard
            key={question.id}
            question={question}
            answer={draft.answers[question.id]}
            onAnswer={answer => draft.answerQuestion(question.id, answer)}
          />
        ))}
        {selection.isOverLimit && <FreeLimitNotice selection={selection} />}
      </PreviewList>
      <ImportActionBar draft={draft} selection={selection} />
    </>
  );
}

export function FilePreview(props: FilePreviewProps) {
  const { importService } = useServices();
  const storedQuery = useServiceQuery(importService.loadStoredRecords);
  const draft = useImportDraft(props.file.table);

  return (
    <QueryContent query={storedQuery} subject="your appliances">
      {stored => <LoadedPreview {...props} draft={draft} stored={stored} />}
    </QueryContent>
  );
}
