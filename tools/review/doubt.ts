import { groupBy } from '../lists';
import { spotName } from '../tables/table-error';
import { type Call, describeCall, type Train } from '../tables/train';

/** Something that is more likely a slip than the truth, but may be true. */
export interface Doubt {
  /** What a maintainer passes to --accept, to say that it is true. */
  readonly name: string;
  /** The same words for the same data, wherever its rows are. */
  readonly cause: string;
  readonly where?: string;
}

export type Doubts = Generator<Doubt, void>;

/** A difference from the released data. A large one has a doubt's name. */
export interface Change {
  readonly text: string;
  readonly doubt?: string;
}

export type Changes = Generator<Change, void>;

/** Losing over a fifth of something is more likely a cut-off table. */
export const isLargeLoss = (before: number, after: number): boolean =>
  after < before * 0.8;

export function trainDoubt(
  name: string,
  train: Train,
  call: Call,
  cause: string,
): Doubt {
  return {
    name,
    cause: `the ${train.dayType} train of ${describeCall(train.calls[0])} ${cause}`,
    where: spotName(train.file, call.cell ?? train.row),
  };
}

const MOST_SHOWN_OF_A_NAME = 10;

/** Throws unless each doubt is accepted by its name. */
export function refuseDoubts(
  doubts: readonly Doubt[],
  accepted: readonly string[],
  preface: readonly string[] = [],
): void {
  const open = groupBy(
    doubts.filter(({ name }) => !accepted.includes(name)),
    ({ name }) => name,
  );
  if (open.size === 0) return;
  const lines = [...open].flatMap(([name, alike]) => {
    const more = alike.length - MOST_SHOWN_OF_A_NAME;
    return alike
      .slice(0, MOST_SHOWN_OF_A_NAME)
      .map(({ where, cause }) => (where ? `${where}: ${cause}` : cause))
      .concat(more > 0 ? `and ${more} more of the kind` : [])
      .map((line) => `${line} [${name}]`);
  });
  const options = [...open.keys()].map((name) => `--accept ${name}`).join(' ');
  const advice = `Nothing was written. Correct the above or, where it is true, run again with: ${options}`;
  throw new Error([...preface, ...lines, advice].join('\n'));
}
