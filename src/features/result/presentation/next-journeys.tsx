import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import type { JourneyAdvice } from '@/features/advice/domain/advice';
import type { Option } from '@/features/advice/domain/options';
import {
  linkToOption,
  showLink,
} from '@/features/journey/presentation/show-link';

/** The journey shown and the three after it, each a tap away. */
export function NextJourneys({ advice }: { advice: JourneyAdvice }): ReactNode {
  const t = useStrings('route');
  const common = useStrings('common');
  const styles = useStyles();
  const formats = useFormats();
  const { link, day, shown, earlier, later } = advice;
  if (later.length === 0) return null;
  const show = (option: Option): void =>
    showLink(linkToOption(link, day.date, option));

  return (
    <View style={styles.bar}>
      {earlier && (
        <Tap
          label={t('earlier')}
          onPress={() => show(earlier)}
          style={styles.journey}
        >
          <AppText size="caption" tone="muted" isCentred>
            {t('earlier')}
          </AppText>
        </Tap>
      )}
      {[shown, ...later].map((option, at) => {
        const { setOff, reach, legs } = option.journey;
        const [depart, arrive] = [formats.time(setOff), formats.time(reach)];
        const span = t('span', { depart, arrive });
        return (
          <Tap
            key={at}
            role="radio"
            label={
              legs[0].express ? formats.list([span, common('express')]) : span
            }
            aria-checked={at === 0}
            onPress={() => at > 0 && show(option)}
            style={[styles.journey, at === 0 && styles.shown]}
          >
            <AppText size="caption" weight="bold" isCentred>
              {depart}
              {legs[0].express && <Icon name="bolt" size={13} />}
            </AppText>
            <AppText size="caption" tone="muted" isCentred>
              {arrive}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  journey: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.tint,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
  },
  shown: { borderColor: colours.ink },
}));
