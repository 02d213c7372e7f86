import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';
import { noticesFor } from '@/features/closures/domain/notices-for';
import { NoticeNote } from '@/features/closures/presentation/service-notices';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { JourneyLadder } from '@/features/journey/presentation/ladder/journey-ladder';
import { useSlabStyles } from '@/features/journey/presentation/slab-styles';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { useSetting } from '@/features/preferences/presentation/use-settings';
import { routerFor } from '@/features/routing/domain/router';

import { afterMissing, trainJustLeft } from '../domain/correction';
import { onTheWayAt, readyFor } from '../domain/position';
import { doorAt, finishOf } from '../domain/trip';
import { conditionsFor } from '../domain/trip-conditions';
import { Behind } from './behind';
import { InstructionSlab } from './instruction-slab';
import { useChangeTrip } from './use-change-trip';
import { useInstructionWords } from './use-instruction-words';
import type { UnderWay } from './use-under-way';
import { WayNote } from './way-note';

/** The Route Result of a trip that has been started. It opens on now. */
export function TripUnderWay(underWay: UnderWay): ReactNode {
  const t = useStrings('underWay');
  const styles = useSlabStyles();
  const formats = useFormats();
  const words = useJourneyWords();
  const disruptions = useDisruptions();
  const instruction = useInstructionWords(underWay);
  const isBuzzing = useSetting('buzzesBeforeStop');
  const { trip, time, position } = underWay;
  const changeTrip = useChangeTrip();

  const { bundle, notices } = disruptions;
  const { legs, done = [], date } = trip;
  const onTheWay = onTheWayAt(trip, time);
  const isAboard = onTheWay?.kind === 'aboard';
  const ahead = legs.slice(position.legIndex);
  const route = [...done, ...legs];
  const missed = trainJustLeft(trip, time);
  const conditions = conditionsFor(disruptions, trip, time);
  const toLetGo = ahead.map((leg, at) => ({
    toLetGo: routerFor(bundle).trainsToLetGo(
      conditions,
      leg,
      Math.max(time, readyFor(trip, position.legIndex + at)),
    ),
  }));
  const others = noticesFor(bundle, notices, {
    date,
    from: time,
    until: Math.max(time, finishOf(bundle, trip).arrive),
    lineIds: ahead.map(({ lineId }) => lineId),
    stationIds: ahead.flatMap((leg) => leg.stationIds),
  }).filter(({ id }) => !trip.changedBy?.includes(id));

  return (
    <>
      <InstructionSlab
        {...instruction}
        showsArrival={!trip.isStranded && ahead.length > 0}
      />
      <WayNote
        {...underWay}
        stoppages={instruction.stoppages}
        onGo={(there) => changeTrip(there, 'replaced')}
      />
      {missed && (
        <View style={styles.spread}>
          <AppText size="detail" tone="muted" style={styles.fitting}>
            {t('trainFrom', {
              time: formats.time(missed.depart),
              station: words.station(missed.fromStationId),
            })}
          </AppText>
          <Deliberate>
            <Button
              kind="small"
              label={t('missed')}
              onPress={() =>
                changeTrip(
                  afterMissing(disruptions, trip, missed, time),
                  'corrected',
                )
              }
            />
          </Deliberate>
        </View>
      )}
      <View>
        <Behind
          legs={route.slice(0, done.length + position.legIndex + 1)}
          time={time}
        />
        {ahead.length > 0 && (
          <JourneyLadder
            legs={ahead}
            from={
              position.kind === 'walkingToStation'
                ? doorAt(bundle, trip, 'from')
                : undefined
            }
            to={trip.isStranded ? undefined : doorAt(bundle, trip, 'to')}
            notes={toLetGo}
            aboardAt={isAboard ? time : undefined}
          />
        )}
      </View>
      {others.map((notice) => (
        <NoticeNote key={notice.id} notice={notice} />
      ))}
      <AppText size="caption" tone="muted">
        {t(isBuzzing ? 'buzzOn' : 'byTheClock')}
      </AppText>
    </>
  );
}
