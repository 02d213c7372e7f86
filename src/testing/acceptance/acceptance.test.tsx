import { fireEvent, screen, within } from 'expo-router/testing-library';

import { swipeRow } from '@/features/favourites/testing/swipe';
import { fakeFeed } from '@/features/updates/testing/fake-feed';

import { press, typeInto } from '../actions';
import { clockAt, fakeConnectivity, fixedLocation } from '../fake-services';
import { passTime, renderApp } from '../render-app';
import { CHECKS } from './checks';

function phoneRider() {
  let running;

  async function open(url, services) {
    running = { url, ...(await renderApp(url, services)) };
    const map = screen.queryByTestId('map-screen');
    const layout = { width: 390, height: 780 };
    if (map) fireEvent(map, 'layout', { nativeEvent: { layout } });
    await passTime(5000);
  }

  return {
    expect,
    launch: ({ url = '/', now, position, feed, isOffline } = {}) =>
      open(url, {
        connectivity: fakeConnectivity(!isOffline),
        ...(now && { clock: clockAt(now) }),
        ...(position && { location: fixedLocation(position) }),
        ...(feed && { feed: fakeFeed(feed) }),
      }),
    async restart({ url = running.url, feed }) {
      running.app.unmount();
      if (feed) running.services.feed.release = feed;
      await open(url, running.services);
    },
    async press(name, role) {
      await press(name, role);
      await passTime(500);
    },
    type: typeInto,
    swipeAway(name) {
      expect(screen.getByRole('button', { name })).toBeVisible();
      return swipeRow();
    },
    sees: (text) => expect(screen.getAllByText(text)[0]).toBeVisible(),
    seesDrawn: (text) =>
      expect(
        screen.getByText(text, { includeHiddenElements: true }),
      ).toBeOnTheScreen(),
    doesNotSee: (text) => expect(screen.queryByText(text)).toBeNull(),
    seesLabelled(label, holding) {
      const element = screen.getByLabelText(label);
      expect(element).toBeVisible();
      if (!holding) return;
      within(element).getByText(holding, { includeHiddenElements: true });
    },
    seesInField: (label, text) =>
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text),
    seesChosen: (name) =>
      expect(screen.getByRole('radio', { name })).toBeChecked(),
    readButtons: (name) =>
      screen
        .getAllByRole('button', { name })
        .map(({ props }) => props.accessibilityLabel),
  };
}

it.each(Object.entries(CHECKS))('%s', (_title, check) => check(phoneRider()));
