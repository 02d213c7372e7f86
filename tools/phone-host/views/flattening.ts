import { isSpan, type View } from './view';

const ANY_OF =
  /^(accessible|accessibilityElementsHidden|accessibilityViewIsModal|backgroundColor|border\w*Width|elevation|nativeID|on(Responder|StartShould|MoveShould|Touch|Pointer)\w+|removeClippedSubviews|shadowColor|testID)$/;

/**
 * Whether the phone makes a native view for it. One that only lays out its
 * children is flattened away, by the rules in React Native's ViewShadowNode.cpp.
 */
export function isNative(view: View): boolean {
  if (view.type !== 'RCTView') return !isSpan(view);
  const { props } = view;
  const hasItems = (list: unknown): boolean => Object(list).length > 0;
  return (
    props.collapsable === false ||
    props.pointerEvents === 'none' ||
    props.pointerEvents === 'box-only' ||
    typeof props.zIndex === 'number' ||
    (props.opacity ?? 1) !== 1 ||
    (props.overflow ?? 'visible') !== 'visible' ||
    (props.importantForAccessibility ?? 'auto') !== 'auto' ||
    hasItems(props.transform) ||
    hasItems(props.boxShadow) ||
    Object.keys(props).some((name) => props[name] && ANY_OF.test(name))
  );
}
