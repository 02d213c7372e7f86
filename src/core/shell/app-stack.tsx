import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function AppStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
