/** A phone gains too little by drawing a screen before it is opened: see docs/performance.md. */
export function useDrawAhead(_address: string | null): void {}
