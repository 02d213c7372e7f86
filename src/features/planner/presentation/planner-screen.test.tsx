import { fireEvent, screen } from 'expo-router/testing-library';
import { okAsync, ResultAsync } from 'neverthrow';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { stationOf } from '@/features/network/domain/lookup';
import { clockAt, fixedLocation } from '@/testing/fake-services';
import { press, restartApp, typeInto } from '@/testing/actions';
import firstRelease from '@/testing/fixtures/first-release-records.json';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

const UNAVAILABLE = 'Location unavailable — choose a start station';
const NEAR_TAJRISH = { lat: 35.806, lng: 51.4335 };

const field = (label) => screen.getByLabelText(label);
const after = (ms, value?) =>
  ResultAsync.fromSafePromise(
    new Promise((resolve) => setTimeout(resolve, ms, value)),
  );

async function choose(label, name) {
  await typeInto(label, name);
  await press(new RegExp(`^${name}, Line`));
}

describe('the fields', () => {
  it('swap', async () => {
    await renderApp('/plan');
    await choose('From', 'Tajrish');
    await choose('To', 'Baharestan');
    await press('Swap');
    expect(field('From')).toHaveDisplayValue('Baharestan');
    expect(field('To')).toHaveDisplayValue('Tajrish');
  });

  it('do not plan from a station to itself', async () => {
    const { app } = await renderApp('/plan');
    await choose('From', 'Tajrish');
    await choose('To', 'Tajrish');
    await press('Plan');
    expect(
      screen.getByText('Start and destination are the same'),
    ).toBeVisible();
    expect(app.getPathname()).toBe('/plan');
  });

  it('settle typed text, and show the choices when several fit', async () => {
    const { app } = await renderApp('/plan');
    await typeInto('From', 'Imam Khomeini');
    await typeInto('To', 'airport');
    await press('Plan');
    expect(field('From')).toHaveDisplayValue('Imam Khomeini');
    expect(field('To')).toHaveDisplayValue('airport');
    expect(screen.getByText('Which do you mean?')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /Mehrabad/ })).toHaveLength(3);
    expect(app.getPathname()).toBe('/plan');
  });

  it('never take a result that is only similar', async () => {
    const { app } = await renderApp('/plan');
    await typeInto('From', 'Tajrish');
    await typeInto('To', 'Jamshidieh zoo');
    await press('Plan');
    expect(screen.getByText('No exact match. Similar results:')).toBeVisible();
    expect(app.getPathname()).toBe('/plan');
  });

  it('plan on the Search key, and keep the place', async () => {
    const { app } = await renderApp('/plan');
    await typeInto('From', 'Tajrish');
    await typeInto('To', 'بیمارستان ابن سینا');
    fireEvent(field('To'), 'submitEditing');
    await passTime(50);
    const { id } = frozenBundle.places.find(
      ({ nameEn }) => nameEn === 'Ebn-e Sina Hospital',
    );
    expect(app.getSearchParams()).toEqual({
      from: 'tajrish',
      to: 'sadeghiyeh',
      toPlace: id,
    });
  });

  it('resolve a place to its nearest station, and say so', async () => {
    await renderApp('/plan');
    await typeInto('To', 'Ebn Sina hosp');
    await press(/^Ebn-e Sina Hospital, Medical, 590 m from Sadeghiyeh/);
    expect(field('To')).toHaveDisplayValue('Sadeghiyeh');
    expect(
      screen.getByText('Nearest to Ebn-e Sina Hospital, 590 m'),
    ).toBeVisible();
  });

  it('offer recent trips and their ends after a restart', async () => {
    const { services } = await renderApp('/plan');
    await choose('From', 'Tajrish');
    await typeInto('To', 'Pars Hospital');
    await press('Plan');

    const { app } = await restartApp('/plan', services);
    fireEvent(field('From'), 'focus');
    await press(/^Pars Hospital, Medical/);
    expect(screen.getByText(/^Nearest to Pars Hospital/)).toBeVisible();
    await press(/^Tajrish to Pars Hospital, /);
    expect(app.getSearchParams()).toMatchObject({
      from: 'tajrish',
      to: 'bustan-e-laleh',
    });
  });

  it('offer the stations that the first release remembered', async () => {
    const [key] = Object.keys(firstRelease).filter((name) =>
      name.includes('recent-stations'),
    );
    const [id] = JSON.parse(firstRelease[key]).record.stationIds;
    const { nameEn } = stationOf(frozenBundle, id);
    await renderApp('/plan', {
      storage: memoryStorage({ [key]: firstRelease[key] }),
    });
    fireEvent(field('To'), 'focus');
    await passTime(50);
    await press(new RegExp(`^${nameEn}, Line`));
    expect(field('To')).toHaveDisplayValue(nameEn);
  });
});

describe('the time', () => {
  async function planBy(typedTime) {
    const { app } = await renderApp('/plan');
    await choose('From', 'Tajrish');
    await choose('To', 'Baharestan');
    await press('Arrive by', 'radio');
    await press('Thursday', 'radio');
    await typeInto('Time', typedTime);
    await press('Plan');
    return app;
  }

  it('may be typed in Persian digits', async () => {
    const app = await planBy('۹۳۰');
    expect(app.getSearchParams()).toMatchObject({
      by: '09:30',
      date: '2027-01-14',
    });
  });

  it('is refused when it is no time of day', async () => {
    const app = await planBy('25:00');
    expect(screen.getByText('Type a time such as 08:30')).toBeVisible();
    expect(app.getPathname()).toBe('/plan');
  });

  it('defaults to the holiday timetable on a holiday, and names it', async () => {
    await renderApp('/plan', { clock: clockAt('2027-01-06T09:00:00+03:30') });
    expect(screen.getByLabelText('Friday and holidays')).toBeChecked();
    expect(screen.getByText(/^Today is a holiday: /)).toBeVisible();
  });

  it('takes a day from the coming weeks, and names its holiday', async () => {
    await renderApp('/plan');
    await press('Other day', 'radio');
    await press(/^Thursday 11 February, Holiday: /, 'radio');
    expect(screen.getByLabelText('11 February')).toBeChecked();
    expect(screen.getByLabelText('Leave at')).toBeChecked();
    expect(screen.getByLabelText('Friday and holidays')).toBeChecked();
  });

  it('can follow Tehran on a device in another zone', async () => {
    await renderApp('/plan', { clock: clockAt('2027-01-08T22:00:00+00:00') });
    expect(screen.getByText('It is 01:30 in Tehran.')).toBeVisible();
    await press('Use Tehran time');
    expect(field('Time')).toHaveDisplayValue('01:30');
    expect(screen.getByLabelText('Saturday to Wednesday')).toBeChecked();
  });
});

describe('Nearest station', () => {
  it('says so when the metro is far away', async () => {
    const location = fixedLocation({ lat: 35.9, lng: 51.43 });
    await renderApp('/plan', { location });
    await press('Nearest station');
    expect(screen.getByText(/far from the metro.*10.6 km/)).toBeVisible();
  });

  it('gives up 10 s after permission, and ignores a later fix', async () => {
    const location = {
      askPermission: () => after(30_000),
      readPosition: () => after(11_000, NEAR_TAJRISH),
    };
    await renderApp('/plan', { location });
    await press('Nearest station');
    await passTime(39_000);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
    await passTime(5000);
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    expect(field('From')).toHaveDisplayValue('');
  });

  it('forgets a failure for good once a station is picked', async () => {
    await renderApp('/plan');
    await press('Nearest station');
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    await choose('From', 'Tajrish');
    await press('Clear: From');
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  it('leaves alone a station that the rider chose meanwhile', async () => {
    const location = {
      askPermission: () => okAsync(),
      readPosition: () => after(5000, NEAR_TAJRISH),
    };
    await renderApp('/plan', { location });
    await press('Nearest station');
    await choose('From', 'Baharestan');
    await passTime(6000);
    expect(field('From')).toHaveDisplayValue('Baharestan');
  });
});
