import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius, size, space, themedStyles, typeScale } from '../theme';
import { AppText } from './app-text';
import { BackButton } from './back-button';

interface Props {
  readonly title: string;
  readonly hasBackButton?: boolean;
  /** Round buttons, filled with paper, at the slab's end. */
  readonly actions?: ReactNode;
  /** Smaller lines under the title. */
  readonly children?: ReactNode;
  /** Lines that need the slab's whole width. */
  readonly footer?: ReactNode;
}

const SLAB_MARGINS = 4 * space.gutter;
const BUTTON_ROOM = size.target + space.inner;
/** A bold letter's usual width, as a share of the font size. */
const LETTER_WIDTH = 0.6;

const MAX_SCALE = 1.5;

/** Large on one line where that fits, and never so large that a word splits. */
function fitted(
  title: string,
  room: number,
): { size: keyof typeof typeScale; maxFontSizeMultiplier: number } {
  const spare = (letters: number, tried: keyof typeof typeScale): number =>
    room / (letters * LETTER_WIDTH * typeScale[tried].fontSize);
  const longest = Math.max(...title.split(' ').map((word) => word.length));
  const smaller = spare(longest, 'heading') >= 1 ? 'heading' : 'row';
  const chosen = spare(title.length, 'title') >= 1 ? 'title' : smaller;
  const scale = Math.min(MAX_SCALE, spare(longest, chosen));
  return { size: chosen, maxFontSizeMultiplier: Math.max(1, scale) };
}

export function TitleSlab({
  title,
  hasBackButton = false,
  actions,
  children,
  footer,
}: Props): ReactNode {
  const styles = useStyles();
  const buttons = Number(hasBackButton) + Number(Boolean(actions));
  const room =
    useWindowDimensions().width - SLAB_MARGINS - buttons * BUTTON_ROOM;
  return (
    <View style={styles.slab}>
      <View style={styles.head}>
        {hasBackButton && <BackButton />}
        <View style={styles.text}>
          <AppText role="heading" {...fitted(title, room)} weight="bold">
            {title}
          </AppText>
          {children}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slab: {
    minHeight: 78,
    justifyContent: 'center',
    gap: space.inner,
    padding: space.gutter,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  footer: { gap: space.hair },
  text: { flex: 1, gap: space.hair },
  actions: { flexDirection: 'row', gap: space.snug },
}));
