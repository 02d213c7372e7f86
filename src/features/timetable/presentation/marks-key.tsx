import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';

import { expressStopIds, shortEndIds } from '../domain/departures';
import type { ListedTrain } from '../domain/listed-trains';
import { useDepartureWords } from './use-departure-words';

export const EXPRESS_ICON = 'bolt';

/** Footnote stars: one for the first short end, two for the second. */
export function shortMark(
  endIds: readonly string[],
  id: string | null,
): string {
  return id === null ? '' : '*'.repeat(endIds.indexOf(id) + 1);
}

/** Explains the marks that these trains carry, and no others. */
export function MarksKey({
  trains,
}: {
  trains: readonly ListedTrain[];
}): ReactNode {
  const t = useStrings('timetable');
  const words = useDepartureWords();
  const endIds = shortEndIds(trains);
  const stopIds = expressStopIds(trains);
  const notes = [
    ...endIds.map((id) => `${shortMark(endIds, id)} ${words.endsAt(id)}`),
    ...(trains.some(({ lostTo }) => lostTo) ? [t('struckOut')] : []),
  ];
  if (notes.length + stopIds.length === 0) return null;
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
      {notes.map((note) => (
        <AppText key={note} size="caption">
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  express: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  text: { flex: 1 },
});
