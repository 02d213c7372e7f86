import { Navigator, TabRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Scenes } from './scenes';
import { TabBar } from './tab-bar';

function NavigatorTabBar(): ReactNode {
  const { state, navigation } = Navigator.useContext();
  return (
    <TabBar
      openRoute={state.routes[state.index].name}
      onOpen={navigation.navigate}
    />
  );
}

export function TabLayout(): ReactNode {
  return (
    <Navigator router={TabRouter}>
      <Scenes />
      <NavigatorTabBar />
    </Navigator>
  );
}
