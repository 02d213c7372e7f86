export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

/** The room that a text takes once it is wrapped. */
export interface TextSize extends Size {
  /** A word is wider than the line. */
  readonly breaksAWord: boolean;
  /** It has more lines than `numberOfLines` lets it show. */
  readonly isShortened: boolean;
}

/** Styles arrive flattened among the other props. */
export type Props = Readonly<Record<string, unknown>>;

/** One version of a view. React clones it for each change. */
export interface ShadowNode {
  readonly type: string;
  readonly props: Props;
  readonly children: ShadowNode[];
  readonly view: View;
  /** Worklets take an object with this for a native one, and pass it on whole. */
  readonly REANIMATED_MAGIC_KEY: true;
}

/** What a view keeps from one version to the next. */
export class View {
  /** The version on the screen. */
  node: ShadowNode;
  parent?: View;
  /** Within its parent. Spans of text and a drawing's shapes have none. */
  frame?: Rect;
  textSize?: TextSize;
  /** Set without a commit, by an animation. */
  directProps?: Props;
  scroll: Point = { x: 0, y: 0 };

  constructor(
    readonly tag: number,
    readonly type: string,
    props: Props,
    /** React's own record of it, to which events go. */
    readonly fiber?: object,
  ) {
    this.node = {
      type,
      props,
      children: [],
      view: this,
      REANIMATED_MAGIC_KEY: true,
    };
  }

  get props(): Props {
    const { directProps, node } = this;
    return directProps ? { ...node.props, ...directProps } : node.props;
  }

  get children(): View[] {
    return this.node.children.map(({ view }) => view);
  }

  /** Itself, and each view around it in its window. */
  get lineage(): View[] {
    return this.parent && !isModal(this)
      ? [this, ...this.parent.lineage]
      : [this];
  }
}

const isOfType =
  (pattern: RegExp) =>
  ({ type }: View): boolean =>
    pattern.test(type);

export const isText = isOfType(/^RCT(Text|SelectableText)$/);
export const isSpan = isOfType(/^RCT(RawText|VirtualText)$/);
export const isField = isOfType(/TextInput/);
export const isSwitch = isOfType(/Switch$/);
export const isScroller = isOfType(/ScrollView$/);
export const isModal = isOfType(/ModalHostView$/);
export const isDrawing = isOfType(/^RNSVGSvgView/);
export const isScreen = isOfType(/^RNSScreen$/);
export const isStack = isOfType(/^RNSScreenStack$/);

export const isControl = (view: View): boolean =>
  isField(view) || (view.props.accessible === true && !isText(view));

/** All the text in a view, with a space between separate texts. */
export function textOf(view: View): string {
  if (view.type === 'RCTRawText' || isField(view)) {
    return String(view.props.text ?? '');
  }
  const parts = view.children.map(textOf).filter(Boolean);
  return parts.join(isText(view) || isSpan(view) ? '' : ' ');
}
