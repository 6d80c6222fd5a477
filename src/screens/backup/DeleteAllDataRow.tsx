import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useColors } from '../../hooks/useColors';
import { useDeleteAction } from '../../hooks/useDeleteAction';

export function DeleteAllDataRow() {
  const { cleanupService } = useServices();
  const colors = useColors();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteAction = useDeleteAction({
    title: 'Delete all data?',
    message:
      'Every appliance will be deleted from this phone, with its parts, history, files and reminders. Only a backup you saved can bring them back. Your settings and your unlock are kept.',
    async onDelete() {
      setIsDeleting(true);
      await cleanupService.deleteAllData().finally(() => setIsDeleting(false));
      showConfirmationToast('All data deleted');
    },
  });

  return (
    <ListRow
      title="Delete all data"
      titleColor="error"
      icon="trash-outline"
      tone="error"
      trailing={isDeleting ? <ActivityIndicator color={colors.error} aria-hidden /> : null}
      onPress={deleteAction.run}
    />
  );
}
