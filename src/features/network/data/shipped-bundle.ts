import shipped from '@assets/bundle.json';

import type { Bundle } from '../domain/bundle';

/** Validated when it was built, so the app does not spend launch time on it. */
export const shippedBundle = shipped as Bundle;
