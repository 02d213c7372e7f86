import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAlert } from '../access/announce';
import { radius, space, themedStyles, useColours } from '../theme';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Deliberate } from './tap';

interface Props {
  readonly icon: IconName;
  readonly tone?: 'plain' | 'good' | 'warning' | 'danger';
  readonly title?: string;
  readonly text?: string;
  readonly action?: { label: string; onPress: () => void };
}

/** A remark that stays in the page. Warnings and dangers are announced. */
export function Note({
  icon,
  tone = 'plain',
  title,
  text,
  action,
}: Props): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const isUrgent = tone === 'warning' || tone === 'danger';
  useAlert(isUrgent ? [title, text].filter(Boolean).join('\n') : '');
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      style={[styles.note, styles[tone]]}
    >
      <Icon
        name={icon}
        colour={tone === 'danger' ? colours.danger : colours.ink}
      />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText
            size="row"
            weight="bold"
            tone={tone === 'danger' ? 'danger' : 'ink'}
          >
            {title}
          </AppText>
        )}
        {text !== undefined && <AppText size="detail">{text}</AppText>}
        {action && (
          <Deliberate>
            <Button kind="small" {...action} style={styles.action} />
          </Deliberate>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  note: {
    flexDirection: 'row',
    gap: space.inner,
    padding: space.inner,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
  },
  plain: { backgroundColor: colours.faintTint },
  good: { backgroundColor: colours.brandWash },
  warning: { backgroundColor: colours.warningWash },
  danger: { backgroundColor: colours.dangerWash },
  text: { flex: 1, gap: space.hair, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.tight,
    backgroundColor: colours.paper,
  },
}));
