import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import { Tap } from '@/core/widgets/tap';
import type { Advice } from '@/features/advice/domain/advise-trip';
import type { Option } from '@/features/advice/domain/options';

import { linkToOption, showLink } from '../show-link';

/** The journey shown and the three after it, each a tap away. */
export function NextJourneys({ advice }: { advice: Advice }): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const { link, day, shown, earlier, later } = advice;
  if (!shown) return null;
  const show = (option: Option): void =>
    showLink(linkToOption(link, day.date, option));

  return (
    <View style={styles.bar}>
      {earlier && (
        <RoundButton
          icon="chevron-left"
          label={t('earlier')}
          onPress={() => show(earlier)}
        />
      )}
      {[shown, ...later].map((option, at) => {
        const depart = formats.time(option.journey.depart);
        const arrive = formats.time(option.journey.arrive);
        return (
          <Tap
            key={at}
            role="radio"
            label={t('span', { depart, arrive })}
            aria-checked={at === 0}
            onPress={() => at > 0 && show(option)}
            style={[styles.journey, at === 0 && styles.shown]}
          >
            <AppText size="detail" weight="bold" isCentred>
              {depart}
            </AppText>
            <AppText size="caption" tone="muted" isCentred>
              {t('until', { time: arrive })}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.tight,
  },
  journey: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.tint,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
  },
  shown: { borderColor: colours.ink },
});
