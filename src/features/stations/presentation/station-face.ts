import {
  labelIn,
  nameIn,
  otherLanguage,
  type Language,
} from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import { formatsIn } from '@/core/i18n/formats';
import { useLanguage } from '@/core/i18n/use-language';
import { knownIcon, type IconName } from '@/core/widgets/icon';
import type { Bundle, Line, Station } from '@/features/network/domain/bundle';
import { lineOf, oneLinePerNumber } from '@/features/network/domain/lookup';
import { addressIn } from '@/features/network/presentation/address-in';
import { lineNamesAt } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { facilitiesAt } from '../domain/station-filter';

/** What a row shows and says of a station. */
export interface StationFace {
  readonly name: string;
  readonly otherName: string;
  readonly otherScript: Language;
  readonly address: string;
  readonly lines: readonly Line[];
  readonly icons: readonly IconName[];
  /** Its lines, address and facilities, for a screen reader. */
  readonly spoken: string;
}

function faceOf(
  bundle: Bundle,
  language: Language,
  station: Station,
): StationFace {
  const otherScript = otherLanguage(language);
  const address = addressIn(language, station);
  const facilities = facilitiesAt(bundle, station);
  return {
    name: nameIn(language, station),
    otherName: nameIn(otherScript, station),
    otherScript,
    address,
    lines: oneLinePerNumber(station.lineIds.map((id) => lineOf(bundle, id))),
    icons: facilities.map(({ icon }) => knownIcon(icon)),
    spoken: formatsIn[language].list([
      lineNamesAt(bundle, station, language),
      address,
      ...facilities.map((facility) => labelIn(language, facility)),
    ]),
  };
}

const faces = oncePer((bundle: Bundle) => ({
  fa: oncePer((station: Station) => faceOf(bundle, 'fa', station)),
  en: oncePer((station: Station) => faceOf(bundle, 'en', station)),
}));

export function useStationFace(station: Station): StationFace {
  return faces(useBundle())[useLanguage()](station);
}
