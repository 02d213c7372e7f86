import { serveSite } from '../tools/web/serve-site';
import { SHIPPED_FOLDER, SITES } from './support/build-and-serve';
import { expect, test } from './support/test';

const STREET_FILE = /street-file-/;
const A_PIN = 'route?from=tajrish&to=meydan-e-enghelab&toPin=35.7009,51.3912';

let server, site;
test.beforeEach(async () => {
  server = await serveSite(SITES.shipped);
  site = `http://127.0.0.1:${server.address().port}${SHIPPED_FOLDER}`;
});
test.afterEach(() => server.close());

const aStreetName = (page) => page.getByTestId('map-street').first();

test('a pin’s trip shows before the streets have come, and is named when they do', async ({
  page,
}) => {
  const request = new Promise((hold) => page.route(STREET_FILE, hold));
  await page.goto(site + A_PIN);
  await expect(page.getByText(/Pin on the map/).first()).toBeVisible();
  await (await request).continue();
  await expect(page.getByText(/Pin near /).first()).toBeVisible();
});

test.describe('on a bad connection', () => {
  test.use({ expectedErrors: /ERR_FAILED/ });

  test('the street map opens without them, and asks again', async ({
    page,
  }) => {
    await page.route(STREET_FILE, (request) => request.abort());
    await page.goto(`${site}geo-map?station=tajrish`);
    await expect(page.getByTestId('drawn-map')).toBeVisible();
    await expect(aStreetName(page)).not.toBeAttached();
    await page.unroute(STREET_FILE);
    await expect(aStreetName(page)).toBeAttached();
  });
});
