import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** For the view around a text box and its suggestions, which Up and Down then walk. */
export const arrowKeyProps = {
  onKeyDownCapture(event: KeyboardEvent<HTMLElement>): void {
    const step = STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    const stops = [
      ...event.currentTarget.querySelectorAll<HTMLElement>(
        'input, [data-testid=suggestions] [tabindex="0"]',
      ),
    ];
    const from = stops.indexOf(event.target as HTMLElement);
    stops[(from + step + stops.length) % stops.length].focus();
  },
};
