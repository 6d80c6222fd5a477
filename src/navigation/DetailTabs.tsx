import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../components/SegmentedControl';
import { InfoTab } from '../screens/appliances/detail/InfoTab';
import { FilesTab } from '../screens/attachments/FilesTab';
import { PartsTab } from '../screens/parts/PartsTab';
import { TimelineTab } from '../screens/timeline/TimelineTab';
import { layoutStyles } from '../styles/layoutStyles';
import { GAP } from '../styles/metrics';
import type { DetailTabParams } from './routes';

const Tabs = createBottomTabNavigator<DetailTabParams>();

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <View style={[layoutStyles.contentColumn, styles.tabBar]}>
      <SegmentedControl
        label="Sections"
        optionRole="tab"
        options={state.routeNames.map(name => ({ value: name, label: name }))}
        value={state.routeNames[state.index] ?? 'Info'}
        onChange={name => navigation.navigate(name)}
      />
    </View>
  );
}

export function DetailTabs() {
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tabs.Screen name="Info" component={InfoTab} />
      <Tabs.Screen name="Parts" component={PartsTab} />
      <Tabs.Screen name="Timeline" component={TimelineTab} />
      <Tabs.Screen name="Files" component={FilesTab} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingBottom: GAP },
});
