import { isPersian } from './fold-text';

/**
 * Both scripts in one alphabet. Capitals and digits are the consonants that
 * every spelling agrees on. The rest are the soft sounds, which spellings
 * swap or leave out: vowels, and the letters that double as vowels.
 */
const SPELLINGS: Record<string, string> = {
  B: 'b ب',
  C: 'ch چ',
  D: 'd د',
  F: 'f ph ف',
  G: 'g گ',
  J: 'j zh dj ج ژ',
  K: 'k c ck ک',
  L: 'l ل',
  M: 'm م',
  N: 'n ن',
  P: 'p پ',
  Q: 'q gh ق غ',
  R: 'r ر',
  S: 's س ص ث',
  T: 't ت ط',
  W: 'sh ش',
  X: 'x kh خ',
  Z: 'z ز ذ ض ظ',
  i: 'y ee',
  u: 'oo ou',
  v: 'w',
  ه: 'ح',
  Xا: 'خوا',
  Lاه: 'لله',
};

const SOUND_OF = new Map(
  Object.entries(SPELLINGS).flatMap(([sound, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, sound] as const),
  ),
);

/** For one folded word. */
export function soundsOf(word: string): string {
  const units = isPersian(word)
    ? word.match(/خوا|لله|./g)
    : word
        .replace(/([b-df-np-z])\1/g, '$1')
        .match(/[cgkpsz]h|dj|ck|ee|o[ou]|./g);
  let sounds = '';
  for (const unit of units ?? []) sounds += SOUND_OF.get(unit) ?? unit;
  return sounds;
}

export function consonantsOf(sounds: string): string {
  return sounds.replace(/[^A-Z\d]/g, '');
}

/**
 * Marks the letters whose sound depends on their place in the word: a first
 * alef or ع carries any vowel, and a last h is often silent.
 */
function placedSoundsOf(word: string): string {
  return soundsOf(word)
    .replace(/^[اع]/, 'ء')
    .replace(/ه$/, 'ة')
    .replace(/h$/, 'x');
}

interface SoftSound {
  /** What may stand for it in another spelling. */
  readonly partners: RegExp;
  /** How unlikely it is that a spelling in each script has none of them. */
  readonly latin: number;
  readonly persian: number;
}

const SOFT_SOUNDS: Record<string, SoftSound> = {
  a: { partners: /[aاعء]/, latin: 0.75, persian: 0 },
  e: { partners: /[eعءة]/, latin: 0.25, persian: 0 },
  i: { partners: /[iیء]/, latin: 0.75, persian: 0.75 },
  o: { partners: /[ouوعء]/, latin: 1, persian: 0 },
  u: { partners: /[ouvو]/, latin: 1, persian: 0.5 },
  v: { partners: /[vouو]/, latin: 2, persian: 3 },
  h: { partners: /[hxهة]/, latin: 1.5, persian: 2 },
  x: { partners: /[hxهة]/, latin: 0.25, persian: 1 },
  ا: { partners: /[aاعء]/, latin: 1.25, persian: 1 },
  ع: { partners: /[aeiouاعء]/, latin: 0.25, persian: 1 },
  ء: { partners: /[aeiouاعء]/, latin: 0.25, persian: 1 },
  و: { partners: /[ouvو]/, latin: 2, persian: 1.5 },
  ی: { partners: /[iی]/, latin: 1.25, persian: 1 },
  ه: { partners: /[hxهة]/, latin: 1.5, persian: 2 },
  ة: { partners: /[hxeaهة]/, latin: 1, persian: 1.5 },
};

/** The soft sounds before, between and after the consonants. */
export interface Vowels {
  readonly slots: string[];
  readonly script: 'latin' | 'persian';
}

export function vowelsOf(words: string[]): Vowels {
  return {
    slots: words
      .map(placedSoundsOf)
      .join('')
      .split(/[A-Z\d]/),
    script: words.some(isPersian) ? 'persian' : 'latin',
  };
}

function unexplained(own: Vowels, other: Vowels, slotCount: number): number {
  let total = 0;
  for (let slot = 0; slot < slotCount; slot++) {
    let rest = other.slots[slot];
    // Persian leaves out one short vowel after a consonant, and no more.
    let unwritten = slot === 0 ? 0 : 1;
    for (const sound of own.slots[slot]) {
      const soft = SOFT_SOUNDS[sound];
      const partner = rest.search(soft.partners);
      if (partner >= 0) rest = rest.slice(partner);
      else if (soft[other.script] > 0) total += soft[other.script];
      else if (unwritten-- <= 0) total += 1;
      // These are consonants too, when a vowel follows.
      if (partner >= 0 && 'vhi'.includes(sound)) unwritten = 1;
    }
  }
  return total;
}

/**
 * How far apart two spellings of the same consonants are: 0 when they can be
 * read alike, and about 1 for each vowel that differs.
 */
export function vowelGap(
  typed: Vowels,
  written: Vowels,
  isUnfinished: boolean,
): number {
  const count = typed.slots.length;
  // Persian writes a last a, so "Sadra" is not صدر.
  const lastA =
    !isUnfinished &&
    written.script === 'persian' &&
    typed.slots[count - 1] === 'a' &&
    written.slots[count - 1] === '';
  return (
    Number(lastA) +
    unexplained(typed, written, count) +
    unexplained(written, typed, isUnfinished ? count - 1 : count)
  );
}
