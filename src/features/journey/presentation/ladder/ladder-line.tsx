import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Icon, type IconName } from '@/core/widgets/icon';
import { stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { useJourneyWords } from '../use-journey-words';
import { useLadderStyles } from './ladder-styles';

interface Props {
  /** Placed on the track by the ladder's `marker` or `dot` style. */
  readonly marker?: ReactNode;
  readonly look?: 'station' | 'plain' | 'muted';
  readonly time?: ServiceTime;
  readonly isTimeMuted?: boolean;
  readonly children: ReactNode;
}

/** One line of the ladder: a marker on the track, some words, and a time. */
export function LadderLine({
  marker,
  look = 'plain',
  time,
  isTimeMuted,
  children,
}: Props): ReactNode {
  const styles = useLadderStyles();
  const formats = useFormats();
  const isStation = look === 'station';
  return (
    <View style={styles.line}>
      {marker}
      <AppText
        size={isStation ? 'row' : 'detail'}
        weight={isStation ? 'bold' : 'regular'}
        tone={look === 'muted' ? 'muted' : 'ink'}
        style={styles.words}
      >
        {children}
      </AppText>
      {time !== undefined && (
        <AppText
          size="detail"
          weight={isTimeMuted ? 'regular' : 'bold'}
          tone={isTimeMuted ? 'muted' : 'ink'}
        >
          {formats.time(time)}
        </AppText>
      )}
    </View>
  );
}

export function TrackIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View style={useLadderStyles().marker}>
      <Icon name={name} size={20} />
    </View>
  );
}

/** What follows a station's name: the name on its signs, and a lift where one is reported. */
export function Signs({
  stationId,
  showsLift,
}: {
  stationId: string;
  showsLift?: boolean;
}): ReactNode {
  const sign = useJourneyWords().signName(stationId);
  const hasLift = useHasLift(stationId);
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {sign && ' '}
      {sign && (
        <AppText size="caption" tone="muted" script="fa" style={INLINE}>
          {sign.length * fontScale <= UNBROKEN_LETTERS
            ? sign.replaceAll(' ', '\u00A0')
            : sign}
        </AppText>
      )}
      {showsLift && hasLift && ' '}
      {showsLift && hasLift && <Icon name="elevator" size={15} />}
    </>
  );
}

export function useHasLift(stationId: string): boolean {
  return stationOf(useBundle(), stationId).facilityCodes.includes('lift');
}

/** A name this short moves to the next line whole. */
const UNBROKEN_LETTERS = 18;
/** Persian's taller line would otherwise push the Latin one that it sits in apart. */
const INLINE = { lineHeight: 18 };
