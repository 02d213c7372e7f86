import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { TabBar, TABS } from './tab-bar';
import { TabScene } from './tab-scene';
import { useWarmUp } from './use-warm-up';

const DRAW_OTHERS_AFTER_MS = 600;

export function TabLayout(): ReactNode {
  const [isLazy, setIsLazy] = useState(true);
  useWarmUp(!isLazy);
  // The other tabs are drawn in the background, in slices that yield to a tap.
  useEffect(() => {
    const drawOthers = (): void => startTransition(() => setIsLazy(false));
    const timer = setTimeout(drawOthers, DRAW_OTHERS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, lazy: isLazy }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
