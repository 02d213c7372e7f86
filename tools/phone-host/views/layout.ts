import {
  Direction,
  Edge,
  Errata,
  loadYoga,
  MeasureMode,
  type Node,
} from 'yoga-layout/load';

import { INSETS, PIXEL_RATIO, SCREEN } from '../device';
import { measureText } from './text-size';
import {
  isDrawing,
  isField,
  isModal,
  isSwitch,
  isText,
  type Props,
  type View,
} from './view';
import { applyStyle } from './yoga-style';

/** Of a switch or a spinner, which the system draws. */
const SYSTEM_CONTROL_SIZE = { width: 48, height: 28 };

/** What the native side adds to a view's own style. */
function nativeStyle(view: View): Props {
  const { width, height } = SCREEN;
  if (!view.parent || isModal(view)) return { width, height };
  if (view.type !== 'RNCSafeAreaView') return {};
  const { edges, padding, paddingTop, paddingBottom } = view.props;
  const padded = (edge: 'top' | 'bottom', own: unknown): number =>
    Number(own ?? padding ?? 0) +
    (Object(edges)[edge] === 'off' ? 0 : INSETS[edge]);
  return {
    paddingTop: padded('top', paddingTop),
    paddingBottom: padded('bottom', paddingBottom),
  };
}

export type LayOut = (root: View) => void;

/** Gives each view its frame with Yoga, the layout engine that phones use. */
export async function loadLayout(fontScale: number): Promise<LayOut> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXEL_RATIO);

  function nodeFor(view: View, made: Map<View, Node>): Node {
    const node = yoga.Node.create(config);
    made.set(view, node);
    applyStyle(node, view.props);
    applyStyle(node, nativeStyle(view));
    if (isText(view) || isField(view)) {
      node.setMeasureFunc((width, mode) =>
        measureText(
          view,
          mode === MeasureMode.Undefined ? Infinity : width,
          fontScale,
        ),
      );
    } else if (isSwitch(view) || /Progress|Indicator/.test(view.type)) {
      node.setMeasureFunc(() => SYSTEM_CONTROL_SIZE);
    } else if (!isDrawing(view)) {
      view.children.forEach((child, index) =>
        node.insertChild(nodeFor(child, made), index),
      );
    }
    return node;
  }

  return (root) => {
    const made = new Map<View, Node>();
    const rootNode = nodeFor(root, made);
    rootNode.calculateLayout(undefined, undefined, Direction.LTR);
    for (const [view, node] of made) {
      const { left, top, width, height } = node.getComputedLayout();
      // What is not displayed has NaN for its measures.
      view.frame = {
        x: left || 0,
        y: top || 0,
        width: width || 0,
        height: height || 0,
      };
      if (!isText(view)) continue;
      const [before, after] = [Edge.Left, Edge.Right].map((edge) =>
        node.getComputedPadding(edge),
      );
      view.textSize = measureText(view, width - before - after, fontScale);
    }
    rootNode.freeRecursive();
  };
}
