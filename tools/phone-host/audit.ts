import { SCREEN } from './device';
import { labelOf, plain } from './find';
import { clips, placeOf } from './views/geometry';
import { shownViews } from './views/showing';
import {
  isControl,
  isScroller,
  isText,
  textOf,
  type Rect,
  type View,
} from './views/view';

/** Frames are rounded to pixels. */
const SLACK = 1;

/** A picture, such as a map, runs off the screen by design. */
const isScenery = ({ props }: View): boolean =>
  props.pointerEvents === 'none' ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  /^(img|image)$/.test(String(props.role ?? props.accessibilityRole)) ||
  props.opacity === 0;

const scrollsSideways = (scroller: View): boolean =>
  scroller.props.flexDirection === 'row';

const sticksOut = (inner: Rect, outer: Rect, axis: 'x' | 'y'): boolean => {
  const length = axis === 'x' ? 'width' : 'height';
  return (
    inner[axis] < outer[axis] - SLACK ||
    inner[axis] + inner[length] > outer[axis] + outer[length] + SLACK
  );
};

/** Along an axis, up to the first holder that can scroll it into sight. */
function isCutOff(view: View, axis: 'x' | 'y'): boolean {
  const place = placeOf(view);
  for (const holder of view.lineage.slice(1)) {
    if (isScroller(holder) && scrollsSideways(holder) === (axis === 'x')) {
      return isCutOff(holder, axis);
    }
    if (clips(holder) && sticksOut(place, placeOf(holder), axis)) return true;
  }
  return sticksOut(place, SCREEN, axis);
}

function flawOf(view: View): string | undefined {
  const { frame, textSize } = view;
  if (!frame?.width || !frame.height) return 'has no size';
  if (isCutOff(view, 'x') || isCutOff(view, 'y')) return 'is cut off';
  if (!textSize) return undefined;
  if (textSize.height > frame.height + SLACK) return 'has too little height';
  return textSize.breaksAWord && !textSize.isShortened
    ? 'breaks in the middle of a word'
    : undefined;
}

/** The controls and texts in a window that a rider could not see whole. */
export function audit(window: View): string[] {
  return shownViews(window)
    .filter((view) => isControl(view) || (isText(view) && textOf(view)))
    .filter((view) => view.frame && !view.lineage.some(isScenery))
    .flatMap((view) => {
      const flaw = flawOf(view);
      if (!flaw) return [];
      const name = plain(labelOf(view) || textOf(view));
      const [x, y, width, height] = Object.values(placeOf(view)).map(
        Math.round,
      );
      return `"${name}" ${flaw}: ${width} by ${height} at ${x}, ${y}.`;
    });
}
