import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/app/screens/HomeScreen';
import { MatchesScreen } from '@/app/screens/MatchesScreen';
import { NewsScreen } from '@/app/screens/NewsScreen';
import { SquadScreen } from '@/app/screens/SquadScreen';
import { WallChartScreen } from '@/app/screens/WallChartScreen';

import { PillTabBar } from './PillTabBar';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="WallChart" component={WallChartScreen} />
      <Tabs.Screen name="Squad" component={SquadScreen} />
      <Tabs.Screen name="News" component={NewsScreen} />
    </Tabs.Navigator>
  );
}
