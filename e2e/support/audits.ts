import { AxeBuilder } from '@axe-core/playwright';

/** What axe rates serious or critical, contrast included. */
export async function seriousViolations(page) {
  // A dialog gets its role only once it has faded in.
  await page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The labels of controls that are too small for a thumb. */
export const smallTargets = (page) =>
  page
    .locator('input, a, [role]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const role = element.getAttribute('role') ?? 'button';
          const { width, height } = element.getBoundingClientRect();
          return (
            /^(button|link|tab|radio|checkbox|switch)$/.test(role) &&
            Math.min(width, height) < 43.99
          );
        })
        .map((element) => element.ariaLabel),
    );

/** Latin letters and digits in what a rider sees or hears. */
export const latinText = (page) =>
  page.locator('body *:not(script, noscript)').evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [
        element.ariaLabel,
        element.getAttribute('placeholder'),
        // Names in the other script are meant to be, and are marked so.
        element.childElementCount === 0 && element.lang !== 'en'
          ? element.textContent
          : null,
      ])
      .filter((text) => /[A-Za-z0-9]/.test(text ?? '')),
  );

/** Scales text as a phone's setting does: not icons, badges, tabs or the map. */
export const doubleText = (page) =>
  page
    .locator('body [dir]:not(:has(*), :empty), input')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            !element.closest(
              '[role=img], [aria-hidden=true], [data-testid=tab-bar]',
            ),
        )
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        })
        .forEach(({ element, fontSize, lineHeight }) => {
          element.style.fontSize = `${parseFloat(fontSize) * 2}px`;
          element.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
        }),
    );

/** Text that is cut off by the screen's edge or by a box that does not scroll. */
export const clippedText = (page) =>
  page.locator('body [dir]:not(:has(*), :empty)').evaluateAll((elements) => {
    function isClipped(element) {
      const range = document.createRange();
      range.selectNodeContents(element);
      const text = range.getBoundingClientRect();
      const middle = (text.top + text.bottom) / 2;
      let [checksX, checksY] = [true, true];
      for (let box = element; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const { left, right, top, bottom } = box.getBoundingClientRect();
        checksX &&= !/auto|scroll/.test(overflowX);
        checksY &&= !/auto|scroll/.test(overflowY);
        if (overflowX === 'visible' && overflowY === 'visible') continue;
        if (checksX && (text.left < left - 1 || text.right > right + 1))
          return true;
        if (checksY && (middle < top || middle > bottom)) return true;
      }
      return false;
    }
    return elements
      .filter(
        (element) =>
          element.checkVisibility() &&
          !element.closest('[role=img], [data-testid=map-drawing]'),
      )
      .filter(isClipped)
      .map((element) => element.textContent);
  });
