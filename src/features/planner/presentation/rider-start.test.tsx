import { act, screen } from 'expo-router/testing-library';
import { ok, ResultAsync } from 'neverthrow';
import { AppState } from 'react-native';

import { press, typeInto } from '@/testing/actions';
import { clockAt, fixedLocation } from '@/testing/fake-services';
import { passTime, renderApp } from '@/testing/render-app';

const UNAVAILABLE = 'Location unavailable — choose a start station';
const NEAR_HASANABAD = { lat: 35.693, lng: 51.412 };
const ITS_WALK = '750 m away, about 15 min walk';
const AT_TAJRISH = { lat: 35.8055, lng: 51.4335 };

const from = () => screen.getByLabelText('From');
const unasked = (position) => fixedLocation(position, { isAllowed: false });

function slow(location, ms) {
  location.watch.mockImplementation((report) => {
    const fix = ok({ ...location.position, accuracyMetres: 20 });
    const timer = setTimeout(report, ms, fix);
    return () => clearTimeout(timer);
  });
  return location;
}

async function choose(label, name) {
  await typeInto(label, name);
  await press(new RegExp(`^${name}, Line`));
}

describe('Nearest station', () => {
  it.each([
    [NEAR_HASANABAD, 'Hasanabad', ITS_WALK],
    [AT_TAJRISH, 'Tajrish', 'You are at this station'],
    [{ lat: 35.9, lng: 51.43 }, 'Tajrish', /far from the metro.*10.6 km/],
    [
      { ...NEAR_HASANABAD, accuracyMetres: 3000 },
      'Hasanabad',
      'Approximate, to within 3 km',
    ],
  ])('at %j gives %s: %s', async (position, station, words) => {
    await renderApp('/plan', { location: unasked(position) });
    await press('Nearest station');
    await passTime(10_000);
    expect(from()).toHaveDisplayValue(station);
    expect(screen.getByText(words)).toBeVisible();
  });

  it('gives up 10 s after permission, and ignores a later fix', async () => {
    const location = slow(unasked(AT_TAJRISH), 11_000);
    location.askPermission = () =>
      ResultAsync.fromSafePromise(
        new Promise((resolve) => setTimeout(resolve, 30_000)),
      );
    await renderApp('/plan', { location });
    await press('Nearest station');
    await passTime(39_000);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
    await passTime(5000);
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    expect(from()).toHaveDisplayValue('');
  });

  it('forgets a failure for good once a station is picked', async () => {
    await renderApp('/plan');
    await press('Nearest station');
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    await choose('From', 'Tajrish');
    await typeInto('From', '');
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  it('leaves alone a station that the rider chose meanwhile', async () => {
    await renderApp('/plan', { location: slow(unasked(AT_TAJRISH), 5000) });
    await press('Nearest station');
    await choose('From', 'Baharestan');
    await passTime(6000);
    expect(from()).toHaveDisplayValue('Baharestan');
  });

  it('at 21:28, 750 m away, leaves the last train to Karaj out of reach', async () => {
    const { services } = await renderApp('/plan', {
      location: unasked(NEAR_HASANABAD),
      clock: clockAt('2027-01-12T21:28:00+03:30'),
    });
    await press('Nearest station');
    await choose('To', 'Karaj');
    await press('Plan');
    expect(screen.getByText('No more trains today')).toBeVisible();
    await press('Save trip');
    expect(screen).toHaveSearchParams({
      from: 'hasan-abad',
      here: 'from',
      to: 'karaj',
    });
    const stored = [...services.storage.items].filter(([key]) =>
      /trips/.test(key),
    );
    expect(stored).toHaveLength(2);
    expect(stored.join()).not.toMatch(/35\.69|51\.41/);
  });
});

describe('an empty From', () => {
  it('never asks for permission, or reads without it', async () => {
    const location = unasked(AT_TAJRISH);
    await renderApp('/plan', { location });
    await passTime(120_000);
    expect(from()).toHaveDisplayValue('');
    expect(location.askPermission).not.toHaveBeenCalled();
    expect(location.watch).not.toHaveBeenCalled();
  });

  it('fills itself at each opening once it is given, but not when cleared', async () => {
    await renderApp('/plan', { location: fixedLocation(AT_TAJRISH) });
    expect(from()).toHaveDisplayValue('Tajrish');
    await typeInto('From', '');
    await choose('To', 'Karaj');
    await passTime(120_000);
    expect(from()).toHaveDisplayValue('');
    await press('Settings', 'tab');
    await press('Plan', 'tab');
    expect(from()).toHaveDisplayValue('Tajrish');
  });

  it('is left to a rider who has opened it', async () => {
    await renderApp('/plan', {
      location: slow(fixedLocation(AT_TAJRISH), 3000),
    });
    await typeInto('From', '');
    await passTime(4000);
    expect(from()).toHaveDisplayValue('');
  });

  it('takes a fix that comes after Plan was pressed', async () => {
    await renderApp('/plan?to=karaj', {
      location: slow(fixedLocation(AT_TAJRISH), 3000),
    });
    await press('Plan');
    expect(screen.getByText('Choose a start station')).toBeVisible();
    await passTime(4000);
    expect(from()).toHaveDisplayValue('Tajrish');
    expect(screen.queryByText('Choose a start station')).toBeNull();
  });

  it('stays empty, without an error, where there is no signal', async () => {
    await renderApp('/plan', { location: fixedLocation(null) });
    await passTime(20_000);
    expect(from()).toHaveDisplayValue('');
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });
});

describe('the rider’s position', () => {
  it('is followed each minute, only while a screen that is shown wants it', async () => {
    const location = fixedLocation(AT_TAJRISH);
    await renderApp('/plan', { location });
    location.position = NEAR_HASANABAD;
    await passTime(60_000);
    expect(from()).toHaveDisplayValue('Hasanabad');
    await press('Settings', 'tab');
    await passTime(600_000);
    expect(location.watch).toHaveBeenCalledTimes(2);
  });

  it('gives no walk once it is stale', async () => {
    const location = fixedLocation(NEAR_HASANABAD);
    await renderApp('/plan', { location });
    location.position = null;
    await passTime(90_000);
    expect(screen.getByText(ITS_WALK)).toBeVisible();
    await passTime(30_000);
    expect(
      screen.getByText('Nearest to where you were last found'),
    ).toBeVisible();
  });

  it('is dropped and read again on return to the app', async () => {
    AppState.addEventListener.mockClear();
    const location = fixedLocation(NEAR_HASANABAD);
    await renderApp('/plan', { location });
    slow(location, 3000).position = AT_TAJRISH;
    jest.setSystemTime(Date.now() + 600_000);
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );
    expect(screen.queryByText(ITS_WALK)).toBeNull();
    await passTime(3100);
    expect(from()).toHaveDisplayValue('Tajrish');
  });

  it('is read for a result that is opened afresh', async () => {
    await renderApp('/route?from=hasan-abad&here=from&to=karaj', {
      location: fixedLocation(NEAR_HASANABAD),
      clock: clockAt('2027-01-12T21:28:00+03:30'),
    });
    await passTime(50);
    expect(screen.getByText('No more trains today')).toBeVisible();
  });
});
