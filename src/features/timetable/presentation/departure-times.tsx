import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import type { Departure } from '@/features/routing/domain/router';

import { shortEndOf } from '../domain/departures';
import { EXPRESS_ICON, shortMark } from './marks-key';
import { useDepartureWords } from './use-departure-words';

interface Props {
  readonly departures: readonly Departure[];
  readonly next: Departure | undefined;
  /** As given to the MarksKey that explains these times. */
  readonly shortEndIds: readonly string[];
}

/** Times in columns. Most are one text node, so that a whole day draws fast. */
export function DepartureTimes({
  departures,
  next,
  shortEndIds,
}: Props): ReactNode {
  const t = useStrings('timetable');
  const formats = useFormats();
  const words = useDepartureWords();

  function cell(departure: Departure, index: number): ReactNode {
    const mark = shortMark(shortEndIds, shortEndOf(departure));
    const time = formats.time(departure.time) + mark;
    const isNext = departure === next;
    if (!isNext && !departure.express) {
      return (
        <AppText
          key={index}
          size="row"
          {...(mark && {
            role: 'group',
            'aria-label': words.spoken(departure),
          })}
          style={styles.cell}
        >
          {time}
        </AppText>
      );
    }
    const spoken = words.spoken(departure);
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={isNext ? formats.list([t('next'), spoken]) : spoken}
        style={[styles.cell, styles.marked, isNext && styles.next]}
      >
        <AppText size="row" weight={isNext ? 'bold' : 'regular'}>
          {time}
        </AppText>
        {departure.express && <Icon name={EXPRESS_ICON} size={16} />}
      </View>
    );
  }

  return <View style={styles.times}>{departures.map(cell)}</View>;
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: 72, padding: space.tight },
  marked: { flexDirection: 'row', alignItems: 'center' },
  next: {
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colours.brand,
  },
});
