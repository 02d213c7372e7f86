export function notePress(_control: unknown): void {}

export function moveFocusTo(element: HTMLElement): void {
  if (element.tabIndex < 0) {
    // Not a control, so it is only a place to read or tab on from.
    element.tabIndex = -1;
    element.style.outline = 'none';
  }
  // A sheet starts below the screen, and must not drag the page after it.
  element.focus({ preventScroll: true });
}

/** Gives a function that returns the focus to where it is now, if it gets lost. */
export function rememberFocus(): () => void {
  const element = document.activeElement as HTMLElement;
  // To just before a text box, which would reopen its keyboard and its list.
  const place = element.matches('input') ? element.parentElement : element;
  return () => {
    if (place && document.activeElement === document.body) moveFocusTo(place);
  };
}
