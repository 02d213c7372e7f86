/** A browser speaks alerts and live regions by itself. */
export function useAlert(_text: string): void {}

export function useLiveRegion(_text: string): void {}
