import { SCREEN } from './device';
import { FRAME_MS, type EventLoop } from './engine/event-loop';
import { labelOf, plain } from './find';
import type { GestureKind, Gestures } from './threads/gestures';
import { contains, middleOf, placeOf, viewAt } from './views/geometry';
import { frontWindow } from './views/showing';
import {
  isControl,
  isField,
  isScroller,
  isSwitch,
  textOf,
  type Point,
  type View,
} from './views/view';
import type { ViewTree } from './views/view-tree';

const PRESS_MS = 60;
const LONG_PRESS_MS = 800;
const SCROLL_MS = 200;
const GESTURE_FRAMES = 20;

const nameOf = (view?: View): string =>
  view ? `"${plain(labelOf(view) || textOf(view)).slice(0, 60)}"` : 'nothing';

/** Touches land on points of the screen, so they reach only what a finger could. */
export class Fingers {
  private readonly edits = new WeakMap<View, number>();

  constructor(
    private readonly loop: EventLoop,
    private readonly tree: ViewTree,
    private readonly gestures: Gestures,
  ) {}

  /** Scrolls a view into sight, and gives the point at which to touch it. */
  async reach(view: View): Promise<Point> {
    for (const scroller of view.lineage.slice(1).filter(isScroller)) {
      const [target, window] = [middleOf(placeOf(view)), placeOf(scroller)];
      if (contains(window, target)) continue;
      const middle = middleOf(window);
      await this.scroll(scroller, {
        x: target.x - middle.x,
        y: target.y - middle.y,
      });
    }
    const point = middleOf(placeOf(view));
    const touched = contains(SCREEN, point) ? this.viewAt(point) : undefined;
    // A name on the map lets touches through, to the surface under it.
    const isPicture =
      !isControl(view) &&
      view.lineage.some(({ props }) => props.pointerEvents === 'none');
    if (touched && (isPicture || touched.lineage.includes(view))) return point;
    throw new Error(`A touch on ${nameOf(view)} lands on ${nameOf(touched)}.`);
  }

  async scroll(scroller: View, by: Point): Promise<void> {
    const { x, y } = scroller.scroll;
    this.tree.events.scroll(scroller, { x: x + by.x, y: y + by.y });
    await this.loop.pass(SCROLL_MS);
  }

  async tap(point: Point): Promise<void> {
    const view = await this.press(point, PRESS_MS, 'Tap');
    if (isField(view)) this.tree.events.focus(view);
    if (isSwitch(view)) {
      const value = !(view.props.value ?? view.props.on);
      this.tree.events.send(view, 'topChange', { value });
    }
  }

  async longPress(point: Point): Promise<void> {
    await this.press(point, LONG_PRESS_MS, 'LongPress');
  }

  /** Replaces the text of the field that has the focus. */
  type(text: string): void {
    const { events } = this.tree;
    if (!events.focused) throw new Error('No field has the focus.');
    const eventCount = (this.edits.get(events.focused) ?? 0) + 1;
    this.edits.set(events.focused, eventCount);
    events.send(events.focused, 'topChange', { text, eventCount });
  }

  /** Lets go while still moving, as in a fling. */
  drag(from: Point, by: Point): Promise<void> {
    const seconds = (GESTURE_FRAMES * FRAME_MS) / 1000;
    return this.move(from, 'Pan', (start, share) => ({
      x: start.x + by.x * share,
      y: start.y + by.y * share,
      translationX: by.x * share,
      translationY: by.y * share,
      velocityX: by.x / seconds,
      velocityY: by.y / seconds,
    }));
  }

  pinch(about: Point, scale: number): Promise<void> {
    return this.move(about, 'Pinch', (start, share) => ({
      numberOfPointers: 2,
      focalX: start.x,
      focalY: start.y,
      scale: 1 + (scale - 1) * share,
    }));
  }

  private viewAt(point: Point): View {
    const window = frontWindow(this.tree.root);
    return viewAt(point, window) ?? window;
  }

  private async press(
    point: Point,
    ms: number,
    kind: GestureKind,
  ): Promise<View> {
    const view = this.viewAt(point);
    const send = (name: string, isDown: boolean): void => {
      const { x: locationX, y: locationY } = within(view, point);
      const touch = {
        identifier: 0,
        target: view.tag,
        timestamp: this.loop.now,
        ...{ pageX: point.x, pageY: point.y, locationX, locationY },
      };
      const touches = isDown ? [touch] : [];
      const event = { ...touch, touches, changedTouches: [touch] };
      this.tree.events.send(view, name, event);
    };
    send('topTouchStart', true);
    await this.loop.pass(ms);
    send('topTouchEnd', false);
    const gesture = this.gestures.around(view, kind);
    gesture?.start(within(gesture.view, point));
    gesture?.end(within(gesture.view, point));
    return view;
  }

  private async move(
    point: Point,
    kind: GestureKind,
    detailsAt: (start: Point, share: number) => object,
  ): Promise<void> {
    const view = this.viewAt(point);
    const gesture = this.gestures.around(view, kind);
    if (!gesture) throw new Error(`${nameOf(view)} takes no ${kind}.`);
    const start = within(gesture.view, point);
    gesture.start(detailsAt(start, 0));
    for (let frame = 1; frame <= GESTURE_FRAMES; frame += 1) {
      gesture.update(detailsAt(start, frame / GESTURE_FRAMES));
      await this.loop.pass(FRAME_MS);
    }
    gesture.end(detailsAt(start, 1));
  }
}

function within(view: View, { x, y }: Point): Point {
  const place = placeOf(view);
  return { x: x - place.x, y: y - place.y };
}
