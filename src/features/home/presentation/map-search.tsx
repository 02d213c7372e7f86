import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import { Note } from '@/core/widgets/note';
import { SearchCard } from '@/core/widgets/search-card';
import type { End } from '@/features/advice/domain/end';
import { useNearestStation } from '@/features/location/presentation/use-nearest-station';
import { useFloating } from '@/features/map/presentation/floating';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { endOf } from '@/features/planner/domain/trip-end';
import type { Found } from '@/features/search/domain/found';
import { settle } from '@/features/search/domain/settle';
import { Suggestions } from '@/features/search/presentation/suggestions';

import { NearMeButton } from './near-me-button';

export interface SearchHandle {
  /** The rider has chosen on the map instead. */
  dismiss(): void;
}

interface Props {
  readonly ref: Ref<SearchHandle>;
  readonly onFocus: () => void;
  readonly onFound: (end: End) => void;
}

/** The two ways to a station without the map: its name, or the rider's place. */
export function MapSearch({ ref, onFocus, onFound }: Props): ReactNode {
  const t = useStrings('map');
  const bundle = useBundle();
  const floating = useFloating();
  const isDocked = useIsDocked();
  const nearest = useNearestStation();
  const [text, setText] = useState('');

  function dismiss(): void {
    Keyboard.dismiss();
    nearest.cancel();
    setText('');
  }
  useImperativeHandle(ref, () => ({ dismiss }));

  function show(end: End): void {
    dismiss();
    onFound(end);
  }
  const pick = (found: Found): void => show(endOf(found));

  return (
    <View style={[floating.frame, styles.column, isDocked && styles.docked]}>
      <View style={[floating.frame, styles.row]}>
        <View style={styles.card}>
          <SearchCard
            label={t('search')}
            placeholder={t('whereTo')}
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
              nearest.start((stationId) => show({ kind: 'rider', stationId }))
            }
          />
        )}
      </View>
      {nearest.status === 'failed' && (
        <Note icon="location-off" tone="warning" text={t('noLocation')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { zIndex: 1, gap: space.snug },
  docked: { width: size.floatingPanel },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.snug },
  card: { flex: 1 },
});
