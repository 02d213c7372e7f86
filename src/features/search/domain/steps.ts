import { WORD_ROLES } from './common-words';
import { asExtraWord, type ExtraWord } from './extra-words';
import { lookUp } from './find-hits';
import type { Hit, TextIndex } from './text-index';

export interface StepOptions {
  readonly forgivesSlips: boolean;
  readonly ignoresAnyWord: boolean;
  /** Words that the query may add to any name, such as the city's. */
  readonly impliedWords: readonly string[];
}

/** The ways to account for the typed words from one up to, but not including, `to`. */
interface Step {
  readonly to: number;
  readonly hits: readonly Hit[];
  readonly extra: ExtraWord | undefined;
}

type StepsFrom = (from: number) => Step[];

/** How many typed words may be one written word. */
const LONGEST_RUN = 3;

/** Looks the runs of words up only when they are reached. */
export function stepsOf(
  index: TextIndex,
  words: string[],
  { forgivesSlips, ignoresAnyWord, impliedWords }: StepOptions,
): StepsFrom {
  function stepsFrom(from: number): Step[] {
    const steps: Step[] = [];
    const furthest = Math.min(words.length, from + LONGEST_RUN);
    for (let to = from + 1; to <= furthest; to++) {
      const typed = words.slice(from, to);
      // "Street" is never a piece of a longer word.
      if (to > from + 1 && typed.some((word) => WORD_ROLES.get(word) === 'way'))
        break;
      const ends = { isFirst: from === 0, isLast: to === words.length };
      const { run, hits } = lookUp(
        index,
        { words: typed, ...ends },
        forgivesSlips,
      );
      const extra = asExtraWord(run, impliedWords, ignoresAnyWord);
      steps.push({ to, hits, extra });
    }
    return steps;
  }
  const known: Step[][] = [];
  return (from) => (known[from] ??= stepsFrom(from));
}

/**
 * Hits of which a name must have one, or null if there is no telling. A general
 * word is in hundreds of names, and the first other word rules most of them out.
 */
export function hitsNeeded(
  words: string[],
  stepsFrom: StepsFrom,
): Hit[] | null {
  const at = words.findIndex((word) => !WORD_ROLES.has(word));
  if (at < 1) return null;
  const steps = words
    .slice(0, at + 1)
    .flatMap((_, from) => stepsFrom(from))
    .filter(({ to }) => to > at);
  return steps.some(({ extra }) => extra)
    ? null
    : steps.flatMap(({ hits }) => hits);
}
