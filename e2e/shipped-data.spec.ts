import bundle from '../assets/bundle.json';
import { dateOf } from '../src/testing/frozen-bundle';
import { serveSite } from '../tools/web/serve-site';
import { SHIPPED_FOLDER, SITES } from './support/build-and-serve';
import { expect, test } from './support/test';

// The only browser test of the data that riders get. It names no station, time
// or count, so that it holds for any good data.

const stationOf = (id) => bundle.stations.find((station) => station.id === id);
const [from, to] = bundle.lines[0].stationIds.map(stationOf);

let server;
test.beforeAll(async () => {
  server = await serveSite(SITES.shipped);
});
test.afterAll(() => server.close());

test('the shipped data plans a trip through the real screens', async ({
  page,
}) => {
  const shown = (text) =>
    expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
  const openTab = (name) =>
    page.getByRole('tab', { name, exact: true }).click();

  await page.goto(`http://127.0.0.1:${server.address().port}${SHIPPED_FOLDER}`);
  await shown(`Data updated ${dateOf(bundle)}`);

  await openTab('Stations');
  await shown(`${bundle.stations.length} stations`);

  await openTab('Plan');
  for (const [name, { nameEn }] of Object.entries({ From: from, To: to })) {
    await page.getByRole('textbox', { name, exact: true }).fill(nameEn);
    await page
      .getByRole('button', { name: `${nameEn}, Line` })
      .first()
      .click();
  }
  await page.getByRole('button', { name: 'Plan', exact: true }).click();
  await shown(/^Arrive\s.*\d\d:\d\d/);
});
