import { areOneDoor, doorOf, doorsOf } from '@/features/advice/domain/doors';
import {
  type End,
  type Side,
  type TripEnds,
} from '@/features/advice/domain/end';
import { readEnd, type Params } from '@/features/advice/domain/end-link';
import type { Fix } from '@/features/location/domain/fix';
import type { Bundle } from '@/features/network/domain/bundle';
import { settle } from '@/features/search/domain/settle';

import { endOf } from './trip-end';

export const SIDES = ['from', 'to'] as const;

/** A picked end, or else the text typed so far. */
export interface Field {
  readonly end: End | null;
  readonly text: string;
  /** The rider tried to go on, and must choose here first. */
  readonly isAsking: boolean;
}

export interface TripForm extends Readonly<Record<Side, Field>> {
  /** The field whose suggestions show. Blur keeps it, or none could be tapped. */
  readonly openSide: Side | null;
}

const BLANK: Field = { end: null, text: '', isAsking: false };
export const BLANK_FORM: TripForm = { from: BLANK, to: BLANK, openSide: null };

export const otherSide = (side: Side): Side =>
  side === 'from' ? 'to' : 'from';

export const isBlank = ({ end, text }: Field): boolean =>
  !end && text.trim() === '';

export function opened(form: TripForm, openSide: Side | null): TripForm {
  return form.openSide === openSide ? form : { ...form, openSide };
}

export function typed(form: TripForm, side: Side, text: string): TripForm {
  return { ...form, [side]: { ...BLANK, text }, openSide: side };
}

/** Leaves the other field's suggestions be: the rider may be typing there. */
export function filled(form: TripForm, side: Side, end: End): TripForm {
  const openSide = form.openSide === side ? null : form.openSide;
  return { ...form, [side]: { ...BLANK, end }, openSide };
}

/** Fills a field, and moves on to the other if that still has no end. */
export function picked(form: TripForm, side: Side, end: End): TripForm {
  const next = otherSide(side);
  const movesOn = !form[next].end && (next === 'to' || form[next].isAsking);
  return opened(filled(form, side, end), movesOn ? next : null);
}

export function swapped({ from, to }: TripForm): TripForm {
  return { from: to, to: from, openSide: null };
}

/** Takes each side's text where it can mean one thing, and opens the first that must be asked. */
export function settled(
  bundle: Bundle,
  form: TripForm,
  sides: readonly Side[],
): TripForm {
  const next = { ...form };
  for (const side of sides) {
    const { end, text } = form[side];
    if (end && doorOf(bundle, end)) continue;
    const found = settle(bundle, text);
    next[side] = found
      ? { ...BLANK, end: endOf(found) }
      : { end: null, text, isAsking: true };
  }
  return opened(next, sides.find((side) => !next[side].end) ?? null);
}

/** True while the open field is blank, so the keyboard has a job to do. */
export function isReadyForText(form: TripForm): boolean {
  return form.openSide !== null && isBlank(form[form.openSide]);
}

/** An empty From may take where the rider stands, unless they have opened it to type. */
export function awaitsRider({ from, to, openSide }: TripForm): boolean {
  const isTyping = openSide === 'from' && !from.isAsking;
  return isBlank(from) && !isTyping && to.end?.kind !== 'rider';
}

/** Moves an end that is the rider to the station that is nearest now. */
export function withRiderAt(form: TripForm, stationId: string): TripForm {
  const side = SIDES.find((it) => form[it].end?.kind === 'rider');
  if (!side || form[side].end?.stationId === stationId) return form;
  return { ...form, [side]: { ...BLANK, end: { kind: 'rider', stationId } } };
}

/** Takes the ends that an address names. One that cannot be read is asked for. */
export function withLinkedEnds(
  bundle: Bundle,
  form: TripForm,
  params: Params,
): TripForm {
  const sides = SIDES.filter((side) =>
    [side, `${side}Place`, `${side}Pin`].some((name) => params[name]),
  );
  const next = { ...form };
  for (const side of sides)
    next[side] = { ...BLANK, end: readEnd(params, side) };
  return settled(bundle, next, sides);
}

/** `same` if both ends are one. Null while one is missing, or has left the data. */
export function tripBetween(
  bundle: Bundle,
  from: End | null,
  to: End | null,
  fix: Fix | null,
): TripEnds | 'same' | null {
  if (!from || !to) return null;
  const doors = doorsOf(bundle, { from, to }, fix);
  if (!doors) return null;
  if (areOneDoor(doors)) return 'same';
  // A linked point may name no station.
  return {
    from: { ...from, stationId: doors.from.station.id },
    to: { ...to, stationId: doors.to.station.id },
  };
}
