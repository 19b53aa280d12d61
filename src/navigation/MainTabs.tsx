import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { FoodScreen } from '../screens/food/FoodScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { MainTabBar } from './MainTabBar';
import type { MainTabRoutes } from './routes';
import { useNotificationTarget } from './useNotificationTarget';
import { usePendingInvite } from './usePendingInvite';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}

export function MainTabs() {
  useNotificationTarget();
  usePendingInvite();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Food" component={FoodScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
    </Tabs.Navigator>
  );
}
