import { useMemo, useState } from 'react';
import type { ImportAnswers } from '../../domain/import/cellReading';
import { matchColumns } from '../../domain/import/columnMatching';
import { listColumns } from '../../domain/import/csvColumns';
import type { CsvTable } from '../../domain/import/csvTable';
import { assignColumn, type ImportField } from '../../domain/import/importFields';
import { buildImportPreview } from '../../domain/import/importPreview';
import { useAppStore, useToday } from '../../hooks/appContext';

/** Holds the user's choices about `table`, and the preview that results from them. */
export function useImportDraft(table: CsvTable) {
  const today = useToday();
  const settingsCurrency = useAppStore(state => state.settings.currency);
  const [mapping, setMapping] = useState(() => matchColumns(table.header.cells));
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [defaultCurrency, setDefaultCurrency] = useState(settingsCurrency);

  const preview = useMemo(
    () => buildImportPreview(table, { mapping, answers, defaultCurrency, today }),
    [table, mapping, answers, defaultCurrency, today],
  );
  const columns = useMemo(() => listColumns(preview.table), [preview.table]);

  return {
    ...preview,
    columns,
    mapping,
    answers,
    defaultCurrency,
    setDefaultCurrency,
    hasNameColumn: mapping.includes('name'),
    unansweredCount: preview.questions.filter(({ id }) => answers[id] === undefined).length,

    assignField: (columnIndex: number, field: ImportField | null) =>
      setMapping(currentMapping => assignColumn(currentMapping, columnIndex, field)),

    answerQuestion: (questionId: string, answer: string) =>
      setAnswers(currentAnswers => ({ ...currentAnswers, [questionId]: answer })),
  };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
