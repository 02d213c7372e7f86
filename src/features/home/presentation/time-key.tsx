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
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { useBundle } from '@/features/network/presentation/use-bundle';

interface Props {
  readonly reach: Reach;
  readonly onClose: () => void;
}

/** Why the times are so long, or why some are missing. */
function useRemark({ minutes, distantTrain }: Reach): string {
  const t = useStrings('map');
  const formats = useFormats();
  const { stations } = useBundle();
  return [
    distantTrain !== undefined &&
      t('waitFor', { time: formats.time(distantTrain) }),
    minutes.size < stations.length && t('unreached'),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Each band is marked with its first minute. */
function Ramp(): ReactNode {
  const t = useStrings('map');
  const formats = useFormats();
  return (
    <View aria-hidden style={styles.ramp}>
      {TIME_BANDS.map(({ from, colour }, index) => (
        <AppText
          key={from}
          size="caption"
          weight="bold"
          tone={readableOn(colour).tone}
          isCentred
          allowFontScaling={false}
          style={[styles.band, { backgroundColor: readableOn(colour).fill }]}
        >
          {index === TIME_BANDS.length - 1
            ? t('andOver', { minutes: from })
            : formats.digits(from)}
        </AppText>
      ))}
    </View>
  );
}

export function TimeKey({ reach, onClose }: Props): ReactNode {
  const t = useStrings('map');
  const origin = stationOf(useBundle(), reach.originId);
  const station = nameIn(useLanguage(), origin);
  const remark = useRemark(reach);
  const hasTrains = reach.minutes.size > 1;
  return (
    <View style={[floating.card, styles.card]}>
      <View style={styles.key}>
        <AppText
          size="caption"
          weight={hasTrains ? 'regular' : 'bold'}
          aria-live="polite"
          maxFontSizeMultiplier={1.5}
        >
          {t(hasTrains ? 'leavingNow' : 'noTrainFrom', { station })}
        </AppText>
        {hasTrains && <Ramp />}
        {hasTrains && remark !== '' && (
          <AppText size="caption" tone="muted" maxFontSizeMultiplier={1.5}>
            {remark}
          </AppText>
        )}
        <CityTimeNote />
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
    paddingVertical: space.tight,
    paddingStart: space.snug,
  },
  key: { flex: 1, gap: space.hair },
  ramp: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.small,
  },
  band: { flexGrow: 1 },
});
