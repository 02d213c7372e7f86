import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import { Tap } from '@/core/widgets/tap';
import { wayBack, type TripEnds } from '@/features/advice/domain/end';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { endsIn } from './trip-words';
import { useTripTimes } from './use-trip-times';

interface Props {
  /** Both stations must be in the bundle. */
  readonly ends: TripEnds;
  /** The rider's own name for it. */
  readonly name?: string | null;
  /** Up to two round buttons, above the flip. */
  readonly actions?: ReactNode;
  readonly onLongPress?: () => void;
}

/** A trip's next trains. It opens the result, and flips to the way back. */
export function TripGlance({
  ends: there,
  name,
  actions,
  onLongPress,
}: Props): ReactNode {
  const t = useStrings('favourites');
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  const [isBack, setIsBack] = useState(false);
  const ends = isBack ? wayBack(there) : there;
  const { lines, times, spokenTimes, remark, isSoon } = useTripTimes(ends);
  const fromTo = endsIn(language, bundle, ends);
  const title = name ? (isBack ? t('namedBack', { name }) : name) : fromTo;
  const lineNames = lines.map((line) => nameIn(language, line));
  const spoken = [title, name ? fromTo : '', spokenTimes, remark, ...lineNames];
  return (
    <View style={styles.row}>
      <Tap
        label={formats.list(spoken.filter(Boolean))}
        onPress={() => router.navigate(tripAddress(ends))}
        onLongPress={onLongPress}
        style={styles.contents}
      >
        <AppText size="row" weight="bold">
          {title}
        </AppText>
        {name && (
          <AppText size="caption" tone="muted">
            {fromTo}
          </AppText>
        )}
        <View style={styles.times}>
          {lines.map((line, index) => (
            <LineBadge key={index} line={line} />
          ))}
          <AppText size="detail" style={styles.text}>
            {times}
          </AppText>
          {remark !== '' && (
            <AppText
              size="detail"
              weight="bold"
              tone={isSoon ? 'success' : 'muted'}
              style={styles.text}
            >
              {remark}
            </AppText>
          )}
        </View>
      </Tap>
      <View style={styles.buttons}>
        {actions}
        <RoundButton
          icon="swap-vert"
          fill={isBack ? 'tint' : 'none'}
          label={t('wayBackNamed', { name: name ?? fromTo })}
          onPress={() => setIsBack(!isBack)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  contents: {
    flex: 1,
    justifyContent: 'center',
    gap: space.hair,
    paddingVertical: space.snug,
  },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.tight,
  },
  text: { flexShrink: 1, marginStart: space.hair },
  buttons: {
    maxWidth: 2 * size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
