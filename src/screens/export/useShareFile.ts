import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import type { SharedFile } from '../../platform/shareSheet';

/** Creates a file and opens the share sheet, unless the user left the screen in the meantime. */
export function useShareFile(
  createFile: () => Promise<SharedFile>,
  options: Parameters<typeof useAction>[1],
) {
  const navigation = useNavigation();
  const { exportService } = useServices();

  return useAction(async () => {
    const file = await createFile();
    if (navigation.isFocused()) {
      await exportService.shareFile(file);
    }
  }, options);
}
