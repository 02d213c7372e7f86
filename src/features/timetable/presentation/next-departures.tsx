import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Divider } from '@/core/widgets/list-row';
import type { Station } from '@/features/network/domain/bundle';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { boardsAt } from '../domain/boards';
import { BoardGlance } from './board-glance';

/** Every board of a station at a glance, each leading to its full table. */
export function NextDepartures({ station }: { station: Station }): ReactNode {
  const t = useStrings('timetable');
  const bundle = useBundle();
  const now = useToday();
  return (
    <>
      {boardsAt(bundle, station).map((board, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <BoardGlance board={board} now={now} />
        </Fragment>
      ))}
      <View style={styles.foot}>
        <CityTimeNote />
        <AppText size="caption" tone="muted">
          {t('glanceHint')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ foot: { gap: space.snug } });
