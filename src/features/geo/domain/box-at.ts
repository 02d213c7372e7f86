import type { Box, Point, Size } from '@/features/map/domain/geometry';

export function boxAt({ x, y }: Point, { width, height }: Size): Box {
  const [left, top] = [x - width / 2, y - height / 2];
  return { left, top, right: left + width, bottom: top + height };
}
