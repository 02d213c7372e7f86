import type { Position } from '@/features/network/domain/distance';

const STREET_ZOOM = 17;

/** Android's form ends the label at a bracket, so those are escaped too. */
function escaped(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** A link that drops a pin at the position, and never searches for the label. */
export function mapsLink(
  platform: string,
  { lat, lng }: Position,
  label: string,
): string {
  const at = `${lat},${lng}`;
  if (platform === 'android') return `geo:${at}?q=${at}(${escaped(label)})`;
  if (platform === 'ios') {
    return `https://maps.apple.com/?ll=${at}&q=${escaped(label)}`;
  }
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=${STREET_ZOOM}/${lat}/${lng}`;
}
