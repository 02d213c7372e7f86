import { expect, LOCALES, test } from './support/test';

const TO_BAHARESTAN = '/route?from=tajrish&to=baharestan';

test.describe('a trip with two changes', () => {
  test.use({
    now: '2027-01-09T06:40:00+03:30',
    serviceWorkers: 'allow',
    expectedErrors: /ERR_INTERNET_DISCONNECTED/,
  });

  test('is ridden by the clock, through a restart offline and a missed connection', async ({
    page,
    context,
  }) => {
    const heading = page.getByRole('heading');
    const timeComes = async (time) => {
      await page.clock.setSystemTime(`2027-01-09T${time}:00+03:30`);
      await page.evaluate(() =>
        document.dispatchEvent(new Event('visibilitychange')),
      );
    };
    await page.goto('/route?from=karaj&to=meydan-e-valiasr');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.getByRole('button', { name: 'Start trip' }).click();
    await expect(heading).toHaveText(
      'Board line 5 towards Sadeghiyeh at Karaj, 06:49',
    );

    await timeComes('07:00');
    await expect(heading).toHaveText(/get off at Eram-e Sabz, 07:1\d$/);

    await context.setOffline(true);
    await timeComes('07:20');
    await page.goto('/');
    await page
      .getByRole('button', { name: /^Change to line 4.*Arrive 07:56/ })
      .click();
    await page.getByRole('button', { name: 'Missed it' }).first().click();
    await expect(
      page.getByText('Arrive 08:01 at Meydan-e Valiasr').last(),
    ).toBeVisible();

    await timeComes('07:40');
    await expect(heading).toHaveText(
      /^\d stops, then get off at Teatr-e Shahr/,
    );
    await timeComes('08:02');
    await expect(heading).toHaveText('You have arrived at Meydan-e Valiasr');
    await timeComes('08:31');
    await expect(heading).toHaveText(/^Arrive \d\d:\d\d$/);
  });
});

test('a screen reader hears the route in order', async ({ page }) => {
  await page.goto(TO_BAHARESTAN);
  await expect(page.getByTestId('ladder')).toMatchAriaSnapshot(`
    - text: Tajrish 08:00 تجریش Lift reported Line 1 towards Kahrizak This train ends at Shahr-e Rey.
    - button "15 stops · 36 min"
    - button "Change at Imam Khomeini, 08:36, Lift reported"
    - text: Walk 4 min, wait 4 min Line 2 towards Farhangsara 08:44
    - button "2 stops · 5 min"
    - text: /Get off at Baharestan 08:49/
  `);
});

test.describe('in Persian', () => {
  test.use({
    locale: LOCALES.fa,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('a sooner way is shared with a link that opens it on another day', async ({
    page,
  }) => {
    await page.goto(`${TO_BAHARESTAN}&day=FRI_HOL&at=۰۰:۳۰`);
    await page.getByRole('button', { name: /^۴ دقیقه زودتر برسید/ }).click();
    await expect(page.getByRole('heading')).toHaveText('رسیدن ۰۶:۵۰');
    await page.getByRole('button', { name: 'هم‌رسانی مسیر' }).click();
    await expect(page.getByText('راهنمای مسیر کپی شد')).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text).toContain(
      'سوار خط ۱ به سمت کهریزک شوید. پس از ۱۳ ایستگاه در دروازه دولت پیاده شوید',
    );

    await page.clock.setSystemTime('2027-01-13T18:00:00+03:30');
    await page.goto(text.split('\n').at(-1));
    await expect(page.getByRole('heading')).toHaveText('رسیدن ۰۶:۵۰');
    await expect(page.getByText('جمعه ۲۵ دی')).toBeVisible();
  });
});

const FULLEST = [
  TO_BAHARESTAN,
  '/route?from=milad-tower&to=fakhrizadeh&date=2027-01-14&at=15:44',
  '/route?from=mehrabad-4-6&to=imam-khomeini-airport&date=2027-02-11&at=08:30',
  '/route?from=meydan-e-ketab&fromPlace=p391&to=imam-khomeini-airport&date=2027-02-11&at=08:30',
  '/route?from=sadeghiyeh&fromPlace=n196&to=meydan-e-ketab&toPlace=p391&date=2027-01-10&at=21:50',
];

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`on a small phone, ${language}`, () => {
    test.use({ locale, viewport: { width: 360, height: 640 } });

    test('the arrival, the departure and the first train are in view', async ({
      page,
    }) => {
      for (const url of FULLEST) {
        await page.goto(url);
        const firstTrain = page
          .getByTestId('ladder')
          .getByText(/towards|به سمت/)
          .first();
        for (const part of [
          page.getByRole('heading'),
          page.getByText(/^(Leave|حرکت) /).first(),
          firstTrain,
        ]) {
          await expect
            .soft(part, url)
            .toBeInViewport({ ratio: 1, timeout: 5000 });
        }
      }
    });
  });
}
