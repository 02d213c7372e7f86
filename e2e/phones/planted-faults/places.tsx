'use no memo';

import { useLocalSearchParams } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// Faults that the host must catch. A link's `fault` picks one.

function notAWorklet() {
  return Date.now();
}

const Control = ({ style, onPress }) => (
  <Pressable
    role="button"
    aria-label="Planted"
    onPress={onPress}
    style={[{ width: 100, height: 48 }, style]}
  />
);

function fail() {
  throw new Error('Planted');
}

const FAULTS = {
  none: () => <Control />,
  exception: () => <Control onPress={fail} />,
  rejection: () => <Control onPress={async () => fail()} />,
  warning: () => <Control onPress={() => console.warn('Planted')} />,
  builtIn: () => <Control onPress={() => [2, 1].toSorted()} />,
  worklet: () => (
    <GestureDetector gesture={Gesture.Tap().onEnd(() => void notAWorklet())}>
      <View accessible role="button" aria-label="Planted" style={{ flex: 1 }} />
    </GestureDetector>
  ),
  noSize: () => <Control style={{ height: 0 }} />,
  offScreen: () => <Control style={{ marginStart: 300 }} />,
  clipped: () => (
    <View style={{ height: 30, overflow: 'hidden' }}>
      <Control />
    </View>
  ),
  covered: () => (
    <>
      <Control />
      <Text style={{ position: 'absolute', width: 100, height: 48 }}>Lid</Text>
    </>
  ),
  brokenWord: () => <Text style={{ width: 30 }}>Planted</Text>,
};

export default function PlantedFault() {
  return FAULTS[useLocalSearchParams().fault]();
}
