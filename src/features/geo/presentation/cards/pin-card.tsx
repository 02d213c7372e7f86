import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { doorOf } from '@/features/advice/domain/doors';
import { pinEnd, type Side } from '@/features/advice/domain/end';
import { endWords } from '@/features/advice/presentation/end-words';
import {
  nearestStation,
  type Position,
} from '@/features/network/domain/distance';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { CardText } from './card-text';
import { EndButtons } from './end-buttons';
import { MapsAppButton } from './maps-app-button';

interface Props {
  readonly pin: Position;
  readonly choosing: Side | undefined;
}

export function PinCard({ pin, choosing }: Props): ReactNode {
  const t = useStrings('geo');
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  const { station, metres } = nearestStation(bundle.stations, pin);
  const end = pinEnd(station.id, pin);
  const door = doorOf(bundle, end);
  const name = door ? endWords(bundle, door, language) : '';
  return (
    <>
      <CardText
        title={name}
        detail={t('fromStation', {
          distance: formats.distance(metres),
          station: nameIn(language, station),
        })}
        trailing={<MapsAppButton isRound position={pin} name={name} />}
      />
      <EndButtons end={end} choosing={choosing} />
    </>
  );
}
