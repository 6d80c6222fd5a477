import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { formatCount, joinDetails } from '../../domain/textFormat';
import type { ImportDraft } from './useImportDraft';
import type { RowSelection } from './useRowSelection';

const MAX_NAMED_COLUMN_COUNT = 4;

function describeUnusedColumns({ columns, mapping }: ImportDraft): string | undefined {
  const names = columns
    .filter(column => !mapping[column.index] && column.exampleText)
    .map(column => column.name);
  const otherCount = names.length - MAX_NAMED_COLUMN_COUNT;
  const listedNames = names.slice(0, MAX_NAMED_COLUMN_COUNT).join(', ');
  return names.length === 0
    ? undefined
    : `Not imported: ${listedNames}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

function describeProblems({ problems }: ImportDraft): string {
  const skippedCount = problems.filter(problem => problem.outcome === 'rowSkipped').length;
  const omittedCount = problems.filter(problem => problem.outcome === 'valueOmitted').length;
  return joinDetails([
    skippedCount > 0 && `${formatCount(skippedCount, 'row')} skipped`,
    omittedCount > 0 && `${formatCount(omittedCount, 'value')} left empty`,
  ]);
}

function describeSkippedRows({ ignoredRowCounts }: ImportDraft, duplicateCount: number): string {
  const { title, header, total, location } = ignoredRowCounts;
  return joinDetails([
    duplicateCount > 0 && `${duplicateCount.toLocaleString()} already in Nameplate`,
    location > 0 && formatCount(location, 'location'),
    title > 0 && formatCount(title, 'title row'),
    total > 0 && formatCount(total, 'total row'),
    header > 0 && formatCount(header, 'repeated heading row'),
  ]);
}

interface ImportSummaryProps {
  draft: ImportDraft;
  selection: RowSelection;
  onShowColumns(): void;
  onShowProblems(): void;
}

/** States what the import leaves out and what it assumes. */
export function ImportSummary({
  draft,
  selection,
  onShowColumns,
  onShowProblems,
}: ImportSummaryProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const skippedRowsText = describeSkippedRows(draft, selection.duplicateCount);

  return (
    <>
      <CardGroup>
        {draft.problems.length > 0 && (
          <ListRow
            icon="warning-outline"
            tone="warning"
            title={formatCount(draft.problems.length, 'problem')}
            subtitle={describeProblems(draft)}
            onPress={onShowProblems}
          />
        )}
        <ListRow
          icon="grid-outline"
          title={`${draft.mapping.filter(Boolean).length} of ${formatCount(draft.columns.length, 'column')} matched`}
          subtitle={describeUnusedColumns(draft)}
          onPress={onShowColumns}
        />
        {draft.usesDefaultCurrency && (
          <ListRow
            icon="cash-outline"
            title={`Prices in ${draft.defaultCurrency}`}
            subtitle="Unless the file says otherwise"
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        {skippedRowsText !== '' && (
          <ListRow
            icon="remove-circle-outline"
            tone="neutral"
            title="Skipped"
            subtitle={skippedRowsText}
          />
        )}
      </CardGroup>
      <CurrencySheet
        isVisible={isSheetVisible}
        subtitle="For prices whose currency the file doesn’t give."
        selectedCurrency={draft.defaultCurrency}
        onSelect={currency => {
          draft.setDefaultCurrency(currency);
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
