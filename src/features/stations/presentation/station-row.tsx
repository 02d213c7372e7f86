import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Language } from '@/core/domain/language';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { useLanguage } from '@/core/i18n/use-language';
import { space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Tap } from '@/core/widgets/tap';
import type { Bundle } from '@/features/network/domain/bundle';
import { addressIn } from '@/features/network/presentation/address-in';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { foundNameIn } from '@/features/search/presentation/found-words';

import type { ListedStation } from '../domain/list-stations';
import { BothNames, FacilityIcons } from './row-parts';
import { useStationFace } from './station-face';

export const STATION_ROW_HEIGHT = 105;

/** Why a search found the station, when neither its name nor address shows it. */
function whyListed(
  bundle: Bundle,
  language: Language,
  { station, found, metres }: ListedStation,
): string[] {
  const t = stringsIn(language, 'stations');
  const search = stringsIn(language, 'search');
  const { alias } = found;
  if (found.kind === 'station')
    return alias === undefined ? [] : [search('alsoCalled', { alias })];
  // The rider knows a street by the name that they typed.
  const place =
    (found.kind === 'street' && alias) || foundNameIn(bundle, language, found);
  if (metres === null) {
    const isInAddress = addressIn(language, station).includes(place);
    return isInAddress ? [] : [t('onStreet', { street: place })];
  }
  const distance = formatsIn[language].distance(metres);
  return [t('nearestTo', { place, distance })];
}

export function StationRow({ listed }: { listed: ListedStation }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const face = useStationFace(listed.station);
  const why = whyListed(useBundle(), language, listed);
  return (
    <Tap
      label={formatsIn[language].list([face.name, ...why, face.spoken])}
      onPress={() => openStation(listed.station.id)}
      style={styles.row}
    >
      <View style={styles.lines}>
        {face.lines.map((line, index) => (
          <LineBadge key={index} line={line} size="disc" />
        ))}
      </View>
      <View style={styles.text}>
        <BothNames face={face} />
        {why.length > 0 && (
          <AppText size="detail" weight="bold">
            {why}
          </AppText>
        )}
        <AppText size="detail">{face.address}</AppText>
        <FacilityIcons face={face} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    gap: space.inner,
    paddingVertical: space.inner,
    borderBottomWidth: 1,
    borderColor: colours.tint,
  },
  lines: { gap: space.tight, paddingTop: space.hair },
  text: { flex: 1, gap: space.hair },
}));
