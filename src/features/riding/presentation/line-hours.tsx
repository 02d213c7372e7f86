import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import type { Line } from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';
import { hasTimetable } from '@/features/network/domain/has-timetable';
import { stationOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { serviceHoursOf } from '../domain/service-hours';

interface Props {
  readonly line: Line;
  readonly dayType: DayType;
}

export function LineHours({ line, dayType }: Props): ReactNode {
  const t = useStrings('riding');
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  const hours = serviceHoursOf(bundle, line, dayType);
  return (
    <View style={styles.line}>
      <LineBadge line={line} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={3} size="row" weight="bold">
          {nameIn(language, line)}
        </AppText>
        {hours.map(({ fromStationId, first, last }) => (
          <View key={fromStationId} accessible style={styles.end}>
            <AppText size="detail" tone="muted" style={styles.name}>
              {t('from', {
                station: nameIn(language, stationOf(bundle, fromStationId)),
              })}
            </AppText>
            <AppText size="detail">
              {t('firstAndLast', {
                first: formats.time(first),
                last: formats.time(last),
              })}
            </AppText>
          </View>
        ))}
        {hours.length === 0 && (
          <AppText size="detail" tone="muted">
            {t(hasTimetable(bundle, line.id) ? 'noTrains' : 'noTimetable')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.inner },
  text: { flex: 1, gap: space.hair },
  end: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.snug,
  },
  name: { flexGrow: 1, flexBasis: 130 },
});
