import { boxesMeet } from '../geometry';

// Measured with plain distances, not with the octagons that place the names.

const { hypot, max } = Math;

const gapToBox = (box, { x, y }) =>
  hypot(
    max(box.left - x, 0, x - box.right),
    max(box.top - y, 0, y - box.bottom),
  );

const isNear = ({ top, bottom }, { y, radius }) =>
  y > top - radius && y < bottom + radius;

function pixelsAlong({ points }) {
  return points.slice(1).flatMap((to, index) => {
    const from = points[index];
    const steps = Math.ceil(hypot(to.x - from.x, to.y - from.y));
    return Array.from({ length: steps + 1 }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    }));
  });
}

/** Every name that touches another name, or one of the given marks. */
export function nameCollisions({ labels, strokes, dots, badges }) {
  const marks = [
    ...dots.map((dot) => ({ ...dot, id: dot.stationId })),
    ...badges,
    ...strokes.flatMap((stroke) =>
      pixelsAlong(stroke).map((pixel) => ({
        x: pixel.x,
        y: pixel.y,
        id: `line ${stroke.id}`,
        radius: stroke.width / 2,
      })),
    ),
  ];
  return labels.flatMap(({ stationId, box }, index) =>
    [
      marks.find(
        (mark) => isNear(box, mark) && gapToBox(box, mark) < mark.radius,
      )?.id,
      labels.slice(0, index).find((other) => boxesMeet(box, other.box))?.text,
    ]
      .filter(Boolean)
      .map((what) => `${stationId} touches ${what}`),
  );
}
