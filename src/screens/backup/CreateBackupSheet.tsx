import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { BackupFlow } from './BackupFlow';
import { CompletionSheet } from './CompletionSheet';

export function CreateBackupSheet({ navigation }: RootScreenProps<'CreateBackup'>) {
  const [isSaved, setIsSaved] = useState(false);

  return isSaved ? (
    <CompletionSheet
      title="Backup saved"
      message="To bring it back on this phone or a new one, choose Restore in Settings."
      onDone={navigation.goBack}
    />
  ) : (
    <BackupFlow exitLabel="Not now" onExit={navigation.goBack} onSaved={() => setIsSaved(true)} />
  );
}
