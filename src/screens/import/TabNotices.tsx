import { Notice } from '../../components/Notice';
import { ImportSummary } from './ImportSummary';
import type { ImportDraft } from './useImportDraft';
import type { RowSelection } from './useRowSelection';

export type PreviewTab = 'appliances' | 'columns' | 'problems';

interface TabNoticesProps {
  tab: PreviewTab;
  draft: ImportDraft;
  selection: RowSelection;
  onSelectTab(tab: PreviewTab): void;
}

/** The text between the tabs and the selected tab's list. */
export function TabNotices({ tab, draft, selection, onSelectTab }: TabNoticesProps) {
  if (!draft.hasNameColumn) {
    return (
      <Notice
        tone="warning"
        message="Which column has the appliances’ names? Tap it and choose Name."
        action={
          tab === 'columns'
            ? undefined
            : { label: 'Show columns', onPress: () => onSelectTab('columns') }
        }
      />
    );
  }

  switch (tab) {
    case 'appliances':
      return (
        <ImportSummary
          draft={draft}
          selection={selection}
          onShowColumns={() => onSelectTab('columns')}
          onShowProblems={() => onSelectTab('problems')}
        />
      );
    case 'columns':
      return <Notice tone="neutral" message="Tap a column to change where it goes." />;
    case 'problems':
      return draft.problems.length === 0 ? (
        <Notice tone="success" message="No problems found." />
      ) : (
        <Notice
          tone="neutral"
          message="Fix these in your spreadsheet and choose the file again, or import now and edit later."
        />
      );
  }
}
