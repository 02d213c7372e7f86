import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { Tap } from '@/core/widgets/tap';
import { walkAt, type Door } from '@/features/advice/domain/doors';
import { stationEnd, type Side } from '@/features/advice/domain/end';
import { withQuery } from '@/features/advice/domain/end-link';
import { walkAddress } from '@/features/geo/domain/geo-link';
import { stationOf } from '@/features/network/domain/lookup';
import { stationAddress } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { useJourneyWords } from '../use-journey-words';
import { LadderLine, TrackIcon } from './ladder-line';
import { useLadderStyles } from './ladder-styles';

interface Props {
  readonly side: Side;
  readonly door: Door;
  readonly stationId: string;
  /** When the rider must be on that station's platform, or leaves the train there. */
  readonly platformTime?: ServiceTime;
}

/** The way between a point and its station. It opens the map or, if too far to walk, the buses and taxis. */
export function DoorRung({
  side,
  door,
  stationId,
  platformTime,
}: Props): ReactNode {
  const t = useStrings('route');
  const styles = useLadderStyles();
  const formats = useFormats();
  const words = useJourneyWords();
  const walk = walkAt(door, stationOf(useBundle(), stationId));
  if (!walk) return null;

  const isFar = walk.kind === 'far';
  const way = words.walkTo(
    walk,
    side === 'to' ? words.end(door) : words.station(stationId),
  );
  const text = isFar ? [way, t('busesAndTaxis')].join(t('separator')) : way;
  const time =
    isFar || platformTime === undefined
      ? undefined
      : platformTime + (side === 'to' ? walk.minutes : -walk.minutes);
  const address = isFar
    ? withQuery(stationAddress(stationId), { tab: 'bus' })
    : walkAddress({
        from: stationEnd(stationId),
        to: stationEnd(stationId),
        [side]: door.end,
      });
  return (
    <Tap
      label={formats.list(
        time === undefined ? [text] : [text, formats.time(time)],
      )}
      onPress={() => router.navigate(address)}
      style={[styles.rung, styles.centred]}
    >
      <LadderLine
        marker={<TrackIcon name={isFar ? 'directions-bus' : 'place'} />}
        time={time}
      >
        {text}
      </LadderLine>
    </Tap>
  );
}
