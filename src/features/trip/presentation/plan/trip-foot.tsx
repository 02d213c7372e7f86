import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { endsOf, isForNow, wayBack } from '@/features/advice/domain/trip-link';
import { walkAt } from '@/features/advice/domain/walks';
import { SaveTripButton } from '@/features/favourites/presentation/save-trip-button';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';

import { showLink } from '../show-link';
import { RouteGuide } from './route-guide';

interface Props {
  readonly advice: Advice;
  readonly timetable: string;
}

/** What else can be done with a trip, and where its times come from. */
export function TripFoot({ advice, timetable }: Props): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const { link, ends, day, request, journey, shown, lastDeparture } = advice;

  // The way back from a trip planned ahead starts once the rider could be back at its station.
  function showWayBack(): void {
    const time = shown
      ? shown.journey.arrive + 2 * walkAt(ends.to)
      : request.when.time;
    const later = { date: day.date, when: { kind: 'leaveAt', time } } as const;
    showLink({ ...wayBack(link), ...(isForNow(link) ? {} : later) });
  }

  return (
    <>
      <RouteGuide journey={journey} />
      <ButtonRow>
        <Button
          kind="small"
          icon="swap-vert"
          label={t('wayBack')}
          onPress={showWayBack}
        />
        <SaveTripButton {...endsOf(link)} />
        {!isForNow(link) && (
          <Button
            kind="small"
            icon="schedule"
            label={t('backToNow')}
            onPress={() => showLink(endsOf(link))}
          />
        )}
      </ButtonRow>
      {shown && lastDeparture !== null && (
        <AppText size="caption" tone="muted">
          {t('lastDeparture', { time: formats.time(lastDeparture) })}
        </AppText>
      )}
      <AppText size="caption" tone="muted">
        {timetable}
      </AppText>
      {advice.now !== null && <CityTimeNote />}
    </>
  );
}
