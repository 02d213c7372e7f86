import { fireEvent, screen } from 'expo-router/testing-library';
import { okAsync, ResultAsync } from 'neverthrow';

import { clockAt, fixedLocation } from '@/testing/fake-services';
import { press, typeInto } from '@/testing/actions';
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

  it('take typed text that fits one station, and ask when several fit', async () => {
    const { app } = await renderApp('/plan');
    await typeInto('From', 'baharestan');
    await typeInto('To', 'airport');
    await press('Plan');
    expect(field('From')).toHaveDisplayValue('Baharestan');
    expect(field('To')).toHaveDisplayValue('airport');
    expect(screen.getByText('Choose a destination')).toBeVisible();
    expect(app.getPathname()).toBe('/plan');
  });

  it('resolve a place to its nearest station, and say so', async () => {
    await renderApp('/plan');
    await typeInto('To', 'کاخ نیاوران');
    await press(/^کاخ نیاوران, /);
    expect(field('To')).toHaveDisplayValue('Aghdasiyeh');
    expect(screen.getByText(/^Nearest station to \u2068کاخ/)).toBeVisible();
  });

  it('offer recent stations after a restart', async () => {
    const { app, services } = await renderApp('/plan');
    await choose('From', 'Tajrish');
    await choose('To', 'Baharestan');
    await press('Plan');
    app.unmount();

    await renderApp('/plan', services);
    fireEvent(field('From'), 'focus');
    await press(/^Baharestan, Line 2/);
    expect(field('From')).toHaveDisplayValue('Baharestan');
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
    expect(app.getSearchParams()).toMatchObject({ by: '09:30', day: 'THU' });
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

  it('can follow Tehran on a device in another zone', async () => {
    await renderApp('/plan', { clock: clockAt('2027-01-08T22:00:00+00:00') });
    expect(screen.getByText('It is 01:30 in Tehran.')).toBeVisible();
    await press('Use Tehran time');
    expect(screen.getByText('Planning for 01:30')).toBeVisible();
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
