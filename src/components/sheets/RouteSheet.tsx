import { useNavigation } from '@react-navigation/native';
import { SheetFrame, type SheetContentProps } from './SheetFrame';

/**
 * The root of a route that is a bottom sheet. A sheet that leads to another screen is a route,
 * because the navigator sequences the transitions that iOS would otherwise reject.
 */
export function RouteSheet(props: SheetContentProps) {
  const navigation = useNavigation();
  return <SheetFrame {...props} onClose={navigation.goBack} />;
}
