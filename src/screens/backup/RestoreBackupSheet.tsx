import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/appContext';
import type { RootScreenProps } from '../../navigation/routes';
import type { PendingRestore } from '../../services/backup/restoreService';
import { ChooseBackupSheet } from './ChooseBackupSheet';
import { RestoreFlow } from './RestoreFlow';

export function RestoreBackupSheet({ navigation }: RootScreenProps<'RestoreBackup'>) {
  const { restoreService } = useServices();
  const [restore, setRestore] = useState<PendingRestore | null>(null);

  useEffect(
    () => () => {
      if (restore !== null) {
        restoreService.discardRestore(restore);
      }
    },
    [restoreService, restore],
  );

  return restore === null ? (
    <ChooseBackupSheet onChosen={setRestore} onCancel={navigation.goBack} />
  ) : (
    <RestoreFlow
      restore={restore}
      onCancel={navigation.goBack}
      onDone={() => navigation.popTo('Home', { screen: 'Appliances' })}
    />
  );
}
