import { execFileSync } from 'node:child_process';

const PLANTED = [
  [
    'a way round the router',
    'src/features/trip/domain/planted.ts',
    '@/features/routing/domain/engine/journeys',
  ],
  [
    'a circle between features',
    'src/features/routing/domain/planted.ts',
    '@/features/advice/domain/advise-trip',
  ],
  [
    'a circle by a relative path',
    'src/features/map/presentation/planted.ts',
    '../../result/presentation/route-screen',
  ],
  [
    'core importing a feature',
    'src/core/widgets/planted.ts',
    '@/features/network/domain/lookup',
  ],
  [
    'the wiring in a domain',
    'src/features/trip/domain/planted.ts',
    '@/shell/wiring',
  ],
  [
    'the services in a domain',
    'src/features/trip/domain/planted.ts',
    '@/core/services',
  ],
  [
    'a hook in a domain',
    'src/features/trip/domain/planted.ts',
    '@/core/time/use-now',
  ],
  ['React in a domain', 'src/features/trip/domain/planted.ts', 'react'],
];
const ALLOWED = [
  '',
  'src/features/trip/domain/planted.ts',
  '@/features/advice/domain/advise-trip',
];

// ESLint loads its config with import(), which jest's sandbox lacks.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  Promise.all(JSON.parse(process.argv[1]).map(([, filePath, source]) =>
    eslint.lintText("export * as it from '" + source + "';", { filePath }),
  )).then((all) => console.log(JSON.stringify(
    all.map(([{ messages }]) => messages.map(({ ruleId }) => ruleId)),
  )));`;

const [allowed, ...broken] = JSON.parse(
  execFileSync(
    process.execPath,
    ['-e', LINT, JSON.stringify([ALLOWED, ...PLANTED])],
    { encoding: 'utf8' },
  ),
);

it('lets a feature import an earlier one', () => {
  expect(allowed).toEqual([]);
});

it.each(PLANTED.map(([what], at) => [what, broken[at]]))(
  'refuses %s',
  (_what, rules) => {
    expect(rules).toContainEqual(expect.stringContaining('no-restricted'));
  },
);
