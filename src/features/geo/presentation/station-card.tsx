import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Icon } from '@/core/widgets/icon';
import { ListRow } from '@/core/widgets/list-row';
import { Deliberate, Tap } from '@/core/widgets/tap';
import { floating } from '@/features/map/presentation/floating';
import type { Station } from '@/features/network/domain/bundle';
import { addressIn } from '@/features/network/presentation/address-in';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { useMapsApp } from './use-maps-app';

/** Under either map, since Google's callouts take no press on iOS. */
export function StationCard({ station }: { station: Station }): ReactNode {
  const language = useLanguage();
  const formats = useFormats();
  const { bottom } = useSafeAreaInsets();
  const name = nameIn(language, station);
  const address = addressIn(language, station);
  const lines = lineNamesAt(useBundle(), station, language);
  const mapsApp = useMapsApp(station, name);
  return (
    <View
      style={[
        floating.sheet,
        styles.card,
        { paddingBottom: bottom + space.inner },
      ]}
    >
      <Tap
        label={formats.list([name, lines, address])}
        onPress={() => openStation(station.id)}
      >
        <ListRow
          leading={<LineDots station={station} />}
          trailing={<Icon name="chevron-right" colour={colours.muted} />}
        >
          <AppText size="row" weight="bold">
            {name}
          </AppText>
          <AppText size="detail" tone="muted" maxFontSizeMultiplier={1.5}>
            {address}
          </AppText>
        </ListRow>
      </Tap>
      <Deliberate>
        <Button kind="small" icon="directions" {...mapsApp} />
      </Deliberate>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.tight, paddingHorizontal: space.inner },
});
