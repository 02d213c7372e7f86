import { AccessibilityInfo, type HostInstance } from 'react-native';

/** A phone does not say where its screen reader is, but it presses what it is on. */
let lastPressed: HostInstance | undefined;

export function notePress(control: HostInstance | undefined): void {
  lastPressed = control;
}

export function moveFocusTo(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Gives a function that returns the focus to where it is now. */
export function rememberFocus(): () => void {
  const control = lastPressed;
  return () => {
    if (control?.isConnected) moveFocusTo(control);
  };
}
