import { err, ok, type Result } from 'neverthrow';

import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';
import { foldText, wordsOf } from '@/features/search/domain/fold-text';

import { lettersOf } from './letters-of';

type Meaning = readonly DayType[] | 'except' | 'filler' | 'name';

/** Gives the days that a title names, if any, or why it cannot be read. */
export type TitleReader = (title: string) => Result<DayType[], string>;

/** "Working days" is not here: offices differ on whether Thursday is one. */
const MEANINGS: [string, Meaning][] = [
  ['شنبه تا چهارشنبه|شنبه الی چهارشنبه|عادی', ['SAT_WED']],
  ['شنبه تا پنجشنبه|شنبه الی پنجشنبه', ['SAT_WED', 'THU']],
  ['پنجشنبه', ['THU']],
  ['جمعه|تعطیل|تعطیلات', ['FRI_HOL']],
  ['همه روزه|هر روز', DAY_TYPES],
  ['به جز|بجز|جز|غیر|غیر از|به غیر از|به استثنای', 'except'],
  ['و|ها|های|روز|روزهای|ایام|رسمی', 'filler'],
  ['از|به|به سمت|بسمت|اعزام|دریافت|رفت|برگشت|ره|ع|عج', 'name'],
  ['جدول|ایستگاهی|اینترنتی|زمانبندی|حرکت|قطار|قطارهای|مترو|متروی', 'name'],
];
const LONGEST_PHRASE = 8;

/** The document code and the edition of the operator's form. */
const FORM_FIELD =
  /^(کد سند )?qso( [a-z]{1,2}| \d+)+( کد سند)?$|^شماره ویرایش (صفر|یک|دو|سه|\d+)$/;
/** Left in the corner of line 1's sheets since the summer of 2003. */
const LEFTOVER = /^جمعه ها و روزهای تعطیل میرداماد به شهر ری تابستان 82$/;
/** جمعه تعطیل may as well say that nothing runs on Fridays. */
const DAY_OFF = /(جمعه|شنبه)( ها)? تعطیل( |$)/;
/** Folding drops other scripts and signs such as a cross, which may mean much. */
const FOREIGN = /(?![\p{scx=Arabic}\p{scx=Latin}])[\p{L}\p{So}]/u;
const NUMBERED = /(^| )(خط|line|sheet|برگه) \d+/g;

const notUnderstood = (word: string): Result<never, string> =>
  err(`the import does not understand "${word}"`);

/** Reads the longest phrase at each place, or names the word that is none. */
function meaningsIn(
  words: readonly string[],
  known: ReadonlyMap<string, Meaning>,
): Result<Meaning[], string> {
  const meanings: Meaning[] = [];
  for (let at = 0; at < words.length;) {
    let end = Math.min(words.length, at + LONGEST_PHRASE);
    while (end > at && !known.has(words.slice(at, end).join(''))) end--;
    if (end === at) return notUnderstood(words[at]);
    meanings.push(known.get(words.slice(at, end).join('')) as Meaning);
    at = end;
  }
  return ok(meanings.filter((meaning) => meaning !== 'filler'));
}

/** An exception ends its title, and takes Thursdays or holidays from the rest. */
function daysMeant(meanings: readonly Meaning[]): Result<DayType[], string> {
  const daysIn = (some: readonly Meaning[]): DayType[] =>
    DAY_TYPES.filter((day) => some.flat().includes(day));
  const at = meanings.indexOf('except');
  if (at < 0) return ok(daysIn(meanings));
  const [named, exception] = [
    daysIn(meanings.slice(0, at)),
    meanings.slice(at + 1),
  ];
  const left = daysIn(exception);
  const days = (named.length > 0 ? named : DAY_TYPES).filter(
    (day) => !left.includes(day),
  );
  const isClear =
    exception.length > 0 &&
    exception.every((it) => Array.isArray(it) && !it.includes('SAT_WED'));
  return isClear && days.length > 0
    ? ok(days)
    : err('the import cannot tell what is excepted');
}

/** `names` are the other words that a title may hold, such as stations'. */
export function titleReader(names: readonly string[]): TitleReader {
  const known = new Map<string, Meaning>([
    ...names.map((name) => [lettersOf(name), 'name'] as const),
    ...MEANINGS.flatMap(([phrases, meaning]) =>
      phrases.split('|').map((it) => [lettersOf(it), meaning] as const),
    ),
  ]);
  return (title) => {
    const [foreign] = FOREIGN.exec(title) ?? [];
    if (foreign) return notUnderstood(foreign);
    const folded = foldText(title);
    if (FORM_FIELD.test(folded) || LEFTOVER.test(folded)) return ok([]);
    if (DAY_OFF.test(folded)) {
      return err(
        'the import cannot tell whether تعطیل means holidays or no trains',
      );
    }
    const words = wordsOf(
      folded.replace(NUMBERED, ' ').replace('غیرتعطیل', 'غیر تعطیل'),
    );
    return meaningsIn(words, known).andThen(daysMeant);
  };
}
