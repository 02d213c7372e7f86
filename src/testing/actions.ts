import { fireEvent, screen } from 'expo-router/testing-library';

import { passTime, renderApp } from './render-app';

/** Presses a control, and waits for storage and the screens to follow. */
export async function press(name, role = 'button') {
  // iOS has no role for a tab.
  const roles = role === 'tab' ? /^(tab|button)$/ : role;
  fireEvent.press(screen.getAllByRole(roles, { name })[0]);
  await passTime(50);
}

export async function typeInto(label, text) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await passTime(50);
}

/** Kills the app, and opens it again on the same device. */
export async function restartApp(url, services) {
  screen.unmount();
  const restarted = await renderApp(url, services);
  await passTime(50);
  return restarted;
}
