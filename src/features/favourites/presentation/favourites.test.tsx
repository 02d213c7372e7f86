import { fireEvent, screen } from 'expo-router/testing-library';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { press, restartApp } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

import { storedFavourites } from '../testing/stored-favourites';
import { swipeRow } from '../testing/swipe';

const EMPTY = 'No favourites yet — tap ★ on a station';
const NOT_SAVED = /^The change was not saved/;
const WORK = ['tajrish', 'qolhak', 'Work'];
const HOME = ['qolhak', 'tajrish', 'Home'];

const openWith = (stars, trips) =>
  renderApp('/favourites', {
    storage: memoryStorage(storedFavourites(stars, trips)),
  });
const fillDisk = ({ storage }) =>
  ['setItem', 'removeItem'].map((method) =>
    jest.spyOn(storage, method).mockRejectedValueOnce(new Error('Full')),
  );
const type = (text) =>
  fireEvent.changeText(screen.getByLabelText('Trip name'), text);

it('keeps one star through a restart, until it is swiped away', async () => {
  const { services } = await renderApp('/station/tajrish');
  const star = screen.getByRole('button', { name: 'Add to favourites' });
  fireEvent.press(star);
  fireEvent.press(star);
  await passTime(0);

  await restartApp('/favourites', services);
  await swipeRow(-40);
  expect(screen.getAllByText('Tajrish')).toHaveLength(1);
  await swipeRow();
  expect(screen.getByText(EMPTY)).toBeVisible();
  expect(services.storage.items.size).toBe(0);
});

it('undoes every deletion since the screen was opened', async () => {
  const { services } = await openWith(['karaj'], [WORK, HOME]);
  const before = new Map(services.storage.items);
  for (const name of ['Work', 'Home']) {
    await press(`Edit: ${name}`);
    await press('Delete');
  }
  await press('Delete: Karaj');
  expect(screen.getByText('3 deleted from your favourites.')).toBeVisible();
  await press('Undo');
  expect(services.storage.items).toEqual(before);
  expect(screen.queryByText('Undo')).toBeNull();
});

it('gives a trip its times and one control', async () => {
  await openWith([], [['tajrish', 'baharestan', 'Work']]);
  expect(
    screen
      .getAllByRole('button', { name: /Work/ })
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  ).toEqual([
    'Work, Tajrish to Baharestan, Leave 08:00, now, arrive 08:49',
    'Edit: Work',
  ]);
});

it('draws only a screenful of 500 trips', async () => {
  const ids = frozenBundle.stations.map(({ id }) => id);
  const trips = ids
    .slice(0, 20)
    .flatMap((from) => ids.slice(20, 45).map((to) => [from, to, 'Trip']));
  await openWith([], trips);
  await passTime(120_000);
  expect(screen.getAllByLabelText('Edit: Trip').length).toBeLessThan(25);
});

it('words a default name in the language shown, also one from the first release', async () => {
  await openWith([], [['tajrish', 'qolhak', 'تجریش به قلهک']]);
  expect(screen.getByLabelText('Edit: Tajrish to Gholhak')).toBeVisible();
  expect(screen.queryByText(/تجریش/)).toBeNull();
});

it('asks before it replaces a trip, keeps its name, and saves the way back apart', async () => {
  const { services } = await openWith([], [WORK]);
  await press(/^Work, Tajrish to Gholhak, Leave/);
  expect(screen).toHavePathnameWithParams('/route?from=tajrish&to=qolhak');
  await press('Save trip');
  expect(screen.getByText(/already saved as “Work”/)).toBeVisible();
  await press('Cancel');
  expect(services.storage.items.get('saved-trips/tajrish/qolhak')).toContain(
    'Work',
  );
  await press('Save trip');
  await press('Replace');

  await restartApp('/route?from=qolhak&to=tajrish', services);
  await press('Save trip');
  await restartApp('/favourites', services);
  expect(screen.getByText('Tajrish to Gholhak')).toBeVisible();
  expect(screen.getByLabelText(/^Gholhak to Tajrish, Leave/)).toBeVisible();
  expect(screen.getByText('Work')).toBeVisible();
});

it('renames on a long press, and loses no typed text on the way', async () => {
  const { services } = await openWith([], [WORK]);
  fireEvent(screen.getByText('Work'), 'longPress');
  type(' ');
  await press('Save');
  expect(screen.getByText('Type a name.')).toBeVisible();
  type('a'.repeat(41));
  await press('Save');
  expect(screen.getByText('Use at most 40 characters.')).toBeVisible();

  type('$t(save) {{name}}');
  fireEvent(screen.getByText('Edit trip'), 'requestClose');
  await press('Keep editing');
  fillDisk(services);
  await press('Save');
  expect(screen.getByText(NOT_SAVED)).toBeVisible();
  await press('Save');
  expect(screen.getByLabelText('Edit: $t(save) {{name}}')).toBeVisible();
});

it('lets a record of a removed station only be deleted', async () => {
  await openWith(['gone'], [['tajrish', 'gone', 'Old']]);
  expect(screen.getAllByText('Station removed')).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /Old|removed/ })).toHaveLength(
    2,
  );
  await press('Delete: Station removed');
  await press('Delete: Old');
  expect(screen.getByText(EMPTY)).toBeVisible();
});

it('shows a failed write, with the row as it is stored, until a retry works', async () => {
  const { services } = await openWith(['tajrish']);
  fillDisk(services);
  await swipeRow();
  expect(screen.getByText(NOT_SAVED)).toBeVisible();
  expect(screen.getByText('Tajrish')).toBeVisible();

  await swipeRow();
  expect(screen.queryByText(NOT_SAVED)).toBeNull();
});

it('does not call the list empty when it could not be read', async () => {
  const storage = memoryStorage(storedFavourites(['tajrish']));
  const read = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error());
  await renderApp('/favourites', { storage });
  expect(screen.queryByText(EMPTY)).toBeNull();
  read.mockRestore();
  await press('Try again');
  expect(screen.getByText('Tajrish')).toBeVisible();
});
