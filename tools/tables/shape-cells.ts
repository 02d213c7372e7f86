import { err, ok, Result } from 'neverthrow';

import type { Position } from '@/features/network/domain/distance';
import { type Path, PATH_DECIMALS } from '@/features/network/domain/paths';

import { cell, type Cell } from './cells';

/** Shapes are well-known text (WKT), which a GIS program opens from a CSV file. */
type Shape = 'MULTILINESTRING' | 'POLYGON';

export function isOnEarth({ lat, lng }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function pointText({ lat, lng }: Position): string {
  return `${Number(lng.toFixed(PATH_DECIMALS))} ${Number(lat.toFixed(PATH_DECIMALS))}`;
}

export function shapeText(shape: Shape, paths: readonly Path[]): string {
  const parts = paths.map((path) => `(${path.map(pointText).join(',')})`);
  return `${shape} (${parts.join(',')})`;
}

function pathIn(text: string): Result<Path, string> {
  const points = text.split(',').map((point) => {
    const [lng, lat, ...more] = point.trim().split(' ').map(Number);
    return more.length === 0 && isOnEarth({ lat, lng })
      ? ok({ lat, lng })
      : err(`"${point.slice(0, 40)}" is not a longitude and a latitude`);
  });
  return points.length < 2
    ? err('Each line needs two points or more')
    : Result.combine(points);
}

function shapeCell(shape: Shape): Cell<Path[]> {
  const whole = new RegExp(`^${shape} ?\\( ?\\((.*)\\) ?\\)$`, 'i');
  return cell((text) => {
    const inside = whole.exec(text)?.[1];
    return inside
      ? Result.combine(inside.split(/\) ?, ?\(/).map(pathIn))
      : err(`Write it like ${shape} ((51.4 35.7,51.5 35.8,…))`);
  });
}

export const linesCell = shapeCell('MULTILINESTRING');
export const ringsCell = shapeCell('POLYGON');
