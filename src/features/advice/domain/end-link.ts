import { toLatinDigits } from '@/core/domain/digits';

import { isPosition, pinEnd, stationEnd, type End, type Side } from './end';

/** An address's parameters, as the router hands them over. */
export type Params = Readonly<Partial<Record<string, string | string[]>>>;
export type WrittenParams = Readonly<Record<string, string | undefined>>;

/** Forgives spaces, letter case and Persian digits. Empty if it is missing. */
export function readParam(params: Params, name: string): string {
  return toLatinDigits(
    String(params[name] ?? '')
      .trim()
      .toLowerCase(),
  );
}

/** A link that was read may hold any text, so each value is escaped. */
export function withQuery(path: string, params: WrittenParams): string {
  const query = Object.entries(params).flatMap(([name, value]) =>
    value === undefined
      ? []
      : `${name}=${value.replace(/[^:,]+/g, encodeURIComponent)}`,
  );
  return `${path}?${query.join('&')}`;
}

export function endParams(side: Side, end: End): WrittenParams {
  return {
    [side]: end.stationId,
    [`${side}Place`]: end.kind === 'place' ? end.placeId : undefined,
    [`${side}Pin`]:
      end.kind === 'pin' ? `${end.pin.lat},${end.pin.lng}` : undefined,
    ...(end.kind === 'rider' && { here: side }),
  };
}

/** Null for a pin that is no position. Leaves the ids to be checked against the network. */
export function readEnd(params: Params, side: Side): End | null {
  const stationId = readParam(params, side);
  const placeId = readParam(params, `${side}Place`);
  const degrees = readParam(params, `${side}Pin`);
  if (placeId) return { kind: 'place', stationId, placeId };
  if (readParam(params, 'here') === side) return { kind: 'rider', stationId };
  if (!degrees) return stationEnd(stationId);
  const [, lat, lng] = /^([-\d.]+)\s*,\s*([-\d.]+)$/.exec(degrees) ?? [];
  const pin = { lat: Number(lat), lng: Number(lng) };
  return isPosition(pin) ? pinEnd(stationId, pin) : null;
}
