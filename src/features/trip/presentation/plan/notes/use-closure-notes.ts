import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import type { Advice } from '@/features/advice/domain/advise-trip';
import type { ClosedEnd } from '@/features/advice/domain/hindrance';
import { noticesFor } from '@/features/closures/domain/notices-for';
import { useAvoided } from '@/features/closures/presentation/use-avoided';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useMomentWords } from '@/features/closures/presentation/use-moment-words';
import type { ServiceNotice } from '@/features/updates/domain/manifest';
import { noticeText } from '@/features/updates/domain/service-notices';

import { showLink } from '../../show-link';
import { useJourneyWords } from '../../use-journey-words';
import type { TripNote } from './trip-note';

interface ClosureNotes {
  /** Why this is not the journey that the timetable alone would give. */
  readonly hindrance: TripNote | null;
  /** The other notices for its times, lines and stations. */
  readonly notices: readonly ServiceNotice[];
  /** The stations that the rider avoids, each with its undo. */
  readonly avoided: readonly TripNote[];
  /** The avoided stations that were in the way come first. */
  readonly isChangedByAvoiding: boolean;
}

export function useClosureNotes(advice: Advice): ClosureNotes {
  const t = useStrings('route');
  const closures = useStrings('closures');
  const language = useLanguage();
  const formats = useFormats();
  const words = useJourneyWords();
  const moment = useMomentWords();
  const { bundle, notices } = useDisruptions();
  const { stationIds, undo } = useAvoided();
  const { link, day, request, journey, shown, hindrance } = advice;

  const causes = notices.filter(({ id }) => hindrance?.closureIds.includes(id));
  const reasons = causes.map((notice) => noticeText(language, notice));
  if (shown && causes.some(({ effect }) => effect === 'suspended')) {
    reasons.push(closures('timesMayDiffer'));
  }

  function closedEndNote({
    side,
    until,
    nearestOpen,
  }: ClosedEnd): Partial<TripNote> {
    const field = `${side}StationId` as const;
    const station = words.station(request[field]);
    return {
      title:
        until === null
          ? t('avoiding', { station })
          : t('closedUntil', { station, until: moment(day.date, until) }),
      action: nearestOpen
        ? {
            label: t('useStation', {
              station: words.station(nearestOpen.station.id),
              distance: formats.distance(nearestOpen.walk.metres),
            }),
            onPress: () =>
              showLink({ ...link, [field]: nearestOpen.station.id }),
          }
        : undefined,
    };
  }

  const avoidedIds = advice.now !== null && advice.now < 0 ? [] : stationIds;
  const isInTheWay = (id: string): boolean =>
    hindrance?.avoidedIds.includes(id) ?? false;
  return {
    hindrance:
      hindrance && (hindrance.closedEnd || causes.length > 0)
        ? {
            icon: 'block',
            tone: shown && !hindrance.closedEnd ? 'warning' : 'danger',
            title: t(shown ? 'changedByClosure' : 'stoppedByClosure'),
            text: reasons.join(' ') || undefined,
            ...(hindrance.closedEnd && closedEndNote(hindrance.closedEnd)),
          }
        : null,
    notices: noticesFor(bundle, notices, {
      date: day.date,
      from: journey.depart ?? request.when.time,
      until: journey.arrive ?? request.when.time,
      lineIds: journey.legs.map(({ lineId }) => lineId),
      stationIds: journey.legs.flatMap((leg) => leg.stationIds),
    }).filter((notice) => !causes.includes(notice)),
    avoided: [...avoidedIds]
      .sort((a, b) => Number(isInTheWay(b)) - Number(isInTheWay(a)))
      .map((id) => ({
        icon: 'block',
        text: t(isInTheWay(id) ? 'changedByAvoiding' : 'avoiding', {
          station: words.station(id),
        }),
        action: { label: closures('stopAvoiding'), onPress: () => undo(id) },
      })),
    isChangedByAvoiding: avoidedIds.some(isInTheWay),
  };
}
