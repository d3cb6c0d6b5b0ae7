import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SCREENS } from './screens';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TABS).map((name) => (
        <Tab.Screen key={name} name={name} {...SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
