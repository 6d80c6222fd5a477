import { ActionButton } from '../../components/buttons/ActionButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { SheetRows } from '../../components/sheets/SheetRows';
import { useServices } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import type { PendingRestore } from '../../services/backup/restoreService';
import { SheetActions } from './SheetActions';
import { useBlockedRemoval } from './useBlockedRemoval';

interface ChooseBackupSheetProps {
  /** Receives `null` when the picker is cancelled. */
  onChosen(restore: PendingRestore | null): void;
  onCancel(): void;
}

/** The picker opens from a button, because iOS cannot present it while the sheet is opening. */
export function ChooseBackupSheet({ onChosen, onCancel }: ChooseBackupSheetProps) {
  const { restoreService } = useServices();
  const { run, isRunning, failure } = useAction(
    async () => onChosen(await restoreService.pickBackup()),
    { failureMessage: 'The file couldn’t be opened. Try again.', failureDisplay: 'inline' },
  );
  const idleLabel = failure ? 'Choose another file' : 'Choose backup file';
  useBlockedRemoval(isRunning);

  return (
    <RouteSheet
      title={failure ? 'Couldn’t restore this file' : 'Restore a backup'}
      subtitle={failure ? 'Nothing on this phone was changed.' : undefined}
    >
      {failure ? (
        <Notice tone="error" message={failure.message} />
      ) : (
        <SheetRows>
          <ListRow
            icon="archive-outline"
            title="Find your backup"
            subtitle="Its name starts with “Nameplate-backup”."
          />
          <ListRow
            icon="eye-outline"
            title="See what’s in it first"
            subtitle="Nothing on this phone changes until you confirm."
          />
        </SheetRows>
      )}
      <SheetActions>
        <ActionButton
          label={isRunning ? 'Checking the backup…' : idleLabel}
          icon="folder-open-outline"
          isBusy={isRunning}
          onPress={run}
        />
        <ActionButton label="Cancel" variant="text" isDisabled={isRunning} onPress={onCancel} />
      </SheetActions>
    </RouteSheet>
  );
}
