import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { sceneLayout } from './scene-layout';
import { TabBar } from './tab-bar';

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={sceneLayout}
      tabBar={({ state, navigation }) => (
        <TabBar
          openRoute={state.routes[state.index].name}
          onOpen={navigation.navigate}
        />
      )}
    />
  );
}
