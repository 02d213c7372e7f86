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

/** What a review has to say: the changes, and what among them is in doubt. */
export interface Findings {
  readonly report: readonly string[];
  readonly doubts: readonly Doubt[];
}

const lineOf = ({ where, cause, name }: Doubt): string =>
  `${where ? `${where}: ` : ''}${cause} [${name}]`;

/**
 * Throws unless each doubt is accepted by its name, and otherwise gives a line
 * to print for each. Either way all are shown, since a name may cover many.
 */
export function refuseDoubts(
  doubts: readonly Doubt[],
  accepted: readonly string[],
  preface: readonly string[] = [],
): string[] {
  const byName = groupBy(doubts, ({ name }) => name);
  const lines = [...byName].flatMap(([name, alike]) => {
    const mark = accepted.includes(name) ? 'Accepted: ' : '';
    return alike.map((doubt) => mark + lineOf(doubt));
  });
  const names = [...byName.keys()];
  if (names.every((name) => accepted.includes(name))) return lines;
  const options = names.map((name) => `--accept ${name}`).join(' ');
  const advice = `Nothing was written. Correct the above or, where it is true, run again with: ${options}`;
  throw new Error([...preface, ...lines, advice].join('\n'));
}

/** Gives the whole report, or throws it with the doubts that are not accepted. */
export function settle(
  findings: readonly Findings[],
  accepted: readonly string[],
): string[] {
  const report = findings.flatMap((found) => found.report);
  const doubts = findings.flatMap((found) => found.doubts);
  return [...report, ...refuseDoubts(doubts, accepted, [...report, ''])];
}
