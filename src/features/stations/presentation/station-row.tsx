import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/core/domain/language';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { useLanguage } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Tap } from '@/core/widgets/tap';
import { placeNameIn } from '@/features/network/domain/place-name';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import type { Found } from '@/features/search/domain/found';

import { BothNames, FacilityIcons } from './row-parts';
import { useStationFace } from './station-face';

export const STATION_ROW_HEIGHT = 105;

/** Why a search found the station, when neither its name nor address shows it. */
function whyFound(
  language: Language,
  { place, metres, alias }: Found,
): string[] {
  if (place && metres !== null) {
    const name = placeNameIn(language, place);
    return [
      stringsIn(language, 'stations')('nearestTo', {
        place: name,
        distance: formatsIn[language].distance(metres),
      }),
    ];
  }
  if (alias === undefined) return [];
  return [stringsIn(language, 'search')('alsoCalled', { alias })];
}

export const StationRow = memo(function StationRow({
  found,
}: {
  found: Found;
}): ReactNode {
  const language = useLanguage();
  const face = useStationFace(found.station);
  const why = whyFound(language, found);
  return (
    <Tap
      label={formatsIn[language].list([face.name, ...why, face.spoken])}
      onPress={() => openStation(found.station.id)}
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
          <AppText size="detail" tone="success">
            {why}
          </AppText>
        )}
        <AppText size="detail">{face.address}</AppText>
        <FacilityIcons face={face} />
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.inner,
    paddingVertical: space.inner,
    borderBottomWidth: 1,
    borderColor: colours.tint,
  },
  lines: { gap: space.tight, paddingTop: space.hair },
  text: { flex: 1, gap: space.hair },
});
