import { loadProjectEnv } from '@expo/env';

/** Adds the .env files to the environment, as Expo does for its own build. */
export function loadSettings(): void {
  loadProjectEnv(process.cwd(), { mode: 'production', silent: true });
}
