import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ScrollingScreen } from './screen';

const IS_ANDROID = process.env.EXPO_OS === 'android';

it('leaves room to scroll above the keyboard, once', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 24, bottom: 16, left: 0, right: 0 }}>
      <ScrollingScreen>
        <Text>Plan</Text>
      </ScrollingScreen>
    </SafeAreaInsetsContext>,
  );
  const padding = () =>
    StyleSheet.flatten(screen.root.props.style).paddingBottom ?? 0;
  const emit = (name, screenY) =>
    act(async () =>
      DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }),
    );

  // Edge to edge, the screen keeps its height, down to the tab bar at 720.
  const layout = { x: 0, y: 0, width: 360, height: 720 };
  await act(async () =>
    fireEvent(screen.root, 'layout', { persist() {}, nativeEvent: { layout } }),
  );
  await emit(IS_ANDROID ? 'keyboardDidShow' : 'keyboardWillShow', 500);
  // iOS insets the scroll view itself.
  expect(padding()).toBe(IS_ANDROID ? 220 : 0);
  expect(screen.UNSAFE_getByType(ScrollView).props).toMatchObject({
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
  });

  await emit(IS_ANDROID ? 'keyboardDidHide' : 'keyboardWillHide', 800);
  expect(padding()).toBe(0);
});
