import { isNative } from './flattening';
import { isModal, type Point, type Rect, type View } from './view';
import { shownChildren } from './showing';

const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };

/** A rectangle inside a view, after that view's shifts and scales. */
function transformed(rect: Rect, { props, frame = NOWHERE }: View): Rect {
  const steps: Record<string, unknown>[] = Array.isArray(props.transform)
    ? props.transform
    : [];
  // The app sets an origin only to scale about the top left corner.
  const about = props.transformOrigin ? NOWHERE : middleOf(frame, NOWHERE);
  return steps.reduceRight<Rect>(({ x, y, width, height }, step) => {
    const scale = Number(step.scale ?? 1);
    return {
      x: about.x + (x - about.x) * scale + (Number(step.translateX) || 0),
      y: about.y + (y - about.y) * scale + (Number(step.translateY) || 0),
      width: width * scale,
      height: height * scale,
    };
  }, rect);
}

export function middleOf(rect: Rect, corner: Point = rect): Point {
  return { x: corner.x + rect.width / 2, y: corner.y + rect.height / 2 };
}

/** Where a view is on the screen. One with no frame is where its holder is. */
export function placeOf(view: View): Rect {
  const framed = view.lineage.filter(({ frame }) => frame);
  let place: Rect = { ...(framed[0]?.frame ?? NOWHERE), x: 0, y: 0 };
  for (const holder of framed) {
    if (isModal(holder)) break;
    const { frame = NOWHERE, parent } = holder;
    const { x, y, ...size } = transformed(place, holder);
    place = {
      x: x + frame.x - (parent?.scroll.x ?? 0),
      y: y + frame.y - (parent?.scroll.y ?? 0),
      ...size,
    };
  }
  return place;
}

export const contains = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.x &&
  y >= rect.y &&
  x <= rect.x + rect.width &&
  y <= rect.y + rect.height;

export const clips = ({ props }: View): boolean =>
  (props.overflow ?? 'visible') !== 'visible';

/** The topmost view that takes a touch at a point. */
export function viewAt(point: Point, view: View): View | undefined {
  const { pointerEvents } = view.props;
  if (!view.frame || pointerEvents === 'none') return undefined;
  const isInside = contains(placeOf(view), point);
  if (!isInside && clips(view)) return undefined;
  const height = ({ props }: View): number => Number(props.zIndex ?? 0);
  const fromTop = shownChildren(view)
    .toSorted((a, b) => height(a) - height(b))
    .reverse();
  for (const child of pointerEvents === 'box-only' ? [] : fromTop) {
    const found = viewAt(point, child);
    if (found) return found;
  }
  const takesTouches = pointerEvents !== 'box-none' && isNative(view);
  return isInside && takesTouches ? view : undefined;
}
