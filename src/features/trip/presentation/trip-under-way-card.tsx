import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { linkOf } from '../domain/trip';
import { useInstructionWords } from './use-instruction-words';
import type { UnderWay } from './use-under-way';

/** The trip under way on Home, which opens it. */
export function TripUnderWayCard(underWay: UnderWay): ReactNode {
  const t = useStrings('underWay');
  const formats = useFormats();
  const bundle = useBundle();
  const { trip, position } = underWay;
  const { lead, name, time, then, lineId, arrival } =
    useInstructionWords(underWay);
  const instruction = trip.isStranded
    ? lead
    : formats.list([`${lead} ${name}`, ...(time ? [time] : [])]);
  const isChanged = trip.changedBy !== undefined && position.kind !== 'arrived';
  const details = trip.isStranded
    ? [name, then]
    : [then, isChanged && t('changed'), position.kind !== 'arrived' && arrival];
  const detail = details.filter(Boolean).join('\n');
  return (
    <Tap
      label={formats.list([instruction, detail].filter(Boolean))}
      onPress={() => router.navigate(tripAddress(linkOf(trip)))}
      style={styles.row}
    >
      {lineId && <LineBadge line={lineOf(bundle, lineId)} size="disc" />}
      <View style={styles.text}>
        <AppText
          aria-live="polite"
          size="row"
          weight="bold"
          tone={trip.isStranded ? 'danger' : 'ink'}
        >
          {instruction}
        </AppText>
        {detail !== '' && (
          <AppText size="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    padding: space.inner,
  },
  text: { flex: 1 },
});
