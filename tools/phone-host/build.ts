import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const CONFIG_FILE = 'app-config.json';

/** Exports production bundles as text, with the config that a native build embeds. */
export function exportBuild(
  folder: string,
  platforms: readonly Platform[],
  settings: Record<string, string> = {},
): void {
  const expo = (...args: string[]): Buffer =>
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', ...settings },
    });
  expo(
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--no-bytecode', '--source-maps', '--output-dir', folder],
  );
  writeFileSync(
    join(folder, CONFIG_FILE),
    expo('config', '--json', '--type', 'public'),
  );
}

export function bundleFile(folder: string, platform: Platform): string {
  const scripts = join(folder, '_expo/static/js', platform);
  const [name] = readdirSync(scripts).filter((file) => file.endsWith('.js'));
  return join(scripts, name);
}

export function appConfigText(folder: string): string {
  return readFileSync(join(folder, CONFIG_FILE), 'utf8');
}
