import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import material from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

/** What a later data update may give a facility, with no new app. */
const SPARE =
  /^(local-|directions-(bus|car|bike|walk|railway|subway|transit)$|accessible|escalator|elevator|stairs|wheelchair|baby|family|hearing$|blind$|atm$|currency-exchange|credit-card$|payments|confirmation|ev-station|charging|electric-(bike|scooter|car)|two-wheeler|medical-services|emergency$|health-and|security$|luggage|lock$|restaurant|bakery|coffee$|store$|shopping-(bag|cart)$|menu-book|museum|park$|phone$|print$|support-agent|help$|smoking|wash$|chair$|mail$|flight$|train$|tram$)/;

function appSources(): string[] {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|testing/.test(path))
    .map((path) => readFileSync(join('src', path), 'utf8'));
}

/** Each Material icon that is spare, or quoted in the app's code or its data. */
export function iconsToKeep(data: string): Record<string, number> {
  const quoted = new Set(
    [data, ...appSources()].join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g),
  );
  return Object.fromEntries(
    Object.entries(material).filter(
      ([name]) => quoted.has(name) || SPARE.test(name),
    ),
  );
}
