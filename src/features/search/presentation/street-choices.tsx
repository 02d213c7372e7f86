import { useDeferredValue, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { RoundButton } from '@/core/widgets/round-button';
import { placeNameIn } from '@/features/network/domain/place-name';
import type { Street } from '@/features/network/domain/streets';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { scriptOf } from '../domain/fold-text';
import { foundStation, type Found } from '../domain/found';
import { stationsFor } from '../domain/street-stations';
import { FoundRow } from './found-row';
import { ListHeading } from './list-heading';
import { openStreetMap, type Choosing } from './open-street';

interface Props {
  readonly street: Street;
  readonly choosing?: Choosing;
  readonly onPick: (found: Found) => void;
  readonly onBack: () => void;
}

/** A chosen street's stations in their order along it, and the map. */
export function StreetChoices({
  street,
  choosing,
  onPick,
  onBack,
}: Props): ReactNode {
  const t = useStrings('search');
  const name = placeNameIn(useLanguage(), street);
  const { stations, metresOff } = stationsFor(useBundle(), street);
  // The heading comes alone first, which brings a scrolled card back to its top.
  const areRowsDue = useDeferredValue(true, false);
  return (
    <>
      <View style={styles.heading}>
        <RoundButton
          icon="chevron-left"
          fill="none"
          label={t('backToResults')}
          onPress={onBack}
        />
        <AppText
          role="heading"
          aria-level={2}
          size="detail"
          weight="bold"
          script={scriptOf(name)}
          style={styles.name}
        >
          {name}
        </AppText>
        <Button
          kind="small"
          label={t('onTheMap')}
          onPress={() => {
            Keyboard.dismiss();
            openStreetMap(street, choosing);
          }}
        />
      </View>
      {metresOff !== null && <NoStation metres={metresOff} />}
      {areRowsDue &&
        stations.map((station) => (
          <FoundRow
            key={station.id}
            found={foundStation(station)}
            onPick={onPick}
          />
        ))}
    </>
  );
}

function NoStation({ metres }: { metres: number }): ReactNode {
  const distance = useFormats().distance(metres);
  return <ListHeading text={useStrings('search')('noStation', { distance })} />;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingEnd: space.snug,
    paddingBottom: space.tight,
  },
  name: { flexGrow: 1, flexBasis: 0, minWidth: 'auto', paddingEnd: space.snug },
});
