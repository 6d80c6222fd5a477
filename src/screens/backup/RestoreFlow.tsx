import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { FREE_APPLIANCE_LIMIT } from '../../constants/limits';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import type { RootNavigation } from '../../navigation/routes';
import type { PendingRestore } from '../../services/backup/restoreService';
import { BackupCounts } from './BackupCounts';
import { BackupFlow } from './BackupFlow';
import { CompletionSheet } from './CompletionSheet';
import { ConfirmRestoreSheet } from './ConfirmRestoreSheet';
import { ProgressSheet } from './ProgressSheet';

interface RestoreFlowProps {
  restore: PendingRestore;
  onCancel(): void;
  onDone(): void;
}

export function RestoreFlow({ restore, onCancel, onDone }: RestoreFlowProps) {
  const { manifest } = restore;
  const navigation = useNavigation<RootNavigation>();
  const { restoreService } = useServices();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const [step, setStep] = useState<'confirmation' | 'backup' | 'completion'>('confirmation');
  const [hasSavedBackup, setHasSavedBackup] = useState(false);
  const [fraction, setFraction] = useState(0);

  const restoreAction = useAction(
    async () => {
      setFraction(0);
      await restoreService.restoreBackup(restore, setFraction);
      setStep('completion');
    },
    { failureMessage: 'The restore didn’t finish. Try again.', failureDisplay: 'inline' },
  );

  function handleBackupSaved() {
    setHasSavedBackup(true);
    setStep('confirmation');
  }

  if (restoreAction.isRunning) {
    return <ProgressSheet title="Restoring your backup…" fraction={fraction} />;
  }
  switch (step) {
    case 'confirmation':
      return (
        <ConfirmRestoreSheet
          manifest={manifest}
          hasSavedBackup={hasSavedBackup}
          failureMessage={restoreAction.failure?.message}
          onRestore={restoreAction.run}
          onBackUp={() => setStep('backup')}
          onCancel={onCancel}
        />
      );
    case 'backup':
      return (
        <BackupFlow
          exitLabel="Back to restore"
          onExit={() => setStep('confirmation')}
          onSaved={handleBackupSaved}
        />
      );
    case 'completion':
      return (
        <CompletionSheet
          title="Backup restored"
          message="Everything in it is back on this phone."
          onDone={onDone}
        >
          <BackupCounts manifest={manifest} />
          {!isUnlocked && manifest.applianceCount > FREE_APPLIANCE_LIMIT && (
            <Notice
              tone="primary"
              message="Every appliance is kept. Adding more needs the one-time unlock."
              action={{
                label: 'Unlock or restore purchase',
                onPress: () => navigation.replace('Unlock'),
              }}
            />
          )}
        </CompletionSheet>
      );
  }
}
