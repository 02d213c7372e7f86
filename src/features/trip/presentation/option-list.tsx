import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { ListRow } from '@/core/widgets/list-row';
import { Tap } from '@/core/widgets/tap';
import type { TripOption } from '@/features/advice/domain/trip-options';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { useJourneyWords } from './use-journey-words';
import type { Trip } from './use-trip';

interface Props {
  readonly trip: Trip;
  readonly options: readonly TripOption[];
  readonly shown: TripOption;
  readonly onChoose: (kind: TripOption['kind']) => void;
}

/** The ways to go. The chosen one fills the ladder, the guide and the map. */
export function OptionList({
  trip: { advice, request },
  options,
  shown,
  onChoose,
}: Props): ReactNode {
  const t = useStrings('route');
  const common = useStrings('common');
  const formats = useFormats();
  const words = useJourneyWords();
  const bundle = useBundle();

  function titleOf({ kind }: TripOption): string {
    if (kind !== 'alternative') return t(`${kind}Option`);
    const saved = advice.alternative?.minutesSaved ?? null;
    if (saved === null) return t('onlyOption');
    return t(request.when.kind === 'leaveAt' ? 'soonerOption' : 'laterOption', {
      duration: formats.duration(saved),
    });
  }

  function detailOf({ kind, journey }: TripOption): string {
    const { depart, arrive } = journey;
    if (depart === null || arrive === null) {
      return t(`${advice.shortfall?.kind ?? 'noMoreTrains'}Option`);
    }
    return [
      t('span', { depart: formats.time(depart), arrive: formats.time(arrive) }),
      kind === 'tomorrow'
        ? common(request.days.tomorrow)
        : words.transfers(journey),
    ].join(t('separator'));
  }

  return (
    <View role="radiogroup" aria-label={t('options')} style={styles.list}>
      {options.map((option) => {
        const isShown = option.kind === shown.kind;
        const [title, detail] = [titleOf(option), detailOf(option)];
        return (
          <Tap
            key={option.kind}
            role="radio"
            label={formats.list([title, detail])}
            aria-checked={isShown}
            onPress={() => onChoose(option.kind)}
            style={[styles.option, isShown && styles.shown]}
          >
            <ListRow
              leading={
                <Icon
                  name={isShown ? 'check-circle' : 'radio-button-unchecked'}
                  colour={isShown ? colours.success : colours.muted}
                />
              }
              trailing={
                <View style={styles.lines}>
                  {option.journey.legs.map(({ lineId }, at) => (
                    <LineBadge key={at} line={lineOf(bundle, lineId)} />
                  ))}
                </View>
              }
            >
              <AppText size="detail" weight="bold">
                {title}
              </AppText>
              <AppText size="detail" tone="muted">
                {detail}
              </AppText>
            </ListRow>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.snug },
  option: {
    paddingHorizontal: space.inner,
    borderWidth: 2,
    borderColor: colours.tint,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  shown: { borderColor: colours.brand },
  lines: {
    maxWidth: 80,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.hair,
  },
});
