import { useTheme } from '@rneui/themed';

export function useColors() {
  return useTheme().theme.colors;
}
