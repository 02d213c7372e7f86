import { err, ok, type Result } from 'neverthrow';

/** In code points, so that an emoji counts once and is never cut in half. */
export const MAX_LABEL_LENGTH = 40;

export type LabelFault = 'blankLabel' | 'longLabel';

// A Persian keyboard easily types joiners and direction marks, which show nothing.
const VISIBLE = /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export function readLabel(typed: string): Result<string, LabelFault> {
  const label = typed.trim();
  if (!VISIBLE.test(label)) return err('blankLabel');
  return [...label].length > MAX_LABEL_LENGTH ? err('longLabel') : ok(label);
}

function shorten(name: string, room: number): string {
  const letters = [...name];
  if (letters.length <= room) return name;
  return `${letters
    .slice(0, room - 1)
    .join('')
    .trimEnd()}…`;
}

/** Shortens the longer name first, so that both ends stay recognisable. */
export function defaultLabel(
  from: string,
  to: string,
  join: (from: string, to: string) => string,
): string {
  const room = MAX_LABEL_LENGTH - join('', '').length;
  const start = shorten(
    from,
    Math.max(Math.floor(room / 2), room - [...to].length),
  );
  return join(start, shorten(to, room - [...start].length)).trim();
}
