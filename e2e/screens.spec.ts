import {
  clippedText,
  doubleText,
  latinText,
  seriousViolations,
  smallTargets,
} from './support/audits';
import { SCREENS } from './support/screens';
import { expect, LOCALES, test } from './support/test';

// The fullest states of the result, beside each screen's plain one.
const RESULTS = [
  {
    name: 'a missed connection',
    url: '/route?from=parand&to=hashtgerd&at=17:00',
    en: 'No more trains today',
    fa: 'امروز دیگر قطاری نیست',
  },
  {
    name: 'a long wait',
    url: '/route?from=mehrabad-4-6&to=imam-khomeini-airport&at=08:30',
    en: /instead$/,
    fa: /راه بیفتید$/,
  },
  {
    name: 'the last hour',
    url: '/route?from=tajrish&to=karaj&at=20:20',
    en: /^It leaves/,
    fa: /حرکت می‌کند/,
  },
];

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    for (const screen of [...SCREENS, ...RESULTS]) {
      test(`${screen.name} opens cleanly, for everyone`, async ({ page }) => {
        const hosts = new Set();
        page.on('request', (request) =>
          hosts.add(new URL(request.url()).hostname),
        );
        await page.goto(screen.url);
        await expect(page.getByText(screen[language]).first()).toBeVisible();
        await page.evaluate(() => document.fonts.ready);

        expect.soft(await seriousViolations(page)).toEqual([]);
        expect.soft(await smallTargets(page)).toEqual([]);
        if (language === 'fa') {
          // The language control names English in English.
          const strays = (await latinText(page)).filter(
            (text) => text !== 'English',
          );
          expect.soft(strays).toEqual([]);
        }
        expect.soft(await clippedText(page)).toEqual([]);
        await doubleText(page);
        expect.soft(await clippedText(page), 'with text doubled').toEqual([]);
        expect([...hosts]).toEqual(['127.0.0.1']);
      });
    }
  });
}
