import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readableOn } from '@/core/domain/contrast';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { stoppageAtOrigin, type Reach } from '@/features/map/domain/reach';
import { TIME_BANDS } from '@/features/map/domain/time-bands';
import { useFloating } from '@/features/map/presentation/floating';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';

import { useOriginName } from './use-origin-name';

interface Props {
  readonly reach: Reach;
  readonly onClose: () => void;
}

/** Why the times are so long, or why some are missing. */
function useRemark(reach: Reach): string {
  const t = useStrings('map');
  const formats = useFormats();
  const { minutes, distantTrain, disruptions } = reach;
  return [
    distantTrain !== undefined &&
      t('waitFor', { time: formats.time(distantTrain) }),
    minutes.size < disruptions.bundle.stations.length && t('unreached'),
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
  const floating = useFloating();
  const reasons = useReasonWords();
  const origin = useOriginName(reach);
  const remark = useRemark(reach);
  const { hasTrains, leavesAt } = reach;
  const stoppage = stoppageAtOrigin(reach);
  const reason = stoppage && reasons.sentence(stoppage, leavesAt.date);
  const title = hasTrains
    ? [t('leavingNow', { origin }), reason].filter(Boolean).join('\n')
    : (reason ??
      t('overFrom', {
        origin,
        over: reasons.headline({ reason: 'over' }, leavesAt.date),
      }));
  return (
    <View style={[floating.card, styles.card]}>
      <View style={styles.key}>
        <AppText
          size="caption"
          weight={hasTrains ? 'regular' : 'bold'}
          aria-live="polite"
          maxFontSizeMultiplier={1.5}
        >
          {title}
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
