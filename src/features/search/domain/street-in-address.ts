import { oncePer } from '@/core/domain/once-per';
import type { Station } from '@/features/network/domain/bundle';
import type { Street } from '@/features/network/domain/streets';

import { WORD_ROLES } from './common-words';
import { wordsOf } from './fold-text';

/** A text's words without their titles, which come and go. */
function plainWordsOf(text: string): string[] {
  return wordsOf(text).filter((word) => WORD_ROLES.get(word) !== 'title');
}

export const addressesOf = oncePer(({ address, addressEn }: Station) =>
  [address, addressEn ?? '']
    .map(plainWordsOf)
    .map((words) => ({ words, letters: words.join('') })),
);

/** Each of a street's names as its letters alone, without "Street". */
function namesOf({ name, nameEn, aliases = [] }: Street): string[] {
  return [name, nameEn ?? '', ...aliases]
    .map((text) =>
      plainWordsOf(text)
        .filter((word) => WORD_ROLES.get(word) !== 'way')
        .join(''),
    )
    .filter(Boolean);
}

/** With its "Street" beside it, since Azadi Square and Azadi Stadium are elsewhere. */
function holdsName(words: readonly string[], name: string): boolean {
  return words.some((first, start) => {
    let [rest, end] = [name, start];
    while (end < words.length && rest.startsWith(words[end]))
      rest = rest.slice(words[end++].length);
    if (rest !== '') return false;
    return (
      WORD_ROLES.get(words[/[a-z]/.test(first) ? end : start - 1]) === 'way'
    );
  });
}

/** Gives a test of whether a station's address names the street, by any of its names. */
export function addressesNaming(street: Street): (station: Station) => boolean {
  const names = namesOf(street);
  return (station) =>
    addressesOf(station).some(({ words, letters }) =>
      names.some((name) => letters.includes(name) && holdsName(words, name)),
    );
}
