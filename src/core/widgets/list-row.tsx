import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space, themedStyles } from '../theme';
import { wholeWords } from './whole-words';

interface Props {
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly children: ReactNode;
}

/** A disc, some lines of text and an action. Wrap it in a Tap to press it. */
export function ListRow({ leading, trailing, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[wholeWords.row, styles.row]}>
      {leading}
      <View style={[wholeWords.text, styles.text]}>{children}</View>
      {trailing}
    </View>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: 56,
    gap: space.inner,
    paddingVertical: space.inner,
  },
  text: { gap: space.hair },
  divider: { height: 1, backgroundColor: colours.tint },
}));
