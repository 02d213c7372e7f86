import type { ServiceNotice } from '@/features/updates/domain/manifest';
import { isOver } from '@/features/updates/domain/service-notices';

import { byId } from '../lists';
import { LONGEST_USUAL_EFFECT_DAYS } from './date-doubts';
import { describeNotice, describeReplacement } from './describe-notice';
import type { Doubt, Findings } from './doubt';

const DAY_MS = 86_400_000;
/** About what a year that is one out makes of a few days or weeks. */
const NEARLY_A_YEAR_DAYS = 330;

/** What a mistyped year or month would explain. */
function periodFault(notice: ServiceNotice, nowMs: number): string | undefined {
  if (isOver(notice, nowMs)) return undefined;
  const start = Date.parse(notice.validFrom);
  const days = Math.ceil((Date.parse(notice.validUntil) - start) / DAY_MS);
  const most = notice.effect ? LONGEST_USUAL_EFFECT_DAYS : NEARLY_A_YEAR_DAYS;
  if (days > most) return `lasts ${days} days`;
  const daysAhead = Math.floor((start - nowMs) / DAY_MS);
  if (daysAhead > NEARLY_A_YEAR_DAYS) return `starts in ${daysAhead} days`;
}

/**
 * Says what becomes of each notice. Riders rely on those that are served until
 * they are over, so changing or withdrawing one is a doubt, as an odd period is.
 */
export function noticeFindings(
  served: readonly ServiceNotice[] | undefined,
  notices: readonly ServiceNotice[],
  nowMs: number,
): Findings {
  const report = served
    ? []
    : ['There is no manifest in the feed’s folder to compare notices with'];
  const doubts: Doubt[] = [];
  const doubt = ({ id }: ServiceNotice, kind: string, fault: string): void => {
    doubts.push({ name: `${id}-${kind}`, cause: `Notice ${id} ${fault}` });
  };
  const tell = (notice: ServiceNotice, fate: string, more = ''): void => {
    const words = describeNotice(notice, nowMs);
    report.push(`Notice ${notice.id} is ${fate}: it ${words}${more}`);
  };

  const unmatched = new Map(byId(served ?? []));
  for (const notice of notices) {
    const was = unmatched.get(notice.id);
    unmatched.delete(notice.id);
    const replacement = was && describeReplacement(was, notice, nowMs);
    if (was && !replacement) {
      tell(notice, 'unchanged');
      continue;
    }
    tell(notice, was ? 'changed' : 'added', replacement);
    const fault = periodFault(notice, nowMs);
    if (fault) doubt(notice, 'dates', `${fault}: check its years and months`);
    if (was && !isOver(was, nowMs)) {
      doubt(
        was,
        'replaced',
        'is replaced before it is over. Riders are notified once for each id, so give other news another id',
      );
    } else if (
      served &&
      isOver(notice, nowMs) &&
      notice.validUntil !== was?.validUntil
    ) {
      doubt(notice, 'dates', 'is over before it is published');
    }
  }
  for (const notice of unmatched.values()) {
    tell(notice, 'withdrawn');
    if (isOver(notice, nowMs)) continue;
    doubt(notice, 'withdrawn', 'is not over, but notices.csv no longer has it');
  }
  return { report, doubts };
}
