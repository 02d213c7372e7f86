import { runCommand, TABLES_FOLDER, typedPath } from '../command';
import { dateOption } from '../tables/parse-date';
import { importStreets } from './import-streets';

runCommand({
  usage: 'npm run data:streets -- FILE... --date YYYY-MM-DD [--tables FOLDER]',
  options: { tables: { type: 'string' }, date: { type: 'string' } },
  paths: [1, Infinity],
  run: ({ tables, date }, files) => {
    if (date === undefined) {
      throw new Error('Give the day that the files show, with --date');
    }
    return importStreets(files, {
      tablesFolder: typedPath(tables, TABLES_FOLDER),
      date: dateOption(date),
    }).join('\n');
  },
});
