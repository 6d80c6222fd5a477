import { useEffect } from 'react';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useAppStore } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import type { RootScreenProps } from '../../navigation/routes';
import { PurchaseActions } from './PurchaseActions';
import { UnlockBenefits } from './UnlockBenefits';

export function UnlockSheet({ navigation, route }: RootScreenProps<'Unlock'>) {
  const editorParams = route.params?.editorParams;
  const isUnlocked = useAppStore(state => state.isUnlocked);

  useEffect(() => {
    if (isUnlocked && editorParams) {
      showConfirmationToast('Unlocked. Add as many appliances as you like.');
      navigation.replace('ApplianceEditor', editorParams);
    }
  }, [isUnlocked, editorParams, navigation]);

  return (
    <RouteSheet>
      <UnlockBenefits isUnlocked={isUnlocked} />
      <PurchaseActions isUnlocked={isUnlocked} onDone={navigation.goBack} />
    </RouteSheet>
  );
}
