import { relative, resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';

type Options = NonNullable<ParseArgsConfig['options']>;

type Values<Given extends Options> = ReturnType<
  typeof parseArgs<{ options: Given }>
>['values'];

interface Command<Given extends Options> {
  readonly usage: string;
  readonly options: Given;
  /** How many paths it takes: the least and the most. */
  readonly paths: readonly [number, number];
  /** Gives the report to print. */
  readonly run: (
    options: Values<Given>,
    paths: string[],
  ) => string | Promise<string>;
}

export const TABLES_FOLDER = 'data';
export const SHIPPED_BUNDLE = 'assets/bundle.json';
export const SITE_FOLDER = 'dist';

/** Names a doubt that is true: see review/doubt.ts. */
export const ACCEPT = { accept: { type: 'string', multiple: true } } as const;

export const today = (): string => new Date().toISOString().slice(0, 10);

/** npm runs scripts in the project's root, wherever the path was typed. */
export function typedPath(path: string | undefined, fallback = '.'): string {
  if (path === undefined) return fallback;
  const absolute = resolve(process.env.INIT_CWD ?? '.', path);
  const short = relative('.', absolute);
  return short === '' || short.startsWith('..') ? absolute : short;
}

async function report<Given extends Options>(
  command: Command<Given>,
): Promise<string> {
  const usage = `Usage: ${command.usage}`;
  if (process.argv.includes('--help')) return usage;
  const { values, positionals } = parseArgs({
    options: command.options,
    allowPositionals: true,
  });
  const [least, most] = command.paths;
  if (positionals.length < least || positionals.length > most) {
    throw new Error(usage);
  }
  const paths = positionals.map((path) => typedPath(path));
  return command.run(values as Values<Given>, paths);
}

/** Prints the command's report, or else the cause of its failure and exits 1. */
export function runCommand<const Given extends Options>(
  command: Command<Given>,
): void {
  report(command).then(console.log, (error: unknown) => {
    console.error(error instanceof Error ? error.message : String(error));
    process.exitCode = 1;
  });
}
