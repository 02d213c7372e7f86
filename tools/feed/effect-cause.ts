import type { Bundle, Line } from '@/features/network/domain/bundle';
import { addDays } from '@/features/network/domain/calendar';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

/** Anything longer is more likely a mistyped year, and belongs in the tables. */
const MAX_DAYS = 366;

function closedCause(
  stationIds: readonly string[],
  lines: readonly Line[],
): string | undefined {
  if (stationIds.length === 0) {
    return 'closed needs the stations that close. To stop a whole line, write suspended';
  }
  if (lines.length === 0) return undefined;
  const stray = stationIds.find(
    (id) => !lines.some((line) => line.stationIds.includes(id)),
  );
  if (stray) return `${stray} is on none of the notice’s lines`;
  const idle = lines.find(
    (line) => !stationIds.some((id) => line.stationIds.includes(id)),
  );
  return idle && `line ${idle.id} calls at none of the notice’s stations`;
}

function suspendedCause(
  stationIds: readonly string[],
  lines: readonly Line[],
): string | undefined {
  if (lines.length === 0) return 'suspended needs the lines that stop';
  if (stationIds.length !== 0 && stationIds.length !== 2) {
    return 'suspended takes the two stations at the ends of the stretch, or none for the whole line. To shut a station, write closed';
  }
  for (const line of lines) {
    const stray = stationIds.find((id) => !line.stationIds.includes(id));
    if (stray) return `${stray} is not on line ${line.id}`;
  }
}

/** Why a notice's effect would not do what its row says, if it would not. */
export function effectCause(
  { effect, lineIds, stationIds, validFrom, validUntil }: ServiceNotice,
  bundle: Bundle,
): string | undefined {
  if (!effect) return undefined;
  if (validUntil.slice(0, 10) > addDays(validFrom.slice(0, 10), MAX_DAYS)) {
    return `an effect lasts ${MAX_DAYS} days at most: check valid_from and valid_until`;
  }
  const lines = bundle.lines.filter(({ id }) => lineIds.includes(id));
  const causeOf = effect === 'closed' ? closedCause : suspendedCause;
  return causeOf(stationIds, lines);
}
