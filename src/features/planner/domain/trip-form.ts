import type { End, Side, TripEnds } from '@/features/advice/domain/end';
import type { Bundle } from '@/features/network/domain/bundle';
import { settle } from '@/features/search/domain/settle';

import { endOf, foundAt, tripBetween } from './trip-end';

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
    if (foundAt(bundle, end)) continue;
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

export function tripIn(bundle: Bundle, form: TripForm): TripEnds | null {
  const [from, to] = [form.from.end, form.to.end].map((end) =>
    foundAt(bundle, end) ? end : null,
  );
  return tripBetween(from, to);
}
