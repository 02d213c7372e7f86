import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { HeldLanguage } from './held-language';
import { TabBar } from './tab-bar';

function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <HeldLanguage isShown={useIsFocused()}>{children}</HeldLanguage>;
}

export function TabLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <TabBar
          openRoute={state.routes[state.index].name}
          onOpen={navigation.navigate}
        />
      )}
    />
  );
}
