import { notice } from '../src/features/closures/testing/notices';
import { release } from '../src/features/updates/testing/releases';
import { frozenBundle } from '../src/testing/frozen-bundle';
import { feedTest } from './support/feed';
import { expect } from './support/test';

feedTest.use({
  now: '2027-01-09T12:00:00+03:30',
  serviceWorkers: 'allow',
  expectedErrors: /Failed to load resource/,
});

const lineThreeShut = notice('17:00', '23:00', {
  effect: 'suspended',
  lineIds: ['3'],
});

feedTest(
  'a published closure changes an open result, and survives a restart offline',
  async ({ page, context, feed }) => {
    const arrival = page.getByRole('heading', { name: 'Arrive 19:05' });
    const reason = page.getByText('Engineering works');
    await page.goto('/route?from=azadegan&to=qaem&at=18:00');
    await expect(arrival).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect
      .poll(() => page.evaluate(() => localStorage['settings/current']))
      .toContain('2027');

    // The rider comes back to the app when a check is due.
    feed.publish(release(frozenBundle, { notices: [lineThreeShut] }));
    await page.clock.setSystemTime('2027-01-09T13:05:00+03:30');
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await expect(reason).toBeVisible();
    await expect(arrival).toBeHidden();

    feed.close();
    await context.setOffline(true);
    // Twice, since the first restart's failed check must not cost the notices.
    for (let restart = 0; restart < 2; restart++) {
      await page.reload();
      await expect(reason).toBeVisible();
      await expect(arrival).toBeHidden();
    }
    await page.goto('/timetable/azadegan');
    await expect(reason).toBeVisible();
    await expect(
      page.getByText('Line 3 is suspended from 17:00 until 23:00.'),
    ).toBeVisible();
  },
);
