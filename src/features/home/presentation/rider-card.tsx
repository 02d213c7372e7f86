import type { ReactNode } from 'react';

export function RiderCard(): ReactNode {
  return null;
}
