import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveRegion } from '@/core/access/announce';
import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { useSlabStyles } from '@/features/journey/presentation/slab-styles';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { InstructionWords } from './use-instruction-words';

/** A longer name takes the smaller size. */
const LARGE_NAME_LETTERS = 18;

/** What to do next. A screen reader hears each new one. */
export function InstructionSlab({
  lead,
  name,
  signName,
  time,
  then,
  lineId,
  arrival,
  showsArrival,
}: InstructionWords & { showsArrival: boolean }): ReactNode {
  const slab = useSlabStyles();
  const separator = useStrings('route')('separator');
  const bundle = useBundle();
  useLiveRegion([lead, name, then].filter(Boolean).join(' '));
  return (
    <View testID="instruction" aria-live="polite" style={slab.slab}>
      <View style={styles.lead}>
        {lineId && <LineBadge line={lineOf(bundle, lineId)} />}
        <AppText size="detail" style={styles.words}>
          {lead}
        </AppText>
        {time && (
          <AppText size="detail" weight="bold">
            {time}
          </AppText>
        )}
      </View>
      <AppText
        role="heading"
        size={name.length > LARGE_NAME_LETTERS ? 'heading' : 'title'}
        weight="bold"
        maxFontSizeMultiplier={1.5}
      >
        {name}
      </AppText>
      {(signName ?? then) && (
        <AppText size="detail" tone="muted">
          {[signName && `\u2068${signName}\u2069`, then]
            .filter(Boolean)
            .join(separator)}
        </AppText>
      )}
      {showsArrival && (
        <AppText size="caption" weight="bold">
          {arrival}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.snug,
  },
  words: { flexGrow: 1, flexBasis: '55%', maxWidth: '100%' },
});
