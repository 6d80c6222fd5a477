import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { useColors } from '../hooks/useColors';
import { ApplianceListScreen } from '../screens/appliances/list/ApplianceListScreen';
import { ReminderListScreen } from '../screens/reminders/ReminderListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TAB_BAR_HEIGHT } from '../styles/metrics';
import { FONTS } from '../styles/textStyles';
import type { HomeTabParams } from './routes';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tabs = createBottomTabNavigator<HomeTabParams>();

function createTabOptions(
  label: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function HomeTabs() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useNotificationNavigation();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Appliances"
        component={ApplianceListScreen}
        options={createTabOptions('Appliances', 'home-outline', 'home')}
      />
      <Tabs.Screen
        name="Reminders"
        component={ReminderListScreen}
        options={createTabOptions('Reminders', 'notifications-outline', 'notifications')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings-outline', 'settings')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.emphasis, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
});
