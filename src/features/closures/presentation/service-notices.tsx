import type { ReactNode } from 'react';

import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import { useLanguage } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';
import type { ServiceNotice } from '@/features/updates/domain/manifest';
import { noticeText } from '@/features/updates/domain/service-notices';
import { useKnownNotices } from '@/features/updates/presentation/use-known-notices';

import {
  cancellationsFor,
  noticesFor,
  type Shown,
} from '../domain/notices-for';
import { periodOn, stoppagesByNotice, type Stoppage } from '../domain/stoppage';
import { useReasonWords } from './use-reason-words';

/** What is shut and when, over the operator's own words. */
function StoppageNote({
  stoppage,
  date,
}: {
  stoppage: Stoppage;
  date: string;
}): ReactNode {
  const words = useReasonWords();
  return (
    <Note
      icon="block"
      tone="warning"
      title={words.sentence(stoppage, date)}
      text={[words.detail(stoppage), words.caveat(stoppage)]
        .filter(Boolean)
        .join('\n')}
    />
  );
}

/** A notice under its period, since it may be shown before it starts. */
export function NoticeNote({ notice }: { notice: ServiceNotice }): ReactNode {
  const bundle = useBundle();
  const language = useLanguage();
  const words = useReasonWords();
  const { date } = useToday();
  const stoppage = stoppagesByNotice(bundle, notice, date).at(0);
  if (stoppage) return <StoppageNote stoppage={stoppage} date={date} />;
  return (
    <Note
      icon="campaign"
      tone="warning"
      title={words.noticeTitle(periodOn(bundle, notice, date), date)}
      text={noticeText(language, notice)}
    />
  );
}

type Props = Partial<Shown> & Pick<Shown, 'lineIds' | 'stationIds'>;

/** The notices and cancellations for some lines and stations: by default, for the rest of today. */
export function ServiceNotices(props: Props): ReactNode {
  const bundle = useBundle();
  const notices = useKnownNotices();
  const { date, time } = useToday();
  const shown = { date, from: time, until: MINUTES_PER_DAY - 1, ...props };
  return [
    ...cancellationsFor(bundle, shown).map((it) => (
      <StoppageNote key={it.id} stoppage={it} date={shown.date} />
    )),
    ...noticesFor(bundle, notices, shown).map((notice) => (
      <NoticeNote key={notice.id} notice={notice} />
    )),
  ];
}

/** Every notice and cancellation that is not over, those to come included. */
export function AllServiceNotices(): ReactNode {
  const { lines } = useBundle();
  const notices = useKnownNotices();
  // A notice may name what only a later bundle has.
  const named = (key: 'lineIds' | 'stationIds'): string[] =>
    notices.flatMap((notice) => notice[key]);
  return (
    <ServiceNotices
      until={Infinity}
      lineIds={[...lines.map(({ id }) => id), ...named('lineIds')]}
      stationIds={named('stationIds')}
    />
  );
}
