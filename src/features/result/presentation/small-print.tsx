import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { labelIn } from '@/core/domain/language';
import { LAST_SERVICE_MINUTE } from '@/core/domain/minutes';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import type {
  JourneyAdvice,
  ShortfallAdvice,
} from '@/features/advice/domain/advice';
import { endsOf, wayBack } from '@/features/advice/domain/end';
import { isForNow, tripAddress } from '@/features/advice/domain/trip-link';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import {
  linkToOption,
  showLink,
} from '@/features/journey/presentation/show-link';
import { lineOf } from '@/features/network/domain/lookup';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { joined } from '@/features/trip/domain/correction';
import { storedLink } from '@/features/trip/domain/trip';
import { useChangeTrip } from '@/features/trip/presentation/use-change-trip';
import { WhereButton } from '@/features/trip/presentation/where-button';

import { isLastNear } from '../domain/countdown';
import { legsOf } from './use-guide';
import { takesAsUsual } from './use-trip-summary';

/** What else can be done with a trip, and where its times come from. */
export function SmallPrint({
  advice,
}: {
  advice: JourneyAdvice | ShortfallAdvice;
}): ReactNode {
  const t = useStrings('route');
  const common = useStrings('common');
  const language = useLanguage();
  const formats = useFormats();
  const underWay = useStrings('underWay');
  const disruptions = useDisruptions();
  const changeTrip = useChangeTrip();
  const { bundle } = disruptions;
  const { link, day, when, timing, minutes, last } = advice;
  const timed = advice.kind === 'journey' ? advice : null;
  const shown = timed?.shown.journey;
  // With no later journey there is no strip to hold it.
  const earlier = timed?.later.length === 0 && timed.earlier;

  const { legs: route } =
    advice.kind === 'journey' ? advice.shown.journey : advice.route;

  // The way back from a trip planned ahead starts once the rider is there.
  function showWayBack(): void {
    const time = Math.min(shown?.reach ?? when.time, LAST_SERVICE_MINUTE);
    const later = { date: day.date, when: { kind: 'leaveAt', time } } as const;
    router.push(
      tripAddress({ ...wayBack(link), ...(isForNow(link) ? {} : later) }),
    );
  }

  /** Which timetable the times are from, and the date of its oldest part. */
  function timetable(): string {
    const legs = legsOf(advice);
    const specials = (bundle.specialServices ?? []).filter(({ id }) =>
      legs.some((leg) => leg.specialServiceId === id),
    );
    const usual = legs.filter((leg) => !leg.specialServiceId);
    const [oldest] = usual
      .flatMap((leg) => lineOf(bundle, leg.lineId).timetableDate ?? [])
      .sort();
    const name = formats.list([
      ...(usual.length > 0 || legs.length === 0 ? [common(day.dayType)] : []),
      ...specials.map((it) => labelIn(language, it)),
    ]);
    return oldest
      ? t('timetableOf', { name, date: formats.date(oldest) })
      : t('timetable', { name });
  }

  const lines = [
    shown &&
      !takesAsUsual(shown, minutes) &&
      t('usualSum', { duration: formats.duration(minutes) }),
    timed &&
      last &&
      !isLastNear(timed) &&
      t('lastDeparture', { time: formats.time(last.setOff) }),
    timetable(),
  ];
  return (
    <>
      <ButtonRow>
        {timing.kind === 'today' && (
          <WhereButton
            label={underWay('alreadyOnTheWay')}
            route={route}
            onAnswer={(where) => {
              const goal = { link: storedLink(bundle, link), date: day.date };
              changeTrip(
                joined(disruptions, goal, route, where, timing.now),
                'replaced',
              );
            }}
          />
        )}
        <Button
          kind="small"
          icon="swap-vert"
          label={t('wayBack')}
          onPress={showWayBack}
        />
        {earlier && (
          <Button
            kind="small"
            label={t('earlier')}
            onPress={() => showLink(linkToOption(link, day.date, earlier))}
          />
        )}
        {!isForNow(link) && (
          <Button
            kind="small"
            icon="schedule"
            label={t('backToNow')}
            onPress={() => showLink(endsOf(link))}
          />
        )}
      </ButtonRow>
      {lines.map(
        (line, at) =>
          !!line && (
            <AppText key={at} size="caption" tone="muted">
              {line}
            </AppText>
          ),
      )}
      {timing.kind !== 'foreignClock' && <CityTimeNote />}
    </>
  );
}
