import type { ReactNode } from 'react';

import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';
import type { ServiceNotice } from '@/features/updates/domain/manifest';
import { noticeText } from '@/features/updates/domain/service-notices';
import { useKnownNotices } from '@/features/updates/presentation/manifest-query';

import { periodOn } from '../domain/stoppage';
import { noticesFor, type Shown } from '../domain/notices-for';
import { useMomentWords } from './use-moment-words';

/** A notice under its period, since it may be shown before it starts. */
export function NoticeNote({ notice }: { notice: ServiceNotice }): ReactNode {
  const t = useStrings('closures');
  const language = useLanguage();
  const moment = useMomentWords();
  const { date, time } = useToday();
  const { from, until } = periodOn(useBundle(), notice, date);
  const period = { from: moment(date, from), until: moment(date, until) };
  const text = noticeText(language, notice);
  return (
    <Note
      icon="campaign"
      tone="warning"
      title={t(from > time ? 'noticeAhead' : 'noticeInForce', period)}
      text={
        notice.effect === 'suspended' ? `${text}\n${t('timesMayDiffer')}` : text
      }
    />
  );
}

type Props = Partial<Shown> & Pick<Shown, 'lineIds' | 'stationIds'>;

/** The notices for some lines and stations: by default, for the rest of today. */
export function ServiceNotices(shown: Props): ReactNode {
  const { date, time } = useToday();
  return noticesFor(useBundle(), useKnownNotices(), {
    date,
    from: time,
    until: MINUTES_PER_DAY - 1,
    ...shown,
  }).map((notice) => <NoticeNote key={notice.id} notice={notice} />);
}

/** Every notice that is not over, those to come included. */
export function AllServiceNotices(): ReactNode {
  const { lines, stations } = useBundle();
  return (
    <ServiceNotices
      until={Infinity}
      lineIds={lines.map(({ id }) => id)}
      stationIds={stations.map(({ id }) => id)}
    />
  );
}
