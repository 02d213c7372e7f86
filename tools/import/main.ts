import { runCommand, TABLES_FOLDER, typedPath } from '../command';
import { parseDate } from '../tables/parse-date';
import { type ImportedLine, importWorkbooks } from './import-workbooks';

function dateOption(text: string): string {
  const date = parseDate(text);
  if (date.isErr()) throw new Error(`--date is "${text}". ${date.error}`);
  return date.value;
}

function describe(line: ImportedLine): string {
  const state = line.isChanged ? 'written' : 'unchanged';
  const date = line.date
    ? `dated ${line.date}`
    : 'undated: the workbook records no date, so run again with --date';
  return `Line ${line.lineId}: ${line.trainCount} trains, ${state}, ${date}`;
}

runCommand({
  usage:
    'npm run data:import -- FILE... [--date YYYY-MM-DD] [--allow-gaps] [--tables FOLDER]',
  options: {
    tables: { type: 'string' },
    date: { type: 'string' },
    'allow-gaps': { type: 'boolean' },
  },
  paths: [1, Infinity],
  run: (options, files) => {
    const lines = importWorkbooks(files, {
      tablesFolder: typedPath(options.tables, TABLES_FOLDER),
      date: options.date === undefined ? undefined : dateOption(options.date),
      allowGaps: options['allow-gaps'],
    });
    const total = lines.reduce((sum, line) => sum + line.trainCount, 0);
    return [...lines.map(describe), `${total} trains in all`].join('\n');
  },
});
