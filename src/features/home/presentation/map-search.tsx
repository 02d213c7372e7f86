import {
  memo,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import { Note } from '@/core/widgets/note';
import { SearchCard } from '@/core/widgets/search-card';
import { useNearestStation } from '@/features/location/presentation/use-nearest-station';
import { floating } from '@/features/map/presentation/floating';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Found } from '@/features/search/domain/found';
import { settle } from '@/features/search/domain/settle';
import { Suggestions } from '@/features/search/presentation/suggestions';

import { NearMeButton } from './near-me-button';
import type { Nearness } from './use-selection';

export interface SearchHandle {
  /** The rider has chosen on the map instead. */
  dismiss(): void;
}

interface Props {
  readonly ref: Ref<SearchHandle>;
  readonly onFocus: () => void;
  readonly onFound: (stationId: string, nearness?: Nearness) => void;
}

/** The two ways to a station without the map: its name, or the rider's place. */
export const MapSearch = memo(function MapSearch({
  ref,
  onFocus,
  onFound,
}: Props): ReactNode {
  const t = useStrings('map');
  const bundle = useBundle();
  const isDocked = useIsDocked();
  const nearest = useNearestStation();
  const [text, setText] = useState('');

  function dismiss(): void {
    Keyboard.dismiss();
    nearest.cancel();
    setText('');
  }
  useImperativeHandle(ref, () => ({ dismiss }));

  function pick({
    station,
    place,
    metres,
  }: Pick<Found, 'station' | 'place' | 'metres'>): void {
    dismiss();
    onFound(station.id, metres === null ? undefined : { place, metres });
  }

  return (
    <View style={[floating.frame, styles.column, isDocked && styles.docked]}>
      <View style={[floating.frame, styles.row]}>
        <View style={styles.card}>
          <SearchCard
            label={t('search')}
            value={text}
            onChangeText={setText}
            onDismiss={dismiss}
            onFocus={() => {
              nearest.cancel();
              onFocus();
            }}
            onSubmitEditing={() => {
              const found = settle(bundle, text);
              if (found) pick(found);
            }}
          >
            {text.trim() !== '' && (
              <Suggestions text={text} first="station" onPick={pick} />
            )}
          </SearchCard>
        </View>
        {text === '' && (
          <NearMeButton
            isBusy={nearest.status === 'searching'}
            onPress={() =>
              nearest.start((near) => pick({ ...near, place: null }))
            }
          />
        )}
      </View>
      {nearest.status === 'failed' && (
        <Note icon="location-off" tone="warning" text={t('noLocation')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { zIndex: 1, gap: space.snug },
  docked: { width: size.floatingPanel },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.snug },
  card: { flex: 1 },
});
