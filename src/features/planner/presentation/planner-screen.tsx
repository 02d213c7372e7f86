import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MINUTES_PER_DAY, parseServiceTime } from '@/core/domain/minutes';
import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { ScrollingScreen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { tripAddress } from '@/features/advice/domain/trip-link';
import type { DayType } from '@/features/network/domain/day-type';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { DayPicker } from '@/features/network/presentation/day-picker';
import { useToday } from '@/features/network/presentation/use-today';

import { EndField } from './end-field';
import { useDrawAhead } from './use-draw-ahead';
import { useNearestStation } from './use-nearest-station';
import { useRecentStations } from './use-recent-stations';
import { useTripFields } from './use-trip-fields';
import { WhenPicker, type WhenDraft } from './when-picker';

export function PlannerScreen(): ReactNode {
  const t = useStrings('planner');
  const route = useStrings('route');
  const today = useToday();
  const { remember } = useRecentStations();
  const fields = useTripFields();
  const nearest = useNearestStation(fields);
  const [when, setWhen] = useState<WhenDraft>({ kind: 'now', typedTime: '' });
  // Null follows the calendar, also over midnight.
  const [dayType, setDayType] = useState<DayType | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  const { from, to } = fields.ends;
  const time = parseServiceTime(when.typedTime);
  const isTimeBad =
    when.kind !== 'now' && (time === null || time > MINUTES_PER_DAY);

  function resultAddress(fromStationId: string, toStationId: string): string {
    return tripAddress({
      fromStationId,
      toStationId,
      dayType,
      when:
        when.kind === 'now' || time === null ? null : { kind: when.kind, time },
    });
  }

  const isComplete =
    from && to && from.stationId !== to.stationId && !isTimeBad;
  useDrawAhead(isComplete ? resultAddress(from.stationId, to.stationId) : null);

  function plan(): void {
    const [fromId, toId] = [fields.settle('from'), fields.settle('to')];
    const isRefused = !fromId || !toId || fromId === toId || isTimeBad;
    setWasRefused(isRefused);
    if (!fromId || !toId) return fields.open(fromId ? 'to' : 'from');
    fields.close();
    if (isRefused) return;

    router.navigate(resultAddress(fromId, toId));
    remember([toId, fromId]);
  }

  function fromError(): string | undefined {
    if (nearest.status === 'failed') return t('locationUnavailable');
    return wasRefused && !from ? t('chooseFrom') : undefined;
  }

  function toError(): string | undefined {
    if (!to) return wasRefused ? t('chooseTo') : undefined;
    return to.stationId === from?.stationId ? route('sameStation') : undefined;
  }

  return (
    <ScrollingScreen>
      <TitleSlab title={t('title')} />
      <EndField side="from" fields={fields} error={fromError()} />
      <EndField side="to" fields={fields} error={toError()} />
      <ButtonRow>
        <Button
          kind="small"
          icon="my-location"
          label={t('nearestStation')}
          isBusy={nearest.status === 'searching'}
          onPress={nearest.start}
        />
        <Button
          kind="small"
          icon="swap-vert"
          label={t('swap')}
          onPress={fields.swap}
        />
      </ButtonRow>
      <WhenPicker
        draft={when}
        onChange={setWhen}
        onSubmit={plan}
        error={wasRefused && isTimeBad ? t('badTime') : undefined}
      />
      <DayPicker
        value={dayType ?? today.dayType}
        onChange={(day) => setDayType(day === today.dayType ? null : day)}
      />
      <Button kind="main" label={t('plan')} onPress={plan} />
      <CityTimeNote />
    </ScrollingScreen>
  );
}
