import { labelIn, nameIn, type Language } from '@/core/domain/language';
import { stringsIn } from '@/core/i18n/strings';
import { formatsIn } from '@/core/i18n/formats';
import type { Bundle, Line, Station } from '@/features/network/domain/bundle';
import type { LocalTime } from '@/features/network/domain/calendar';
import { noticeText } from '@/features/updates/domain/service-notices';

import { extentOf, type Extent } from '../domain/extent';
import { tellPeriod, type Period } from '../domain/period';
import type { NoTrain, Stoppage } from '../domain/stoppage';
import { periodWords } from './period-words';

/** The one place that says why a train is missing. `date` is what the stoppage's times count from. */
export interface ReasonWords {
  /** A few words, for a title or a row: "Closed until 14:00". */
  headline(noTrain: NoTrain, date: string): string;
  /** What is shut, and when: "Baharestan is closed until 14:00." */
  sentence(stoppage: Stoppage, date: string): string;
  /** The operator's own words, if there are any, ended so that ours may follow. */
  detail(stoppage: Stoppage): string | undefined;
  /** That times may differ, where a suspension leaves part of its line running. */
  caveat(stoppage: Stoppage): string | undefined;
  /** The title of a notice that shuts nothing: "Service notice, until 16:00". */
  noticeTitle(period: Period, date: string): string;
}

const ENDS_A_SENTENCE = /[.!?؟…]["'”’»)]*$/;

function asSentence(text: string): string {
  const trimmed = text.trim();
  return ENDS_A_SENTENCE.test(trimmed) ? trimmed : `${trimmed}.`;
}

export function reasonWords(
  bundle: Bundle,
  language: Language,
  now: LocalTime,
): ReasonWords {
  const t = stringsIn(language, 'closures');
  const when = (period: Period, date: string): string =>
    periodWords(language, tellPeriod(period, date, now), now.date);

  function names(named: readonly (Station | Line)[]): string {
    const all = named.map((it) => nameIn(language, it));
    const last = all[all.length - 1];
    if (all.length === 1) return last;
    return t('and', {
      others: formatsIn[language].list(all.slice(0, -1)),
      last,
    });
  }

  function say(stoppage: Stoppage, extent: Extent, date: string): string {
    const { reason } = stoppage;
    const period = when(stoppage, date);
    const isOver = tellPeriod(stoppage, date, now).tense === 'over';
    const [is, are] = isOver ? [t('was'), t('were')] : [t('is'), t('are')];
    switch (extent.kind) {
      case 'stations': {
        const stations = names(extent.stations);
        if (reason === 'avoided') return t('avoiding', { stations, period });
        return extent.stations.length === 1
          ? t('stationClosed', { stations, is, period })
          : t('stationsClosed', { stations, are, period });
      }
      case 'platforms': {
        const [stations, lines] = [extent.stations, extent.lines].map(names);
        return t('platformsClosed', { stations, lines, are, period });
      }
      case 'stretch': {
        const [line, ends] = [[extent.line], extent.ends].map(names);
        return t('stretchSuspended', { line, ends, is, period });
      }
      case 'lines': {
        const lines = names(extent.lines);
        if (reason === 'cancelled')
          return t('linesCancelled', { lines, are, period });
        return t(reason === 'closed' ? 'linesClosed' : 'linesSuspended', {
          lines,
          is: extent.lines.length === 1 ? is : are,
          period,
        });
      }
    }
  }

  function headline(noTrain: NoTrain, date: string): string {
    if (noTrain.reason === 'over') return t('over');
    const extent = extentOf(bundle, noTrain).at(0);
    const period = when(noTrain, date);
    if (noTrain.reason === 'avoided') {
      return extent?.kind === 'stations'
        ? t('avoided', { stations: names(extent.stations) })
        : t('closed', { period });
    }
    const isPlatforms = extent?.kind === 'platforms';
    return t(isPlatforms ? 'platforms' : noTrain.reason, { period });
  }

  const noticeTitle = (period: Period, date: string): string =>
    t('notice', { period: when(period, date) });

  return {
    headline,
    noticeTitle,
    sentence: (stoppage, date) =>
      extentOf(bundle, stoppage)
        .map((extent) => say(stoppage, extent, date))
        .join(' ') || asSentence(noticeTitle(stoppage, date)),
    detail(stoppage) {
      if (stoppage.reason === 'avoided') return undefined;
      return asSentence(
        stoppage.reason === 'cancelled'
          ? labelIn(language, stoppage.service)
          : noticeText(language, stoppage.notice),
      );
    },
    caveat: (stoppage) =>
      extentOf(bundle, stoppage).some(({ kind }) => kind === 'stretch')
        ? t('timesMayDiffer')
        : undefined,
  };
}
