/** A phone app is already installed whole, and its records are never evicted. */
export function keepSiteOffline(): void {}

export function askToKeepRecords(): void {}

/** The browser's own prompt, or else the rider's way through its share menu. */
export type InstallWay = { readonly prompt: () => void } | 'shareMenu';

export function useInstallWay(): InstallWay | null {
  return null;
}
