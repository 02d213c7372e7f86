import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space, themedStyles } from '../theme';

interface Props {
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly children: ReactNode;
}

/** A disc, some lines of text and an action. Wrap it in a Tap to press it. */
export function ListRow({ leading, trailing, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>{children}</View>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingVertical: space.inner,
  },
  text: { flex: 1, gap: space.hair },
  divider: { height: 1, backgroundColor: colours.tint },
}));
