import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { useColours, useScheme } from '../theme';

/**
 * Turns what the system draws around the app: its bars, pickers and window.
 * The splash stays until this is drawn, so that no blank frame shows between.
 */
export function SystemChrome({ isChosen }: { isChosen: boolean }): ReactNode {
  const scheme = useScheme();
  const { paper } = useColours();
  const override = isChosen ? scheme : 'unspecified';
  useEffect(() => Appearance.setColorScheme(override), [override]);
  useEffect(() => void setBackgroundColorAsync(paper), [paper]);
  useEffect(() => hideSplash(), []);
  const marks = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={marks} />
      <NavigationBar style={marks} />
    </>
  );
}
