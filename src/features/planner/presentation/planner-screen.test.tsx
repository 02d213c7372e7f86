import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { stationOf } from '@/features/network/domain/lookup';
import { clockAt } from '@/testing/fake-services';
import { press, restartApp, typeInto } from '@/testing/actions';
import firstRelease from '@/testing/fixtures/first-release-records.json';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

const field = (label) => screen.getByLabelText(label);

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

describe('a point on the map', () => {
  const PIN = '35.693,51.412';

  it.each(['From', 'To'])('can be chosen for %s', async (label) => {
    const { app } = await renderApp('/plan');
    await typeInto(label, '');
    await press('Choose on the map');
    expect(app.getPathnameWithParams()).toBe(
      `/geo-map?choose=${label.toLowerCase()}`,
    );
  });

  it('fills its field each time that it comes, and leaves the address', async () => {
    const { app } = await renderApp('/plan');
    for (let round = 0; round < 2; round++) {
      await choose('To', 'Karaj');
      act(() => router.push('/geo-map?choose=to'));
      act(() => router.dismissTo(`/plan?to=hasan-abad&toPin=${PIN}`));
      await passTime(50);
      expect(field('To')).toHaveDisplayValue('Hasanabad');
      expect(screen.getByText('Pin on the map, 750 m away')).toBeVisible();
    }
    await choose('To', 'Karaj');
    await press('Map', 'tab');
    await press('Plan', 'tab');
    expect(field('To')).toHaveDisplayValue('Karaj');
    expect(app.getPathname()).toBe('/plan');
  });

  it('is kept by recent trips and recent ends', async () => {
    const { services } = await renderApp(`/plan?from=tajrish&toPin=${PIN}`);
    await press('Plan');
    const { app } = await restartApp('/plan', services);
    await typeInto('From', '');
    await press(/, 750 m from Hasanabad$/);
    expect(screen.getByText('Pin on the map, 750 m away')).toBeVisible();
    await press(/^Tajrish to Pin on the map, Leave 08:00/);
    expect(app.getSearchParams()).toEqual({
      from: 'tajrish',
      to: 'hasan-abad',
      toPin: PIN,
    });
  });
});

describe('the time', () => {
  async function planBy(typedTime) {
    const { app } = await renderApp('/plan');
    await choose('From', 'Tajrish');
    await choose('To', 'Baharestan');
    await press('Leave now');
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

  it('is folded away, and named on its button', async () => {
    await renderApp('/plan', { clock: clockAt('2027-01-13T20:00:00+03:30') });
    expect(screen.getAllByRole('radio')).toHaveLength(3);
    await press('Saturday to Wednesday', 'radio');
    await press('Leave now');
    await typeInto('Time', '08:00');
    await press('Leave at 08:00');
    expect(screen.queryByLabelText('Time')).toBeNull();
    expect(screen.getByText('Saturday 16 January')).toBeVisible();
  });

  it('defaults to the holiday timetable on a holiday, and names it', async () => {
    await renderApp('/plan', { clock: clockAt('2027-01-06T09:00:00+03:30') });
    expect(screen.getByLabelText('Friday and holidays')).toBeChecked();
    expect(screen.getByText(/^Today is a holiday: /)).toBeVisible();
  });

  it('takes a day from the coming weeks, and names its holiday', async () => {
    await renderApp('/plan');
    await press('Leave now');
    await press('Today');
    await press(/^Thursday 11 February, Holiday: /, 'radio');
    expect(screen.getByLabelText('11 February')).toBeVisible();
    expect(screen.getByLabelText('Leave at')).toBeChecked();
    expect(screen.getByLabelText('Friday and holidays')).toBeChecked();
  });

  it('can follow Tehran on a device in another zone', async () => {
    await renderApp('/plan', { clock: clockAt('2027-01-08T22:00:00+00:00') });
    expect(screen.getByText('It is 01:30 in Tehran.')).toBeVisible();
    await press('Use Tehran time');
    await press('Leave now');
    expect(field('Time')).toHaveDisplayValue('01:30');
    expect(screen.getByLabelText('Saturday to Wednesday')).toBeChecked();
  });
});
