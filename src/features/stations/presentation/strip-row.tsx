import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Tap } from '@/core/widgets/tap';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';

import type { StripGap, StripStop } from '../domain/line-strip';
import { Fork, GapLane, PassingLane, StopLane } from './rails';
import { BothNames, FacilityIcons } from './row-parts';
import { useStationFace } from './station-face';

interface Props {
  readonly stop: StripStop | StripGap;
  readonly opensBranch: boolean;
}

export const STRIP_ROW_HEIGHT = 64;

export function StripRow({ stop, opensBranch }: Props): ReactNode {
  return (
    <>
      {opensBranch && <BranchHeading stop={stop} />}
      {'hidden' in stop ? <Gap gap={stop} /> : <Stop stop={stop} />}
    </>
  );
}

function Stop({ stop }: { stop: StripStop }): ReactNode {
  const formats = useFormats();
  const face = useStationFace(stop.station);
  return (
    <Tap
      label={formats.list([face.name, face.spoken])}
      onPress={() => openStation(stop.station.id)}
      style={styles.row}
    >
      {stop.branch && <PassingLane stop={stop} />}
      <StopLane stop={stop} />
      <View style={styles.text}>
        <BothNames face={face} />
        {stop.changes.length > 0 && <Changes stop={stop} />}
        <FacilityIcons face={face} />
      </View>
    </Tap>
  );
}

function Gap({ gap }: { gap: StripGap }): ReactNode {
  const t = useStrings('stations');
  const total = gap.hidden;
  return (
    <View style={[styles.row, styles.gap]}>
      {gap.branch && <PassingLane stop={gap} />}
      <GapLane stop={gap} />
      <View style={styles.text}>
        <AppText size="detail" tone="muted">
          {total === 1 ? t('oneHidden') : t('manyHidden', { total })}
        </AppText>
      </View>
    </View>
  );
}

function Changes({ stop: { changes } }: { stop: StripStop }): ReactNode {
  const t = useStrings('stations');
  const language = useLanguage();
  const lines = useFormats().list(
    changes.map((line) => nameIn(language, line)),
  );
  return (
    <View style={styles.changes}>
      {changes.map((line) => (
        <LineBadge key={line.id} line={line} />
      ))}
      <AppText size="detail" style={styles.words}>
        {t('changeFor', { lines })}
      </AppText>
    </View>
  );
}

function BranchHeading({ stop }: { stop: StripStop }): ReactNode {
  const t = useStrings('stations');
  const language = useLanguage();
  const junction = stop.branch?.junction;
  return (
    <View style={styles.row}>
      <Fork stop={stop} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} size="caption" weight="bold">
          {nameIn(language, stop.line)}
        </AppText>
        {junction && (
          <AppText size="caption" tone="muted">
            {t('changeAt', { station: nameIn(language, junction) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  gap: { minHeight: 48 },
  text: {
    flex: 1,
    justifyContent: 'center',
    paddingStart: space.snug,
    paddingVertical: space.snug,
  },
  changes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingVertical: space.hair,
  },
  words: { flexShrink: 1 },
});
