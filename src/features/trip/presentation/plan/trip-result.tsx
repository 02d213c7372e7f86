import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { useAvoided } from '@/features/closures/presentation/use-avoided';
import { openStation } from '@/features/network/presentation/open-station';
import { useToday } from '@/features/network/presentation/use-today';

import { JourneyLadder } from '../ladder/journey-ladder';
import { StopDialog } from '../ladder/stop-dialog';
import { useRememberShown } from '../under-way/use-kept-trips';
import { AlternativeRow } from './alternative-row';
import { NextJourneys } from './next-journeys';
import { useTripNotes } from './notes/use-trip-notes';
import { ShareButton } from './share-button';
import { TightChangeNote } from './tight-change-note';
import { TripFoot } from './trip-foot';
import { TripSlab } from './trip-slab';
import { useTripSummary } from './use-trip-summary';

/** What a note and a starting place take together with the answer and the first train. */
const CROWDED_HEIGHT = 780;

interface Props {
  readonly advice: Advice;
  readonly sheet: RefObject<ScrollView | null>;
}

export function TripResult({ advice, sheet }: Props): ReactNode {
  const { link, ends, day, journey, tightChanges } = advice;
  const isToday = useToday().date === day.date;
  const summary = useTripSummary(advice, isToday);
  const notes = useTripNotes(advice);
  const [changeId, setChangeId] = useState<string>();
  useRememberShown(advice);

  // The sheet rises over the map where the first train needs the room.
  const { height } = useWindowDimensions();
  const isCrowded = Boolean(ends.from.place && notes.above);
  const raised = isCrowded ? Math.max(0, CROWDED_HEIGHT - height) : 0;
  useEffect(() => {
    if (raised > 0) sheet.current?.scrollTo({ y: raised, animated: false });
  }, [sheet, link, raised]);

  return (
    <>
      <TripSlab
        advice={advice}
        summary={summary}
        isToday={isToday}
        shareButton={
          <ShareButton
            advice={advice}
            summary={summary}
            warnings={notes.warnings}
          />
        }
      />
      <NextJourneys advice={advice} />
      {notes.above}
      <JourneyLadder
        legs={journey.legs}
        ends={ends}
        onStop={isToday ? ({ stationId }) => setChangeId(stationId) : undefined}
        atBoarding={(at) => {
          const tight = tightChanges.find(({ legIndex }) => legIndex === at);
          return tight && <TightChangeNote ifMissed={tight.ifMissed} />;
        }}
      />
      <AlternativeRow advice={advice} />
      {notes.below}
      <TripFoot advice={advice} timetable={summary.timetable} />
      {changeId && (
        <ChangeDialog
          stationId={changeId}
          onDismiss={() => setChangeId(undefined)}
        />
      )}
    </>
  );
}

function ChangeDialog({
  stationId,
  onDismiss,
}: {
  stationId: string;
  onDismiss: () => void;
}): ReactNode {
  const t = useStrings('route');
  const closures = useStrings('closures');
  const { avoid } = useAvoided();
  const closing = (act: (id: string) => void) => (): void => {
    onDismiss();
    act(stationId);
  };
  return (
    <StopDialog stationId={stationId} onDismiss={onDismiss}>
      <Deliberate>
        <Button
          icon="block"
          label={closures('avoid')}
          onPress={closing(avoid)}
        />
      </Deliberate>
      <Button icon="info" label={t('details')} onPress={closing(openStation)} />
    </StopDialog>
  );
}
