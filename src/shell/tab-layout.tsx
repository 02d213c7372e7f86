import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from './tab-bar';
import { TabScene } from './tab-scene';
import { useWarmUp } from './use-warm-up';

export function TabLayout(): ReactNode {
  useWarmUp();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
