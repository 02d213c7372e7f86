import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { readDataBundle } from '../metro/data-bundle';
import { LATIN, PERSIAN } from './characters';
import { iconsToKeep } from './icon-names';

const icons = iconsToKeep(JSON.stringify(readDataBundle().facilities));

const googleFont = (family: string, weight: string): string =>
  `@expo-google-fonts/${family.toLowerCase()}/${weight}/${family}_${weight}.ttf`;

// What text shaping applies by itself; the rest are styles that nothing asks for.
const keepFeatures =
  'calt ccmp curs fina init isol kern liga locl mark medi mkmk rlig tnum'.split(
    ' ',
  );

const FONTS = {
  'en-regular': [googleFont('Inter', '400Regular'), LATIN],
  'en-bold': [googleFont('Inter', '600SemiBold'), LATIN],
  'fa-regular': [googleFont('Vazirmatn', '400Regular'), PERSIAN],
  'fa-bold': [googleFont('Vazirmatn', '600SemiBold'), PERSIAN],
  icons: [
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf',
    String.fromCodePoint(...Object.values(icons)),
  ],
};

/** The copyright stays by default; these are the licence and its address. */
const preserveNameIds = [13, 14];

async function main(): Promise<void> {
  for (const [name, [source, characters]] of Object.entries(FONTS)) {
    const whole = readFileSync(require.resolve(source));
    const cut = (targetFormat: 'sfnt' | 'woff2'): Promise<Buffer> =>
      subsetFont(whole, characters, {
        targetFormat,
        keepFeatures,
        preserveNameIds,
        noHinting: true,
      });
    writeFileSync(`assets/fonts/${name}.ttf`, await cut('sfnt'));
    writeFileSync(`public/fonts/${name}.woff2`, await cut('woff2'));
  }
  writeFileSync(
    'assets/fonts/icons.json',
    `${JSON.stringify(icons, null, 2)}\n`,
  );
  console.log(`Cut the fonts, with ${Object.keys(icons).length} icons.`);
}

void main();
