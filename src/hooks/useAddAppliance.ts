import { useNavigation } from '@react-navigation/native';
import type { NewApplianceParams, RootNavigation } from '../navigation/routes';
import { useServices } from './appContext';
import { useAction } from './useAction';

/** Opens the editor for a new appliance, or the Unlock sheet when the free limit blocks it. */
export function useAddAppliance(navigationMethod: 'navigate' | 'replace' = 'navigate') {
  const navigation = useNavigation<RootNavigation>();
  const { applianceService } = useServices();

  const addAction = useAction(
    async (editorParams: NewApplianceParams) => {
      const openRoute = navigationMethod === 'replace' ? navigation.replace : navigation.navigate;
      if (await applianceService.canAddAppliance()) {
        openRoute('ApplianceEditor', editorParams);
      } else {
        openRoute('Unlock', { editorParams });
      }
    },
    { failureMessage: 'Couldn’t start a new appliance. Try again.' },
  );

  return addAction.run;
}
