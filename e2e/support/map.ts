import { frozenBundle as bundle } from '../../src/testing/frozen-bundle';
import { expect } from './test';

/** Where the grid's origin is on screen, and how many pixels a unit takes. */
const readCamera = (page) =>
  page.getByTestId('map-drawing').evaluate((drawing) => {
    const { a, e, f } = new DOMMatrix(drawing.parentElement.style.transform);
    const drawnScale = 1 / new DOMMatrix(drawing.style.transform).a;
    return { x: e, y: f, scale: a, isSharp: Math.abs(a - drawnScale) < 1e-3 };
  });

/** The camera, once the map has stopped and been drawn at its new scale. */
export async function restingCamera(page) {
  let camera;
  await expect(async () => {
    const before = await readCamera(page);
    await page.waitForTimeout(350);
    camera = await readCamera(page);
    expect(camera).toEqual({ ...before, isSharp: true });
  }).toPass({ intervals: [0], timeout: 20_000 });
  return camera;
}

export async function stationPoints(page) {
  const camera = await restingCamera(page);
  return new Map(
    bundle.schematic.stations.map(({ stationId, x, y }) => [
      stationId,
      { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y },
    ]),
  );
}

export async function tapStation(page, stationId) {
  const { x, y } = (await stationPoints(page)).get(stationId);
  await page.touchscreen.tap(x, y);
}

/** Names whose real letters touch another name, a number, a dot or a line. */
export const drawnCollisions = (page) =>
  page.getByTestId('map-drawing').evaluate(async (drawing) => {
    await document.fonts.ready;
    const svg = drawing.querySelector('svg');
    const toSvg = svg.getScreenCTM().inverse();
    const paths = [...svg.querySelectorAll('path')].filter(
      (path) => path.getAttribute('stroke').toUpperCase() !== '#FFFFFF',
    );
    const names = [...drawing.querySelectorAll('[data-testid=map-label]')].map(
      (element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right } = range.getBoundingClientRect();
        const { top, bottom } = element.getBoundingClientRect();
        return { text: element.textContent, left, right, top, bottom };
      },
    );
    const badges = [...drawing.querySelectorAll('[data-testid=map-line]')].map(
      (element) => element.getBoundingClientRect(),
    );

    const meet = (a, b) =>
      a.left < b.right &&
      b.left < a.right &&
      a.top < b.bottom &&
      b.top < a.bottom;
    const outline = ({ left, right, top, bottom }) => {
      const points = [[right, bottom]];
      for (let x = left; x < right; x += 5) points.push([x, top], [x, bottom]);
      for (let y = top; y < bottom; y += 5) points.push([left, y], [right, y]);
      return points.map((at) => new DOMPoint(...at).matrixTransform(toSvg));
    };
    // The square inside a round badge.
    const core = ({ left, right, top, bottom }) => ({
      left: left + 3,
      right: right - 3,
      top: top + 3,
      bottom: bottom - 3,
    });
    return names
      .filter(
        (name) =>
          names.some((other) => other !== name && meet(name, other)) ||
          badges.some((badge) => meet(name, core(badge))) ||
          outline(name).some((point) =>
            paths.some((path) => path.isPointInStroke(point)),
          ),
      )
      .map(({ text }) => text);
  });

/** A press on a sheet that is still rising would end on another button. */
export async function sheetAtRest(page) {
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeFocused();
  await expect(sheet).toBeInViewport({ ratio: 0.999 });
}
