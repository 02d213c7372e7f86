import { BackHandler } from 'react-native';

/**
 * react-native-modal always listens for Android's back button, which
 * react-native-web answers with a console error. Escape stands in for it.
 */
export function provideBackButton(): void {
  BackHandler.addEventListener = (_name, onBack) => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') (onBack as () => void)();
    };
    document.addEventListener('keydown', onKey);
    return { remove: () => document.removeEventListener('keydown', onKey) };
  };
}

export function moveFocusTo(element: HTMLElement): void {
  // The sheet starts below the screen, and must not drag the page after it.
  element.focus({ preventScroll: true });
}
