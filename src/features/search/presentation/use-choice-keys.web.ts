import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

const STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** The box that the list hangs from is the last one before it on the page. */
function boxOf(list: HTMLElement): HTMLInputElement | undefined {
  return [...document.querySelectorAll('input')]
    .filter(
      (box) =>
        box.offsetParent &&
        list.compareDocumentPosition(box) & Node.DOCUMENT_POSITION_PRECEDING,
    )
    .pop();
}

const choicesIn = (list: HTMLElement): HTMLElement[] => [
  ...list.querySelectorAll<HTMLElement>('[role=button]'),
];

/** Arrow keys move the focus round a box and its choices, and typing returns to the box. */
export function useChoiceKeys(ref: RefObject<View | null>): void {
  useEffect(() => {
    const list = ref.current as unknown as HTMLElement;
    let typedIn: HTMLElement | undefined;

    function onKey(event: KeyboardEvent): void {
      const focused = event.target as HTMLElement;
      if (!list.offsetParent || event.isComposing) return;
      if (focused instanceof HTMLInputElement) typedIn = focused;
      else if (!list.contains(focused)) return;
      const box = typedIn ?? boxOf(list);
      const step = STEPS[event.key];
      if (step) {
        const stops = [...(box ? [box] : []), ...choicesIn(list)];
        const next = stops.indexOf(focused) + step + stops.length;
        stops[next % stops.length].focus();
        event.preventDefault();
        event.stopPropagation();
      } else if (/^(?:\S|Backspace|Escape)$/.test(event.key)) box?.focus();
    }

    // A pressed choice may give way to others, and would take the focus with it.
    let lastFocused: Node | null = null;
    const onFocus = ({ target }: Event): void => {
      lastFocused = target as Node;
    };
    const watcher = new MutationObserver(() => {
      if (lastFocused?.isConnected !== false) return;
      lastFocused = null;
      if (document.activeElement === document.body) choicesIn(list)[0]?.focus();
    });
    watcher.observe(list, { childList: true });
    list.addEventListener('focusin', onFocus);
    // A text box stops its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => {
      watcher.disconnect();
      list.removeEventListener('focusin', onFocus);
      document.removeEventListener('keydown', onKey, true);
    };
  }, [ref]);
}
