import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import type {
  JourneyAdvice,
  ShortfallAdvice,
} from '@/features/advice/domain/advice';
import { gainOver } from '@/features/advice/domain/options';
import { conditionsAt } from '@/features/advice/domain/rider-conditions';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import { noticesFor } from '@/features/closures/domain/notices-for';
import { NoticeNote } from '@/features/closures/presentation/service-notices';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { showLink } from '@/features/journey/presentation/show-link';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { findStation } from '@/features/network/domain/lookup';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

import { legsOf } from '../use-guide';
import { otherStationIds } from '../use-trip-summary';
import type { TripNote } from './trip-note';
import { useStoppageNote } from './use-stoppage-note';
import { useTrainNote } from './use-train-note';

type ByTrain = JourneyAdvice | ShortfallAdvice;

/** The notices for a result's own times, lines and stations, besides those that changed it. */
export function noticesOn(
  { bundle, notices }: Disruptions,
  advice: ByTrain,
): ServiceNotice[] {
  const legs = legsOf(advice);
  const shown = advice.kind === 'journey' ? advice.shown.journey : null;
  return noticesFor(bundle, notices, {
    date: advice.day.date,
    from: shown?.depart ?? advice.when.time,
    until: shown?.arrive ?? advice.when.time,
    lineIds: legs.map(({ lineId }) => lineId),
    stationIds: legs.flatMap((leg) => leg.stationIds),
  }).filter((notice) => !advice.stoppages.some(({ id }) => id === notice.id));
}

const drawn = (...notes: (TripNote | null | false)[]): ReactNode[] =>
  notes.map(
    (note) => note && <Note key={`${note.icon} ${note.text}`} {...note} />,
  );

/** A result's notes, the one that matters most first. An ordinary trip has none. */
export function useTripNotes(advice: ByTrain): ReactNode[] {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const disruptions = useDisruptions();
  const stoppage = useStoppageNote(advice);
  const train = useTrainNote(advice);
  const { bundle } = disruptions;
  const { link, doors, day, when, timing, conditions } = advice;

  function otherStation(): TripNote | null {
    if (advice.kind !== 'journey') return null;
    const { shown, alternative } = advice;
    const stations = formats.list(
      otherStationIds(doors, shown.journey).map(words.station),
    );
    if (!stations) return null;
    const gain = alternative && gainOver(alternative, shown, when);
    const text = gain
      ? t(`${gain.kind}Via`, {
          stations,
          duration: formats.duration(gain.minutes),
        })
      : t('onlyVia', { stations });
    return { icon: 'alt-route', text };
  }

  function sendersConditions(): TripNote | null {
    const own = conditionsAt(disruptions, { date: day.date, when });
    if (JSON.stringify(own) === JSON.stringify(conditions)) return null;
    const avoided = conditions.avoid
      .filter((id) => findStation(bundle, id))
      .map(words.station);
    const text = [
      t('sendersConditions'),
      avoided.length > 0 &&
        t('withoutStations', { stations: formats.list(avoided) }),
      conditions.extraMinutes > 0 &&
        t('withExtraMinutes', {
          duration: formats.duration(conditions.extraMinutes),
        }),
    ];
    const action = {
      label: t('useOwnConditions'),
      onPress: () => showLink({ ...link, conditions: undefined }),
    };
    return { icon: 'share', text: text.filter(Boolean).join(' '), action };
  }

  return [
    ...drawn(stoppage),
    timing.kind === 'foreignClock' && <CityTimeNote key="cityTime" />,
    ...drawn(train, otherStation()),
    ...noticesOn(disruptions, advice).map((notice) => (
      <NoticeNote key={notice.id} notice={notice} />
    )),
    ...drawn(
      day.isPastHolidayList && {
        icon: 'event',
        tone: 'warning',
        text: t('pastHolidayList', {
          date: formats.date(bundle.holidaysUntil),
        }),
      },
      legsOf(advice).some(({ isRough }) => isRough) && {
        icon: 'info',
        text: t('rough'),
      },
      sendersConditions(),
    ),
  ].filter(Boolean);
}
