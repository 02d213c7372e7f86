import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import type { Departure } from '@/features/routing/domain/router';

import { expressStopIds, shortEndIds } from '../domain/departures';
import { useDepartureWords } from './use-departure-words';

export const EXPRESS_ICON = 'bolt';

/** Footnote stars: one for the first short end, two for the second. */
export function shortMark(
  endIds: readonly string[],
  id: string | null,
): string {
  return id === null ? '' : '*'.repeat(endIds.indexOf(id) + 1);
}

/** Explains the marks that these departures carry, and no others. */
export function MarksKey({
  departures,
}: {
  departures: readonly Departure[];
}): ReactNode {
  const words = useDepartureWords();
  const endIds = shortEndIds(departures);
  const stopIds = expressStopIds(departures);
  if (endIds.length + stopIds.length === 0) return null;
  return (
    <View>
      {stopIds.length > 0 && (
        <View style={styles.express}>
          <Icon name={EXPRESS_ICON} size={18} />
          <AppText size="caption" style={styles.text}>
            {words.expressStops(stopIds)}
          </AppText>
        </View>
      )}
      {endIds.map((id) => (
        <AppText key={id} size="caption">
          {`${shortMark(endIds, id)} ${words.endsAt(id)}`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  express: { flexDirection: 'row', gap: space.hair },
  text: { flex: 1 },
});
