import { foldText } from '@/features/search/domain/fold-text';

/** The workbooks join and split words at will: شهرري, پنج شنبه. */
export function lettersOf(text: string): string {
  return foldText(text).replace(/\s/g, '');
}
