import { useMemo, type ReactNode } from 'react';
import type { ListRenderItem } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { ListRow } from '@/core/widgets/list-row';
import { LongList } from '@/core/widgets/long-list';
import { Note } from '@/core/widgets/note';
import { Tap } from '@/core/widgets/tap';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { outwardsFrom, type ListedMarker } from '../domain/framing';
import type { MapViewProps } from './map-view-props';

function MarkerRow({ station, metres }: ListedMarker): ReactNode {
  const t = useStrings('geo');
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const name = nameIn(language, station);
  const where =
    metres === null
      ? t('position', { latitude: station.lat, longitude: station.lng })
      : t('away', { distance: formats.distance(metres) });
  return (
    <Tap
      label={formats.list([
        name,
        lineNamesAt(bundle, station, language),
        where,
      ])}
      onPress={() => openStation(station.id)}
    >
      <ListRow
        leading={<Disc icon="place" />}
        trailing={<LineDots station={station} />}
      >
        <AppText size="row" weight="bold">
          {name}
        </AppText>
        <AppText size="detail" tone="muted">
          {where}
        </AppText>
      </ListRow>
    </Tap>
  );
}

const renderRow: ListRenderItem<ListedMarker> = ({ item }) => (
  <MarkerRow {...item} />
);

interface Props extends MapViewProps {
  /** Why there is no map. */
  readonly reason: 'web' | 'noKey';
}

export function MarkerList({ stations, centre, reason }: Props): ReactNode {
  const t = useStrings('geo');
  const markers = useMemo(
    () => outwardsFrom(stations, centre),
    [stations, centre],
  );
  return (
    <LongList
      items={markers}
      renderItem={renderRow}
      header={<Note icon="info" text={t(reason)} />}
    />
  );
}
