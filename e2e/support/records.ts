/** Fills localStorage before the first page loads, and never again. */
export const seedStorage = (page, entries) =>
  page.addInitScript((seed) => {
    if (localStorage.getItem('seeded')) return;
    Object.assign(localStorage, seed, { seeded: 'yes' });
  }, entries);

/** Holds a real finger on an element, slides it sideways, and lifts it. */
export async function touch(locator, { slide = 0, holdMs = 0 }) {
  const page = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x, y });
  await page.waitForTimeout(holdMs);
  for (let step = 1; slide !== 0 && step <= 10; step++) {
    await send('touchMove', { x: x + (slide * step) / 10, y });
  }
  await send('touchEnd');
}

export const swipeAway = (locator) => touch(locator, { slide: -150 });
