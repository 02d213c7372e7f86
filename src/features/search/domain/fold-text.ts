import { toLatinDigits } from '@/core/domain/digits';

/** Drops the differences that no reader counts as another spelling. */
export function foldText(text: string): string {
  return toLatinDigits(text)
    .toLowerCase()
    .replace(/[يى]/g, 'ی')
    .replace(/ك/g, 'ک')
    .replace(/[^a-z0-9آ-ی]/g, '');
}
