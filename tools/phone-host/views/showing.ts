import { isModal, isScreen, isStack, type View } from './view';

const isHidden = (view: View): boolean =>
  view.props.display === 'none' ||
  (isScreen(view) && view.props.activityState === 0) ||
  (isModal(view) && view.props.visible === false);

/** A stack shows only its top screen. */
export function shownChildren(view: View): View[] {
  const shown = view.children.filter((child) => !isHidden(child));
  return isStack(view) ? shown.slice(-1) : shown;
}

/** A view and all that shows inside it, scrolled into sight or not. */
export function shownViews(view: View): View[] {
  return [view, ...shownChildren(view).flatMap(shownViews)];
}

/** A modal is a window of its own, over the rest. */
export function frontWindow(root: View): View {
  return shownViews(root).findLast(isModal) ?? root;
}
