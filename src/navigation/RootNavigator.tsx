import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { ApplianceDetailScreen } from '../screens/appliances/detail/ApplianceDetailScreen';
import { ApplianceMenuSheet } from '../screens/appliances/detail/ApplianceMenuSheet';
import { ApplianceEditorScreen } from '../screens/appliances/editor/ApplianceEditorScreen';
import { AttachmentViewerScreen } from '../screens/attachments/AttachmentViewerScreen';
import { CreateBackupSheet } from '../screens/backup/CreateBackupSheet';
import { RestoreBackupSheet } from '../screens/backup/RestoreBackupSheet';
import { ExportPdfSheet } from '../screens/export/ExportPdfSheet';
import { InventoryPdfSheet } from '../screens/export/InventoryPdfSheet';
import { ShareSummaryScreen } from '../screens/export/ShareSummaryScreen';
import { ImportCsvScreen } from '../screens/import/ImportCsvScreen';
import { PartEditorSheet } from '../screens/parts/PartEditorSheet';
import { ApplianceRemindersScreen } from '../screens/reminders/ApplianceRemindersScreen';
import { ReminderEditorScreen } from '../screens/reminders/ReminderEditorScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { FontLicencesScreen } from '../screens/settings/FontLicencesScreen';
import { EventEditorScreen } from '../screens/timeline/EventEditorScreen';
import { UnlockSheet } from '../screens/unlock/UnlockSheet';
import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

function useNavigationTheme(): Theme {
  const { colors, mode } = useTheme().theme;

  return useMemo(
    () => ({
      dark: mode === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, mode],
  );
}

export function RootNavigator() {
  const navigationTheme = useNavigationTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="ApplianceDetail" component={ApplianceDetailScreen} />
        <Stack.Screen name="ApplianceReminders" component={ApplianceRemindersScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="FontLicences" component={FontLicencesScreen} />
        <Stack.Screen
          name="AttachmentViewer"
          component={AttachmentViewerScreen}
          options={{ presentation: 'fullScreenModal' }}
        />

        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="ApplianceEditor" component={ApplianceEditorScreen} />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
          <Stack.Screen name="ShareSummary" component={ShareSummaryScreen} />
          <Stack.Screen name="ImportCsv" component={ImportCsvScreen} />
        </Stack.Group>

        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="ApplianceMenu" component={ApplianceMenuSheet} />
          <Stack.Screen name="PartEditor" component={PartEditorSheet} />
          <Stack.Screen name="ExportPdf" component={ExportPdfSheet} />
          <Stack.Screen name="InventoryPdf" component={InventoryPdfSheet} />
          <Stack.Screen name="CreateBackup" component={CreateBackupSheet} />
          <Stack.Screen name="RestoreBackup" component={RestoreBackupSheet} />
          <Stack.Screen name="Unlock" component={UnlockSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
