export interface TapMade {
  readonly controlId: string;
  /** Empty for a control outside every screen, such as a tab. */
  readonly screenId: string;
  /** Milliseconds on the touch screen's own clock. */
  readonly at: number;
  /** Null for a keyboard or a screen reader. */
  readonly point: { readonly x: number; readonly y: number } | null;
  /** True on a control that must not act by accident. */
  readonly isDeliberate: boolean;
}

/** The longest double tap, and how far its two halves may fall apart. */
const MOMENT_MS = 500;
const SAME_SPOT = 24;

function isSameSpot({ point: a }: TapMade, { point: b }: TapMade): boolean {
  return (
    a !== null && b !== null && Math.hypot(a.x - b.x, a.y - b.y) <= SAME_SPOT
  );
}

/**
 * Whether a tap is only the second half of a double tap that began or ended on
 * a deliberate control, or that changed the screen. The spot counts as well as the
 * control, because the first tap may have moved another one under the finger.
 */
export function isRepeatedTap(last: TapMade, tap: TapMade): boolean {
  return (
    (last.isDeliberate || tap.isDeliberate || last.screenId !== tap.screenId) &&
    Math.abs(tap.at - last.at) < MOMENT_MS &&
    (tap.controlId === last.controlId || isSameSpot(last, tap))
  );
}
