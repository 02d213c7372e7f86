import { frozenBundle } from '../src/testing/frozen-bundle';
import {
  brokenWords,
  clippedText,
  doubleText,
  latinText,
  lightPatchesAtNight,
  seriousViolations,
  smallTargets,
} from './support/audits';
import { STATES } from './support/screen-states';
import { SCREENS } from './support/screens';
import { expect, LOCALES, test } from './support/test';

/** The language control names English in English, and credits name their sources. */
const MEANT_IN_LATIN = [
  'English',
  ...frozenBundle.credits.map(({ labelFa }) => labelFa),
];

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    for (const screen of [...SCREENS, ...STATES]) {
      test(`${screen.name} opens cleanly, for everyone`, async ({ page }) => {
        const hosts = new Set();
        page.on('request', (request) =>
          hosts.add(new URL(request.url()).hostname),
        );
        await page.goto(screen.url);
        for (const step of screen.steps ?? []) await step(page, language);
        await expect(
          page.getByText(screen[language]).filter({ visible: true }).first(),
        ).toBeVisible();
        await page.evaluate(() => document.fonts.ready);

        expect.soft(await seriousViolations(page)).toEqual([]);
        expect.soft(await smallTargets(page)).toEqual([]);
        if (language === 'fa') {
          const strays = (await latinText(page)).filter(
            (text) => !MEANT_IN_LATIN.includes(text.replaceAll('\u00A0', ' ')),
          );
          expect.soft(strays).toEqual([]);
        }
        expect.soft(await clippedText(page)).toEqual([]);

        expect.soft(await lightPatchesAtNight(page), 'at night').toEqual([]);
        expect
          .soft(await seriousViolations(page, 'color-contrast'), 'at night')
          .toEqual([]);

        await doubleText(page);
        expect.soft(await brokenWords(page), 'with text doubled').toEqual([]);
        expect.soft(await clippedText(page), 'with text doubled').toEqual([]);
        expect([...hosts]).toEqual(['127.0.0.1']);
      });
    }
  });
}
