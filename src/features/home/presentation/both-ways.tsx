import type { ReactNode } from 'react';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useWhileShown } from '@/core/navigation/use-is-shown';
import { space, themedStyles } from '@/core/theme';
import { endWords } from '@/features/advice/presentation/end-words';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { outlookAt } from '@/features/favourites/domain/outlook';
import type { UsableTrip } from '@/features/favourites/domain/usable-trips';
import { OutlookRow } from '@/features/favourites/presentation/outlook-row';
import { ownNameOf } from '@/features/favourites/presentation/trip-words';
import type { Position } from '@/features/network/domain/distance';
import { useToday } from '@/features/network/presentation/use-today';

import { isWayBackFirst } from '../domain/home-trips';

interface Props {
  readonly trip: UsableTrip;
  /** The same trip saved the other way, whose name that way then takes. */
  readonly reverse: UsableTrip | undefined;
  readonly rider: Position | null;
  readonly isFirst: boolean;
}

/** A saved trip there and back, a row for each way. */
export function BothWays({ trip, reverse, rider, isFirst }: Props): ReactNode {
  const t = useStrings('favourites');
  const language = useLanguage();
  const formats = useFormats();
  const styles = useStyles();
  const disruptions = useDisruptions();
  const today = useWhileShown(useToday());
  const { bundle } = disruptions;
  const { from, to } = trip.doors;
  const there = outlookAt(disruptions, trip.doors, today);
  const back = outlookAt(disruptions, { from: to, to: from }, today);
  const name = ownNameOf(bundle, trip.record);
  const backName =
    (reverse && ownNameOf(bundle, reverse.record)) ??
    (name && t('namedBack', { name }));
  const ways = [
    { key: 'there', outlook: there, name },
    { key: 'back', outlook: back, name: backName },
  ];
  const isTurned = isWayBackFirst(there, back, rider, today.date);
  return (isTurned ? [ways[1], ways[0]] : ways).map((way, at) => {
    const ends = {
      from: endWords(bundle, way.outlook.doors.from, language),
      to: endWords(bundle, way.outlook.doors.to, language),
    };
    const fromTo = t('fromTo', ends);
    return (
      <OutlookRow
        key={way.key}
        outlook={way.outlook}
        title={t('to', ends)}
        idleDetail={way.name ?? t('from', ends)}
        spokenName={way.name ? formats.list([way.name, fromTo]) : fromTo}
        style={[styles.row, at > 0 ? styles.second : !isFirst && styles.later]}
      />
    );
  });
}

const useStyles = themedStyles((colours) => ({
  row: { paddingVertical: space.tight },
  second: { borderTopWidth: 1, borderColor: colours.tint },
  later: { borderTopWidth: 2, borderColor: colours.outline },
}));
