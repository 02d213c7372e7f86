import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder, plausibleTables } from './tables/testing/small-tables';

/** Runs a command as npm does when it is typed in `folder`. */
function run(folder, command, ...args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', `tools/${command}/main.ts`, ...args],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } },
  );
  return { status, stdout, stderr };
}

test('a build refuses changed data until the version rises', () => {
  const folder = scratchFolder();
  const build = (edits) =>
    run(folder, 'build', '--tables', plausibleTables(edits), '--out', 'b.json');
  const bytes = () => readFileSync(join(folder, 'b.json'), 'utf8');
  expect(build({}).status).toBe(0);
  const first = bytes();

  const renamed = { stations: ['West', 'Far West'] };
  expect(build(renamed)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Set version to 4'),
  });
  expect(bytes()).toBe(first);

  expect(build({ ...renamed, release: ['3,', '4,'] }).status).toBe(0);
  expect(run(folder, 'check', 'b.json').stdout).toContain(
    'is valid: version 4 of 2027-01-06, 2 lines, 5 stations, 390 trains',
  );
});

test('a large move is printed, and stops a build until it is accepted', () => {
  const folder = scratchFolder();
  const build = (edits, ...more) =>
    run(
      folder,
      'build',
      '--tables',
      plausibleTables(edits),
      '--out',
      'b.json',
      ...more,
    );
  build({});
  const moved = { stations: ['51.38', '51.37'], release: ['3,', '4,'] };
  expect(build(moved)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('run again with: --accept west'),
  });
  expect(build(moved, '--accept', 'west')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Station west is moved 903 m'),
  });
});

test.each([
  [['check', 'cut.json'], 'cut.json: not JSON'],
  [['check', 'huge.json'], 'over the limit of 10000000'],
  [['import', 'none.xls'], 'none.xls: there is no such file'],
  [['gtfs', 'cut.json'], 'must end in .zip'],
  [['web', '.'], 'holds cut.json, and is not a built site'],
  [['feed'], 'Usage: npm run feed:build'],
])('%j exits 1 with one line: %s', (args, message) => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'cut.json'), '{"format":1,');
  writeFileSync(join(folder, 'huge.json'), Buffer.alloc(10_000_001));
  const { status, stdout, stderr } = run(folder, ...args);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
});
