import { AxeBuilder } from '@axe-core/playwright';

/** What axe rates serious or critical, contrast included. */
export async function seriousViolations(page, onlyRule) {
  // A dialog gets its role only once it has faded in.
  await page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
  // The legacy mode saves opening a second page, which only frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (
    onlyRule ? axe.withRules(onlyRule) : axe
  ).analyze();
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

/** Doubles text as a phone's setting does, up to the limit that each text states. */
export const doubleText = (page) =>
  page.locator('body [dir], input').evaluateAll((elements) => {
    // The browser drops these two props, so they are read from React.
    function scaleOf(element) {
      const key = Object.keys(element).find((name) =>
        name.startsWith('__reactFiber'),
      );
      for (let fiber = element[key]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    }
    elements
      .filter(
        (element) =>
          element.matches('input') ||
          [...element.childNodes].some((node) => node instanceof Text),
      )
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: scaleOf(element) };
      })
      .forEach(({ element, fontSize, lineHeight, scale }) => {
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      });
  });

/** Words that stand on two lines. A number and its unit are one; an address is none. */
export const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const range = document.createRange();
    while (texts.nextNode()) {
      const text = texts.currentNode;
      const parent = text.parentElement;
      const isShown = parent.checkVisibility({ visibilityProperty: true });
      // A drawing places each of its letters itself.
      if (!isShown || parent instanceof SVGElement) continue;
      const prose = text.data.replace(/\S*\/\S*/g, (address) =>
        ' '.repeat(address.length),
      );
      for (const { 0: word, index } of prose.matchAll(/[^ \n–—-]+/g)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const boxes = [...range.getClientRects()].filter(
          ({ width }) => width > 0,
        );
        if (boxes.some(({ top, height }) => top - boxes[0].top > height / 2))
          broken.push(word);
      }
    }
    return broken;
  });

/** Text that is cut off by the screen's edge or by a box that does not scroll. */
export const clippedText = (page) =>
  page.locator('body [dir]:not(:has(*), :empty)').evaluateAll((elements) => {
    function isClipped(element) {
      const range = document.createRange();
      range.selectNodeContents(element);
      // A space at a line's end hangs outside its box, and is no loss.
      const { whiteSpace } = element.style;
      if (getComputedStyle(element).whiteSpace === 'pre-wrap')
        element.style.whiteSpace = 'pre-line';
      const text = range.getBoundingClientRect();
      element.style.whiteSpace = whiteSpace;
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

/** Turns the system dark, and gives whatever large is still painted light. */
export async function lightPatchesAtNight(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.locator('html[data-scheme=dark]').waitFor();
  return page.locator('#root div, [aria-modal] div').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { width, height } = element.getBoundingClientRect();
        const [red, green, blue, alpha = 1] = getComputedStyle(element)
          .backgroundColor.match(/[\d.]+/g)
          .map(Number);
        return (
          element.checkVisibility({ visibilityProperty: true }) &&
          Math.min(width, height) > 30 &&
          alpha > 0.5 &&
          Math.min(red, green, blue) > 200
        );
      })
      .map((element) => element.textContent.slice(0, 60)),
  );
}
