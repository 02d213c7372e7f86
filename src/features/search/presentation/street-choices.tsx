import { useDeferredValue, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import type { Street } from '@/features/network/domain/streets';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { foundStation, type Found } from '../domain/found';
import { stationsFor } from '../domain/street-stations';
import { FoundRow } from './found-row';
import { ListHeading } from './list-heading';
import { openStreetMap, type Choosing } from './open-street';

interface MapProps {
  readonly street: Street;
  readonly choosing?: Choosing;
}

export function StreetMapButton({ street, choosing }: MapProps): ReactNode {
  return (
    <Button
      kind="small"
      label={useStrings('search')('onTheMap')}
      style={styles.map}
      onPress={() => {
        Keyboard.dismiss();
        openStreetMap(street, choosing);
      }}
    />
  );
}

interface Props {
  readonly street: Street;
  readonly onPick: (found: Found) => void;
}

/** A chosen street's stations, in their order along it. */
export function StreetStations({ street, onPick }: Props): ReactNode {
  const t = useStrings('search');
  const formats = useFormats();
  const { stations, metresOff } = stationsFor(useBundle(), street);
  // The street's own row shows alone first, which brings a scrolled card to its top.
  const isDue = useDeferredValue(true, false);
  if (!isDue) return null;
  return (
    <>
      {metresOff !== null && (
        <ListHeading
          text={t('noStation', { distance: formats.distance(metresOff) })}
        />
      )}
      {stations.map((station) => (
        <FoundRow
          key={station.id}
          found={foundStation(station)}
          onPick={onPick}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ map: { marginEnd: space.snug } });
