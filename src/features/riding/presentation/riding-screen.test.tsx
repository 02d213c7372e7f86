import { screen } from 'expo-router/testing-library';

import { press } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { renderApp } from '@/testing/render-app';

const fact = {
  nameEn: 'Tickets',
  nameFa: 'بلیت',
  labelEn: 'Touch the card at the exit too.',
  labelFa: 'کارت را هنگام خروج هم بزنید.',
  reportedOn: '2024-10-29',
};

it('opens from Settings, and dates each fact', async () => {
  const shippedBundle = { ...frozenBundle, ridingFacts: [fact] };
  await renderApp('/settings', { shippedBundle });
  await press('Riding the metro');
  expect(screen.getByText(fact.labelEn)).toBeVisible();
  expect(screen.getByText('As reported on 29 October 2024')).toBeVisible();
});

it('gives today’s hours, and another day’s when asked', async () => {
  await renderApp('/riding');
  const hoursFrom = (station) =>
    screen.getByText(`From ${station}`).parent.parent.parent;
  expect(hoursFrom('Kahrizak')).toHaveTextContent(/05:34 to 21:44$/);
  await press('Friday and holidays', 'radio');
  expect(hoursFrom('Kahrizak')).toHaveTextContent(/06:04 to 21:44$/);
});
