import type { Query, Words } from './query';
import { shownViews } from './views/showing';
import { isField, isText, textOf, type View } from './views/view';

const ownRole = ({ props }: View): unknown =>
  props.role ?? props.accessibilityRole;

function roleOf(view: View): unknown {
  if (isField(view)) return 'textbox';
  if (ownRole(view) === 'header') return 'heading';
  // iOS has no role for a tab: there it is a button in a tab bar.
  const isInTabBar = view.lineage.some((holder) =>
    /^tab(list|bar)$/.test(String(ownRole(holder))),
  );
  return ownRole(view) === 'button' && isInTabBar ? 'tab' : ownRole(view);
}

export const labelOf = ({ props }: View): string =>
  String(props.accessibilityLabel ?? props['aria-label'] ?? '');

/** As a reader sees it: any space is a space, and direction marks are nothing. */
export const plain = (text: string): string =>
  text
    .replace(/[\u200e\u200f\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

const says = (text: string, words: Words): boolean =>
  typeof words === 'string'
    ? plain(text) === plain(words)
    : words.test(plain(text));

export function findAll(within: View, query: Query): View[] {
  const { role, label, text, testId } = query;
  const isTextAlone = !role && !label && !testId;
  return shownViews(within).filter(
    (view) =>
      (!isTextAlone || isText(view)) &&
      (testId === undefined || view.props.testID === testId) &&
      (label === undefined || says(labelOf(view), label)) &&
      (text === undefined || says(textOf(view), text)) &&
      (role === undefined || roleOf(view) === role),
  );
}
