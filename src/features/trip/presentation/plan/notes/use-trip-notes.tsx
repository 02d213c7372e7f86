import type { ReactNode } from 'react';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { NoticeNote } from '@/features/closures/presentation/service-notices';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { noticeText } from '@/features/updates/domain/service-notices';

import { useAboardQuestion } from '../../under-way/use-aboard-question';
import type { TripNote } from './trip-note';
import { useClosureNotes } from './use-closure-notes';
import { useTrainNotes } from './use-train-notes';
import { useWalkNotes } from './use-walk-notes';

interface TripNotes {
  /** The one that matters most, if there is any. */
  readonly above: ReactNode;
  readonly below: readonly ReactNode[];
  /** The closures and notices as plain text. */
  readonly warnings: readonly string[];
}

export function useTripNotes(advice: Advice): TripNotes {
  const t = useStrings('route');
  const language = useLanguage();
  const formats = useFormats();
  const { holidaysUntil } = useBundle();
  const { hindrance, notices, avoided, isChangedByAvoiding } =
    useClosureNotes(advice);
  const { noTrain, lastTrain, laterStart, rough } = useTrainNotes(advice);
  const { quickerWalk, betterStation, noTimeToWalk } = useWalkNotes(advice);
  const aboard = useAboardQuestion(advice.link);
  const unknownHolidays: TripNote | false = advice.day.isPastHolidayList && {
    icon: 'event',
    tone: 'warning',
    text: t('pastHolidayList', { date: formats.date(holidaysUntil) }),
  };

  const drawn = (...notes: (TripNote | null | false)[]): ReactNode[] =>
    notes.map(
      (note) => note && <Note key={`${note.title} ${note.text}`} {...note} />,
    );
  const changedBy = avoided.slice(0, Number(isChangedByAvoiding));
  const [above, ...below] = [
    aboard,
    ...drawn(hindrance, ...changedBy),
    advice.now === null && <CityTimeNote key="cityTime" />,
    ...drawn(quickerWalk, noTrain, lastTrain),
    ...notices.map((notice) => <NoticeNote key={notice.id} notice={notice} />),
    ...drawn(unknownHolidays, betterStation, noTimeToWalk, laterStart, rough),
  ].filter(Boolean);

  return {
    above,
    below: [...below, ...drawn(...avoided.slice(changedBy.length))],
    warnings: [
      ...(hindrance
        ? [[hindrance.title, hindrance.text].filter(Boolean).join('\n')]
        : []),
      ...notices.map((notice) => noticeText(language, notice)),
    ],
  };
}
