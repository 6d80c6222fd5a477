import { useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Notice } from '../../components/Notice';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { getUserMessage } from '../../domain/errors';
import { useServices } from '../../hooks/appContext';
import { useInitialData } from '../../hooks/useServiceQuery';
import { BackupReadySheet } from './BackupReadySheet';
import { ProgressSheet } from './ProgressSheet';
import { SheetActions } from './SheetActions';

const FAILURE_MESSAGE = 'The backup couldn’t be written. Your records are unchanged, so try again.';

interface BackupFlowProps {
  exitLabel: string;
  onExit(): void;
  /** Runs after a confirmed save, never after a share. */
  onSaved(): void;
}

/** Creates a backup when it mounts, then offers to save or share it. */
export function BackupFlow({ exitLabel, onExit, onSaved }: BackupFlowProps) {
  const { backupService } = useServices();
  const [fraction, setFraction] = useState(0);
  const backupQuery = useInitialData(backupService.createBackup, setFraction);

  switch (backupQuery.status) {
    case 'loading':
      return <ProgressSheet title="Creating your backup…" fraction={fraction} />;
    case 'failed':
      return (
        <RouteSheet title="Couldn’t create a backup">
          <Notice tone="error" message={getUserMessage(backupQuery.error, FAILURE_MESSAGE)} />
          <SheetActions>
            <ActionButton label="Try again" icon="refresh" onPress={backupQuery.retry} />
            <ActionButton label={exitLabel} variant="text" onPress={onExit} />
          </SheetActions>
        </RouteSheet>
      );
    case 'loaded':
      return (
        <BackupReadySheet
          backup={backupQuery.data}
          exitLabel={exitLabel}
          onExit={onExit}
          onSaved={onSaved}
        />
      );
  }
}
