import { AccessibilityInfo, type View } from 'react-native';

export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Android has its own, and iOS needs none. */
export function provideBackButton(): void {}
