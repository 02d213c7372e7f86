import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { palettes, radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';

import { shortEndOf } from '../domain/departures';
import type { ListedTrain } from '../domain/listed-trains';
import { EXPRESS_ICON, shortMark, STRUCK_OUT } from './marks-key';
import { useDepartureWords } from './use-departure-words';

interface Props {
  readonly hour: number;
  readonly trains: readonly ListedTrain[];
  readonly next: ListedTrain | undefined;
  /** As the MarksKey that explains these times has them. */
  readonly shortEndIds: readonly string[];
}

/** An hour's trains. Each is one view, its marks included. */
export function HourRow({ hour, trains, next, shortEndIds }: Props): ReactNode {
  const t = useStrings('timetable');
  const styles = useStyles();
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
    return (
      <AppText
        key={index}
        size="row"
        weight={isNext ? 'bold' : 'regular'}
        tone={isNext ? 'black' : lostTo ? 'muted' : 'ink'}
        {...spoken}
        style={[styles.cell, isNext && styles.next, lostTo && STRUCK_OUT]}
      >
        {formats.time(train.time) + mark}
        {express && (
          <Icon
            name={EXPRESS_ICON}
            size={16}
            colour={isNext ? palettes.light.ink : undefined}
          />
        )}
      </AppText>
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
  next: {
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colours.brand,
  },
}));
