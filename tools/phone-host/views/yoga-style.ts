import {
  Align,
  Direction,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

import type { Props } from './view';

type Length = number | `${number}%`;
type Setter = (node: Node, value: never) => unknown;

/** The member of one of Yoga's enums that a style's word, such as "flex-end", names. */
function member<Value>(choices: Record<string, Value | string>, word: string) {
  const name = Object.keys(choices).find(
    (key) => key.toLowerCase() === word.replaceAll('-', ''),
  );
  if (!name) throw new Error(`Yoga has no "${word}".`);
  return choices[name] as Value;
}

const SIDES = {
  Top: Edge.Top,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Right: Edge.Right,
  Start: Edge.Start,
  End: Edge.End,
};

const EDGES = {
  ...SIDES,
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  Block: Edge.Vertical,
  InlineStart: Edge.Start,
  InlineEnd: Edge.End,
  BlockStart: Edge.Top,
  BlockEnd: Edge.Bottom,
};

const SETTERS: Record<string, Setter> = {
  alignContent: (node, word) => node.setAlignContent(member(Align, word)),
  alignItems: (node, word) => node.setAlignItems(member(Align, word)),
  alignSelf: (node, word) => node.setAlignSelf(member(Align, word)),
  direction: (node, word) => node.setDirection(member(Direction, word)),
  display: (node, word) => node.setDisplay(member(Display, word)),
  flexDirection: (node, word) =>
    node.setFlexDirection(member(FlexDirection, word)),
  flexWrap: (node, word) => node.setFlexWrap(member(Wrap, word)),
  justifyContent: (node, word) => node.setJustifyContent(member(Justify, word)),
  overflow: (node, word) => node.setOverflow(member(Overflow, word)),
  position: (node, word) => node.setPositionType(member(PositionType, word)),
  aspectRatio: (node, ratio) => node.setAspectRatio(ratio),
  flex: (node, share) => node.setFlex(share),
  flexGrow: (node, share) => node.setFlexGrow(share),
  flexShrink: (node, share) => node.setFlexShrink(share),
  flexBasis: (node, length) => node.setFlexBasis(length),
  gap: (node, length) => node.setGap(Gutter.All, length),
  rowGap: (node, length) => node.setGap(Gutter.Row, length),
  columnGap: (node, length) => node.setGap(Gutter.Column, length),
  width: (node, length) => node.setWidth(length),
  height: (node, length) => node.setHeight(length),
  minWidth: (node, length) => node.setMinWidth(length),
  minHeight: (node, length) => node.setMinHeight(length),
  maxWidth: (node, length) => node.setMaxWidth(length),
  maxHeight: (node, length) => node.setMaxHeight(length),
};

for (const [name, edge] of Object.entries(EDGES)) {
  const inset = (node: Node, length: Length) => node.setPosition(edge, length);
  SETTERS[`margin${name}`] = (node, length) => node.setMargin(edge, length);
  SETTERS[`padding${name}`] = (node, length) => node.setPadding(edge, length);
  SETTERS[`border${name}Width`] = (node, width) => node.setBorder(edge, width);
  SETTERS[`inset${name}`] = inset;
  if (name in SIDES) SETTERS[name.toLowerCase()] = inset;
}

export const affectsLayout = (prop: string): boolean => prop in SETTERS;

export function applyStyle(node: Node, props: Props): void {
  for (const [name, value] of Object.entries(props)) {
    const isUnset = value === null || value === undefined || value === 'auto';
    // Only for a margin does "auto" differ from saying nothing.
    const isAutoMargin = value === 'auto' && name.startsWith('margin');
    if (!isUnset || isAutoMargin) SETTERS[name]?.(node, value as never);
  }
}
