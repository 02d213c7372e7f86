/** A phone app is already installed whole. */
export function keepSiteOffline(): void {}
