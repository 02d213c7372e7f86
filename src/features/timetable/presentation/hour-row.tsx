import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles, useColours } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';

import { shortEndOf } from '../domain/departures';
import type { ListedTrain } from '../domain/listed-trains';
import { EXPRESS_ICON, shortMark } from './marks-key';
import { useDepartureWords } from './use-departure-words';

interface Props {
  readonly hour: number;
  readonly trains: readonly ListedTrain[];
  readonly next: ListedTrain | undefined;
  /** As the MarksKey that explains these times has them. */
  readonly shortEndIds: readonly string[];
}

/** An hour's trains. Each is one view, unless it carries the express sign. */
export function HourRow({ hour, trains, next, shortEndIds }: Props): ReactNode {
  const t = useStrings('timetable');
  const styles = useStyles();
  const colours = useColours();
  const formats = useFormats();
  const words = useDepartureWords();

  function cell(train: ListedTrain, index: number): ReactNode {
    const { express, lostTo } = train;
    const mark = shortMark(shortEndIds, shortEndOf(train));
    const isNext = train === next;
    const spoken = (isNext || express || lostTo || mark) && {
      role: 'group' as const,
      'aria-label': formats.list([
        ...(isNext ? [t('next')] : []),
        words.spoken(train),
        ...(lostTo ? [t('notRunning')] : []),
      ]),
    };
    const box = [styles.cell, isNext && styles.next];
    const time = (
      <AppText
        key={index}
        size="row"
        weight={isNext ? 'bold' : 'regular'}
        tone={isNext ? 'black' : lostTo ? 'muted' : 'ink'}
        {...(!express && spoken)}
        style={[!express && box, lostTo && styles.lost]}
      >
        {formats.time(train.time) + mark}
      </AppText>
    );
    if (!express) return time;
    return (
      <View key={index} accessible {...spoken} style={[box, styles.signed]}>
        {time}
        <Icon
          name={EXPRESS_ICON}
          size={16}
          colour={isNext ? colours.black : lostTo && colours.muted}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-level={2}
        size="row"
        weight="bold"
        tone="muted"
        style={styles.hour}
      >
        {formats.time(hour * 60).slice(0, 2)}
      </AppText>
      <View style={styles.times}>{trains.map(cell)}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    gap: space.snug,
    paddingVertical: space.snug,
    borderTopWidth: 1,
    borderTopColor: colours.tint,
  },
  hour: { minWidth: 32, paddingVertical: space.tight },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: 72, padding: space.tight },
  signed: { flexDirection: 'row', alignItems: 'center' },
  lost: { textDecorationLine: 'line-through' },
  next: {
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colours.brand,
  },
}));
