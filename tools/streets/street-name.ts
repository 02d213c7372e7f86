import { foldText } from '@/features/search/domain/fold-text';

import { tidy } from '../tables/read-grid';

/** Mappers call slip roads and service roads by what they are, or where they lead. */
const DESCRIPTION =
  /^(کنا?ر ?گذر|کندرو|دور ?برگردان|دسترسی|خروجی|ورودی|رمپ|به سمت)( |$)|^کنار ?گذر/;

/** Signs and mappers give a name with these words or without them. */
const OPTIONAL_WORDS = /(?<=^| )(خیابان|شهید|سپهبد|دکتر|ایت ?الل?ه) (?=\S)/g;

/** A name as the tables write it, or nothing where the text is no name. */
export function streetName(text: string): string | null {
  const name = tidy(text)
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replaceAll('ي', 'ی')
    .replaceAll('ك', 'ک')
    .replaceAll('ـ', '')
    .replace(/ ?\u200c+ | \u200c+/g, ' ')
    .replace(/^بولوار /, 'بلوار ')
    .replace(/ (--|_) /g, ' - ')
    .replace(/ ?\( ?([^()]*?) ?\)/g, ' ($1)');
  return /\p{L}/u.test(name) && !DESCRIPTION.test(name) ? name : null;
}

/** The same for the spellings of one name: خیابان ولی عصر and ولیعصر. */
export function nameKey(name: string): string {
  return foldText(name)
    .replace(OPTIONAL_WORDS, '')
    .replaceAll(' ', '')
    .replaceAll('الله', 'اله');
}
