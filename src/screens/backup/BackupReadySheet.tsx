import { useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Notice } from '../../components/Notice';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useServices } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CreatedBackup } from '../../services/backup/backupService';
import { BackupCounts } from './BackupCounts';
import { OmittedFilesNotice } from './OmittedFilesNotice';
import { SheetActions } from './SheetActions';
import { useBlockedRemoval } from './useBlockedRemoval';

const TITLE = 'Your backup is ready to save';

interface BackupReadySheetProps {
  backup: CreatedBackup;
  exitLabel: string;
  onExit(): void;
  onSaved(): void;
}

export function BackupReadySheet({ backup, exitLabel, onExit, onSaved }: BackupReadySheetProps) {
  const { backupService } = useServices();
  const [destination, setDestination] = useState<'files' | 'share' | null>(null);

  const sendAction = useAction(
    async (nextDestination: 'files' | 'share') => {
      setDestination(nextDestination);
      if (nextDestination === 'share') {
        await backupService.shareBackup(backup);
      } else if (await backupService.saveBackup(backup)) {
        onSaved();
      }
    },
    {
      failureMessage: 'The backup didn’t get there. Try again, or choose another place.',
      failureDisplay: 'inline',
    },
  );
  const isSaving = sendAction.isRunning && destination === 'files';
  const hasShared = destination === 'share' && !sendAction.isRunning && !sendAction.failure;

  // Closing deletes the archive, which a running save still reads.
  useBlockedRemoval(isSaving);
  useAnnouncement(TITLE);
  useEffect(
    () => () => {
      backupService.discardBackup(backup);
    },
    [backupService, backup],
  );

  return (
    <RouteSheet title={TITLE} subtitle={backup.fileName}>
      <BackupCounts manifest={backup.manifest} />
      {backup.manifest.applianceCount === 0 && (
        <Notice tone="warning" message="This backup is empty, so keep any earlier one you have." />
      )}
      {backup.omittedFiles.length > 0 && <OmittedFilesNotice omittedFiles={backup.omittedFiles} />}
      <AppText color="textSecondary">
        If this phone is lost, this backup is your only copy. Keep it somewhere else, such as a
        cloud drive or a computer.
      </AppText>
      {hasShared && (
        <Notice
          tone="primary"
          message="Nameplate can’t tell whether a shared copy arrived, so only Save to Files counts as a backup."
        />
      )}
      {sendAction.failure && <Notice tone="error" message={sendAction.failure.message} />}
      <SheetActions>
        <ActionButton
          label="Save to Files"
          icon="folder-outline"
          isBusy={isSaving}
          onPress={() => sendAction.run('files')}
        />
        <ActionButton
          label="Share"
          icon="share-outline"
          variant="secondary"
          isDisabled={isSaving}
          onPress={() => sendAction.run('share')}
        />
        <ActionButton label={exitLabel} variant="text" isDisabled={isSaving} onPress={onExit} />
      </SheetActions>
    </RouteSheet>
  );
}
