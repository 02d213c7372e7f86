import type { KeyboardEvent } from 'react';

const clickOnSpace = {
  onKeyDownCapture(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** react-native-web gives the space bar to buttons only; ARIA expects more. */
export function spaceKeyProps(role: string): object {
  return role === 'button' || role === 'link' ? {} : clickOnSpace;
}
