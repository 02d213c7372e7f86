import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ShownContext } from '../navigation/use-is-shown';
import { AppText } from './app-text';
import { Note } from './note';

const IS_IOS = process.env.EXPO_OS === 'ios';
const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const said = () => announce.mock.calls.map(([text]) => text);
beforeEach(() => announce.mockClear());

const countdown = (stops, isShown = true) => (
  <ShownContext value={isShown}>
    <AppText aria-live="polite">
      In {stops} stops, <AppText weight="bold">Karaj</AppText>
    </AppText>
  </ShownContext>
);

it('has each change of a live text said once', () => {
  render(countdown(3));
  screen.rerender(countdown(3));
  screen.rerender(countdown(2));
  expect(said()).toEqual(IS_IOS ? ['In 2 stops, Karaj'] : []);
  expect(screen.root.props.accessibilityLiveRegion).toBe(
    IS_IOS ? undefined : 'polite',
  );
});

it('keeps a covered screen silent', () => {
  render(countdown(3, false));
  screen.rerender(countdown(2, false));
  expect(said()).toEqual([]);
});

it('says an error and a warning as they appear, but not a plain note', () => {
  render(
    <>
      <AppText role="alert">Choose a station</AppText>
      <Note icon="error" tone="warning" title="Closed" text="Until 10:00" />
      <Note icon="info" text="A holiday" />
    </>,
  );
  expect(said()).toEqual(['Choose a station', 'Closed\nUntil 10:00']);
});
