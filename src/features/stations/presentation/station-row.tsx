import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { labelIn, nameIn, otherLanguage } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon, knownIcon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import type { Station } from '@/features/network/domain/bundle';
import { lineOf, oneLinePerNumber } from '@/features/network/domain/lookup';
import { addressIn } from '@/features/network/presentation/address-in';
import {
  LineBadge,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { facilitiesAt } from '../domain/station-filter';

interface Props {
  readonly station: Station;
  /** The other name that a search found it by. */
  readonly alias?: string;
}

export const StationRow = memo(function StationRow({
  station,
  alias,
}: Props): ReactNode {
  const t = useStrings('stations');
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const other = otherLanguage(language);
  const name = nameIn(language, station);
  const address = addressIn(language, station);
  const alsoCalled = alias === undefined ? [] : [t('alsoCalled', { alias })];
  const facilities = facilitiesAt(bundle, station);
  const lines = station.lineIds.map((id) => lineOf(bundle, id));
  const spoken = formats.list([
    name,
    ...alsoCalled,
    lineNamesAt(bundle, station, language),
    address,
    ...facilities.map((facility) => labelIn(language, facility)),
  ]);
  return (
    <Tap
      label={spoken}
      onPress={() => openStation(station.id)}
      style={styles.row}
    >
      <View style={styles.lines}>
        {oneLinePerNumber(lines).map((line, index) => (
          <LineBadge key={index} line={line} size="disc" />
        ))}
      </View>
      <View style={styles.text}>
        <View style={styles.names}>
          <AppText size="row" weight="bold" style={styles.name}>
            {name}
          </AppText>
          <AppText
            size="detail"
            tone="muted"
            script={other}
            style={styles.name}
          >
            {nameIn(other, station)}
          </AppText>
        </View>
        {alias !== undefined && (
          <AppText size="detail" tone="success">
            {alsoCalled}
          </AppText>
        )}
        <AppText size="detail">{address}</AppText>
        {facilities.length > 0 && (
          <View style={styles.facilities}>
            <Icon
              name={facilities.map(({ icon }) => knownIcon(icon))}
              size={18}
              colour={colours.muted}
            />
          </View>
        )}
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.inner,
    paddingVertical: space.inner,
  },
  lines: { gap: space.tight, paddingTop: space.hair },
  text: { flex: 1, gap: space.hair },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.snug,
  },
  name: { flexShrink: 1 },
  facilities: { flexDirection: 'row', paddingTop: space.tight },
});
