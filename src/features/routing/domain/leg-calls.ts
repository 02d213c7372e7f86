import type { Bundle } from '@/features/network/domain/bundle';

import type { Call, Leg } from './journey';
import { routerFor } from './router';

export function legCalls(bundle: Bundle, leg: Leg): Call[] {
  return routerFor(bundle).calls(leg);
}
