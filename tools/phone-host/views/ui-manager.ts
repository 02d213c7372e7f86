import type { Callback } from '../engine/runtime';
import { placeOf } from './geometry';
import { View, type Props, type ShadowNode } from './view';
import { PRIORITY, type EventHandler } from './view-events';
import type { ViewTree } from './view-tree';

const clone = (
  node: ShadowNode,
  changes?: Props,
  children = [...node.children],
): ShadowNode => ({
  ...node,
  props: changes ? { ...node.props, ...changes } : node.props,
  children,
});

/** What a ref can ask of its view. */
function measuring(tree: ViewTree): object {
  return {
    measure({ view }: ShadowNode, answer: Callback) {
      const { x, y, width, height } = placeOf(view);
      answer(view.frame?.x, view.frame?.y, width, height, x, y);
    },
    measureInWindow({ view }: ShadowNode, answer: Callback) {
      const { x, y, width, height } = placeOf(view);
      answer(x, y, width, height);
    },
    measureLayout(node: ShadowNode, to: ShadowNode, _: unknown, ok: Callback) {
      const [own, other] = [placeOf(node.view), placeOf(to.view)];
      ok(own.x - other.x, own.y - other.y, own.width, own.height);
    },
    getBoundingClientRect({ view }: ShadowNode) {
      const { x, y, width, height } = placeOf(view);
      return [x, y, width, height];
    },
    setNativeProps: ({ view }: ShadowNode, props: Props) =>
      tree.setDirectly(view, props),
  };
}

/** The turbo module behind refs. */
export function nativeDom(tree: ViewTree): object {
  return {
    ...measuring(tree),
    linkRootNode: () => tree.root.node,
    isConnected: ({ view }: ShadowNode) => tree.byTag.has(view.tag),
    getParentNode: ({ view }: ShadowNode) => view.parent?.fiber,
    getChildNodes: ({ view }: ShadowNode) =>
      view.children.map(({ fiber }) => fiber),
    getTagName: ({ type }: ShadowNode) => `RN:${type}`,
  };
}

/** `nativeFabricUIManager`, through which React builds and commits its trees. */
export function uiManager(tree: ViewTree): object {
  const { events } = tree;
  return {
    ...measuring(tree),
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => events.priority,
    registerEventHandler: (handler: EventHandler) => (events.handler = handler),

    createNode: (
      tag: number,
      type: string,
      _root: number,
      props: Props | null,
      fiber: object,
    ) => new View(tag, type, props ?? {}, fiber).node,
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) =>
      clone(node, props),
    cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, undefined, []),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) =>
      clone(node, props, []),
    appendChild: ({ children }: ShadowNode, child: ShadowNode) =>
      children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
    completeRoot: (_root: number, set: ShadowNode[]) => tree.commit(set),

    findShadowNodeByTag_DEPRECATED: (tag: number) => tree.byTag.get(tag)?.node,
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    configureNextLayoutAnimation() {},
    dispatchCommand({ view }: ShadowNode, name: string, [x, y]: number[]) {
      if (name === 'focus') events.focus(view);
      if (name === 'blur' && events.focused === view) events.focus(undefined);
      if (name === 'scrollTo') events.scroll(view, { x, y });
      if (name === 'scrollToEnd') {
        events.scroll(view, { x: Infinity, y: Infinity });
      }
    },
  };
}
