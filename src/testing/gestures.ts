import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { fireEvent, screen } from 'expo-router/testing-library';

import { passTime } from './render-app';

// A collapsible opens only once its contents have been measured.
nativeMethods.measure.mockImplementation((report) => report(0, 0, 300, 200));

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await passTime(0);
}

export async function typeInto(label, text) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await passTime(0);
}
