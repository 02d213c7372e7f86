import { INSETS, SCREEN } from '../device';
import type { Machine } from '../machine';
import { isNative } from './flattening';
import type { LayOut } from './layout';
import {
  isField,
  isModal,
  isScreen,
  isStack,
  View,
  type Props,
  type ShadowNode,
} from './view';
import { ViewEvents } from './view-events';
import { affectsLayout } from './yoga-style';

export const ROOT_TAG = 1;
const TRANSITION_MS = 300;

/** Mounts what React commits, and answers as the native views would. */
export class ViewTree {
  readonly root = new View(ROOT_TAG, 'Root', {});
  readonly events: ViewEvents;
  byTag = new Map<number, View>();
  private nativeViews = new Set<View>();
  private readonly toldFrames = new WeakMap<View, string>();

  constructor(
    private readonly machine: Machine,
    private readonly layOut: LayOut,
  ) {
    this.events = new ViewEvents(machine);
  }

  commit(children: ShadowNode[]): void {
    const { meter } = this.machine;
    meter.work.commits += 1;
    meter.leaveOut(() => {
      const before = this.byTag;
      before.forEach((view) => (view.parent = undefined));
      this.byTag = new Map();
      this.attach({ ...this.root.node, children });
      this.refresh();
      this.byTag.forEach((view, tag) => before.has(tag) || this.greet(view));
    });
  }

  /** Changes props behind React's back, as animations do. */
  setDirectly(view: View, props: Props): void {
    view.directProps = { ...view.directProps, ...props };
    if (Object.keys(props).some(affectsLayout)) {
      this.machine.loop.post(() => this.refresh());
    }
  }

  private attach(node: ShadowNode, parent?: View): void {
    const { view } = node;
    const wasVisible = view.node.props.visible;
    Object.assign(view, { node, parent });
    this.byTag.set(view.tag, view);
    if (isModal(view) && wasVisible && !node.props.visible) {
      this.events.send(view, 'topDismiss');
    }
    node.children.forEach((child) => this.attach(child, view));
  }

  private refresh(): void {
    this.layOut(this.root);
    const displayed = (view: View): View[] =>
      view.props.display === 'none'
        ? []
        : [view, ...view.children.flatMap(displayed)];
    const views = displayed(this.root);
    const native = views.filter(isNative);
    const made = native.filter((view) => !this.nativeViews.has(view));
    this.machine.meter.work.views += made.length;
    this.nativeViews = new Set(native);
    views.forEach((view) => this.tellLayout(view));
  }

  private tellLayout(view: View): void {
    if (!view.props.onLayout || !view.frame) return;
    const frame = JSON.stringify(view.frame);
    if (frame === this.toldFrames.get(view)) return;
    this.toldFrames.set(view, frame);
    this.events.send(view, 'topLayout', { layout: view.frame });
  }

  /** What a new native view does by itself. */
  private greet(view: View): void {
    const { events } = this;
    if (view.type === 'RNCSafeAreaProvider') {
      events.send(view, 'topInsetsChange', { insets: INSETS, frame: SCREEN });
    }
    if (isModal(view)) events.send(view, 'topShow');
    if (isField(view) && view.props.autoFocus) events.focus(view);
    if (!isScreen(view)) return;
    events.send(view, 'topWillAppear');
    this.machine.loop.after(TRANSITION_MS, () => {
      events.send(view, 'topAppear');
      if (view.parent && isStack(view.parent)) {
        events.send(view.parent, 'topFinishTransitioning');
      }
    });
  }
}
