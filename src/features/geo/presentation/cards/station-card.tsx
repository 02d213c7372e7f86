import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage } from '@/core/i18n/use-language';
import { useColours } from '@/core/theme';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { stationEnd, type Side } from '@/features/advice/domain/end';
import type { Station } from '@/features/network/domain/bundle';
import { addressIn } from '@/features/network/presentation/address-in';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { CardText } from './card-text';
import { EndButtons } from './end-buttons';
import { MapsAppButton } from './maps-app-button';

interface Props {
  readonly station: Station;
  readonly choosing: Side | undefined;
}

/** Beside either map, since Google's callouts take no press on iOS. */
export function StationCard({ station, choosing }: Props): ReactNode {
  const colours = useColours();
  const language = useLanguage();
  const formats = useFormats();
  const name = nameIn(language, station);
  const address = addressIn(language, station);
  const lines = lineNamesAt(useBundle(), station, language);
  return (
    <>
      <Tap
        label={formats.list([name, lines, address])}
        onPress={() => openStation(station.id)}
      >
        <CardText
          title={name}
          detail={address}
          leading={<LineDots station={station} />}
          trailing={<Icon name="chevron-right" colour={colours.muted} />}
        />
      </Tap>
      {choosing ? (
        <EndButtons end={stationEnd(station.id)} choosing={choosing} />
      ) : (
        <MapsAppButton position={station} name={name} />
      )}
    </>
  );
}
