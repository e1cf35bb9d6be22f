import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { UnseenCountContext } from '../context/unseenCount.js';
import { TABS, useUnseenCount } from './features.js';
import { TabBar } from './tabBar.js';
import { TabScene } from './tabScene.js';

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <UnseenCountContext value={useUnseenCount()}>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </UnseenCountContext>
  );
}
