import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAppStore } from '../hooks/useAppStore';
import { HomeScreen } from '../screens/home/HomeScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatementScreen } from '../screens/statement/StatementScreen';
import { selectRequestBadgeCount } from '../store/selectors/rewardRequests';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const requestCount = useAppStore(selectRequestBadgeCount);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Rewards"
        component={RewardsScreen}
        options={{ tabBarBadge: requestCount }}
      />
      <Tab.Screen name="Statement" component={StatementScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
