import type { Machine } from '../machine';
import type { Point, View } from './view';

export const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** React renders at once for these, since each is one deliberate act. */
const DISCRETE = /^top(Touch|Change|Focus|Blur|EndEditing|Request|Dismissed)/;

export type EventHandler = (fiber: object, name: string, event: object) => void;

/** What native views tell React, and the focus and scrolling that they keep. */
export class ViewEvents {
  handler?: EventHandler;
  priority = PRIORITY.default;
  focused?: View;

  constructor(private readonly machine: Machine) {}

  send(view: View, name: string, details: object = {}): void {
    const { js, loop } = this.machine;
    js.post(() => {
      if (!view.parent || !view.fiber) return;
      const event = { target: view.tag, timeStamp: loop.now, ...details };
      if (DISCRETE.test(name)) this.priority = PRIORITY.discrete;
      try {
        this.handler?.(view.fiber, name, js.copy(event));
      } finally {
        this.priority = PRIORITY.default;
      }
    });
  }

  focus(field?: View): void {
    if (field === this.focused) return;
    if (this.focused) {
      this.send(this.focused, 'topBlur');
      this.send(this.focused, 'topEndEditing', { text: '' });
    }
    this.focused = field;
    if (field) this.send(field, 'topFocus');
  }

  /** As far towards an offset as the content allows. */
  scroll(scroller: View, to: Point): void {
    const window = scroller.frame;
    const content = scroller.children.at(-1)?.frame;
    if (!window || !content) return;
    const clamp = (value: number, least: number, most: number): number =>
      Math.max(least, Math.min(value, most));
    // Right to left, the content hangs out on the left.
    const leftmost = Math.min(0, content.x);
    scroller.scroll = {
      x: clamp(to.x, leftmost, content.x + content.width - window.width),
      y: clamp(to.y, 0, content.height - window.height),
    };
    this.send(scroller, 'topScroll', {
      contentOffset: { x: scroller.scroll.x - leftmost, y: scroller.scroll.y },
      contentSize: content,
      layoutMeasurement: window,
      contentInset: { top: 0, left: 0, bottom: 0, right: 0 },
      velocity: { x: 0, y: 0 },
      zoomScale: 1,
    });
  }
}
