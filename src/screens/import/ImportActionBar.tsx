import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/textFormat';
import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import type { RootNavigation } from '../../navigation/routes';
import type { ImportDraft } from './useImportDraft';
import type { RowSelection } from './useRowSelection';

interface ImportActionBarProps {
  draft: ImportDraft;
  selection: RowSelection;
}

/** Returns the reason why importing cannot start, or `null` when it can. */
function findBlockerLabel({ draft, selection }: ImportActionBarProps): string | null {
  if (!draft.hasNameColumn) {
    return 'Choose the name column';
  }
  if (draft.unansweredCount > 0) {
    return `Answer ${formatCount(draft.unansweredCount, 'question')} first`;
  }
  if (selection.newRowCount === 0) {
    return 'Nothing new to import';
  }
  return selection.selectedRowNumbers.size === 0 ? 'Pick appliances to import' : null;
}

export function ImportActionBar(props: ImportActionBarProps) {
  const { rows, selectedRowNumbers, isOverLimit, freeSlotCount } = props.selection;
  const navigation = useNavigation<RootNavigation>();
  const { importService } = useServices();
  const isFinishedRef = useRef(false);

  const importAction = useAction(
    async () => {
      const importedCount = await importService.importRows(rows, selectedRowNumbers);
      isFinishedRef.current = true;
      showConfirmationToast(`Imported ${formatCount(importedCount, 'appliance')}`);
      navigation.popTo('Home', { screen: 'Appliances' });
    },
    {
      failureMessage: 'Couldn’t import. Nothing was added, so try again.',
      failureDisplay: 'inline',
    },
  );

  usePreventRemove(importAction.isRunning, ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    }
  });

  const blockerLabel = findBlockerLabel(props);
  const importLabel = blockerLabel ?? `Import ${formatCount(selectedRowNumbers.size, 'appliance')}`;

  return (
    <BottomActionBar>
      {importAction.failure && <Notice tone="error" message={importAction.failure.message} />}
      {isOverLimit && freeSlotCount === 0 ? (
        <ActionButton
          label="Unlock to import"
          icon="lock-open-outline"
          onPress={() => navigation.navigate('Unlock')}
        />
      ) : (
        <ActionButton
          label={importAction.isRunning ? 'Importing…' : importLabel}
          isBusy={importAction.isRunning}
          isDisabled={blockerLabel !== null}
          onPress={importAction.run}
        />
      )}
    </BottomActionBar>
  );
}
