import type { ServiceNotice } from '@/features/updates/domain/manifest';
import { isOver } from '@/features/updates/domain/service-notices';

const onCityClocks = (instant: string): string =>
  instant.slice(0, 16).replace('T', ' ');

function effectOf({ effect, lineIds, stationIds }: ServiceNotice): string {
  const lines = `line ${lineIds.join(', ')}`;
  if (effect === 'closed') {
    const platforms = lineIds.length > 0 ? ` on ${lines}` : '';
    return `closes ${stationIds.join(', ')}${platforms}`;
  }
  if (effect === 'suspended') {
    return stationIds.length > 0
      ? `suspends ${lines} between ${stationIds.join(' and ')}`
      : `suspends all of ${lines}`;
  }
  const subjects = [...lineIds.map((id) => `line ${id}`), ...stationIds];
  return `is text only, about ${subjects.join(', ') || 'the whole network'}, and changes no route,`;
}

/** Reads a notice back, so that a forgotten effect or a wrong date is seen. */
export function describeNotice(notice: ServiceNotice, nowMs: number): string {
  const { validFrom, validUntil } = notice;
  const over = isOver(notice, nowMs) ? ' (already over)' : '';
  return `${effectOf(notice)} from ${onCityClocks(validFrom)} until ${onCityClocks(validUntil)}${over}`;
}

/** What a notice was, in so far as it differs now. Empty if it does not. */
export function describeReplacement(
  was: ServiceNotice,
  notice: ServiceNotice,
  nowMs: number,
): string {
  const before = describeNotice(was, nowMs);
  const texts = (['textEn', 'textFa'] as const)
    .filter((text) => was[text] !== notice[text])
    .map((text) => `; it says "${notice[text]}" (was "${was[text]}")`);
  const isAlike = before === describeNotice(notice, nowMs);
  return (isAlike ? '' : ` (was: ${before})`) + texts.join('');
}
