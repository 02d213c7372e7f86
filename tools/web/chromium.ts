import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

/** The system's Chromium: CHROMIUM_PATH, or else the one on PATH. */
export const chromiumOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .map((folder) => join(folder, 'chromium'))
      .find((path) => existsSync(path)),
  args: ['--disable-quic'],
};
