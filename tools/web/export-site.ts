import { execFileSync } from 'node:child_process';

/** Writes Expo's production web build into a folder. */
export function exportSite(
  folder: string,
  { project = '.', dataBundle = process.env.DATA_BUNDLE, env = {} } = {},
): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '-p',
      'web',
      '--output-dir',
      folder,
    ],
    {
      cwd: project,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        DATA_BUNDLE: dataBundle,
        ...env,
      },
    },
  );
}
