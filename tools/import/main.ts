import { ACCEPT, runCommand, TABLES_FOLDER, typedPath } from '../command';
import { dateOption } from '../tables/parse-date';
import { type ImportedLine, importWorkbooks } from './import-workbooks';

function describe(line: ImportedLine, serviceId: string | undefined): string {
  const state = line.isChanged ? 'written' : 'unchanged';
  const date = line.date
    ? `dated ${line.date}`
    : 'undated: the workbook records no date, so run again with --date';
  const whose = serviceId ? `for ${serviceId}` : date;
  return `Line ${line.lineId}: ${line.trainCount} trains, ${state}, ${whose}`;
}

runCommand({
  usage:
    'npm run data:import -- FILE... [--date YYYY-MM-DD | --service ID] [--allow-gaps] [--accept NAME]... [--tables FOLDER]',
  options: {
    tables: { type: 'string' },
    date: { type: 'string' },
    service: { type: 'string' },
    'allow-gaps': { type: 'boolean' },
    ...ACCEPT,
  },
  paths: [1, Infinity],
  run: ({ tables, date, service, accept, ...options }, files) => {
    if (date !== undefined && service !== undefined) {
      throw new Error(
        'A service takes its dates from special-services.csv: leave out --date',
      );
    }
    const { imported, notes } = importWorkbooks(files, {
      tablesFolder: typedPath(tables, TABLES_FOLDER),
      serviceId: service,
      date: date === undefined ? undefined : dateOption(date),
      allowGaps: options['allow-gaps'],
      accepted: accept,
    });
    const total = imported.reduce((sum, line) => sum + line.trainCount, 0);
    return [
      ...notes,
      ...imported.map((line) => describe(line, service)),
      `${total} trains in all`,
    ].join('\n');
  },
});
