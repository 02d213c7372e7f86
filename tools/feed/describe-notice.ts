import type { ServiceNotice } from '@/features/updates/domain/manifest';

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
  return 'is text only, and changes no route,';
}

/** Reads a notice back, so that a forgotten effect or a wrong date is seen. */
export function describeNotice(notice: ServiceNotice, nowMs: number): string {
  const { id, validFrom, validUntil } = notice;
  const over = Date.parse(validUntil) <= nowMs ? ' (already over)' : '';
  return `Notice ${id} ${effectOf(notice)} from ${onCityClocks(validFrom)} until ${onCityClocks(validUntil)}${over}`;
}
