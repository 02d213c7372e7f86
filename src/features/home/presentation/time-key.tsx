import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readableOn } from '@/core/domain/contrast';
import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import type { Reach } from '@/features/map/domain/reach';
import { TIME_BANDS } from '@/features/map/domain/time-bands';
import { floating } from '@/features/map/presentation/floating';
import { stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

interface Props {
  readonly reach: Reach;
  readonly onClose: () => void;
}

/** What the colours mean. Each band is marked with its first minute. */
export function TimeKey({ reach, onClose }: Props): ReactNode {
  const t = useStrings('map');
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  return (
    <View style={[floating.card, styles.card]}>
      <View style={styles.key}>
        <AppText size="caption" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {t(reach.isNow ? 'leavingNow' : 'leavingAt', {
            station: nameIn(language, stationOf(bundle, reach.originId)),
            time: formats.time(reach.leavesAt),
          })}
        </AppText>
        <View aria-hidden style={styles.ramp}>
          {TIME_BANDS.map(({ from, colour }, index) => (
            <AppText
              key={from}
              size="caption"
              weight="bold"
              tone={readableOn(colour).tone}
              isCentred
              allowFontScaling={false}
              style={[
                styles.band,
                { backgroundColor: readableOn(colour).fill },
              ]}
            >
              {index === TIME_BANDS.length - 1
                ? t('andOver', { minutes: from })
                : formats.digits(from)}
            </AppText>
          ))}
        </View>
        {reach.minutes.size < bundle.stations.length && (
          <AppText size="caption" tone="muted" maxFontSizeMultiplier={1.5}>
            {t('unreached')}
          </AppText>
        )}
      </View>
      <RoundButton
        icon="close"
        fill="none"
        label={t('hideTimes')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.snug,
    paddingStart: space.snug,
  },
  key: { flex: 1, gap: space.tight },
  ramp: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.small,
  },
  band: { flex: 1, paddingVertical: space.hair },
});
