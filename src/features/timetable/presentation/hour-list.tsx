import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { ListCell } from '@/core/widgets/list-cell';
import { useEndPadding } from '@/core/widgets/screen';

import type { Board } from '../domain/boards';
import type { DayTable } from '../domain/day-table';
import { groupByHour, hourOf, shortEndIds } from '../domain/departures';
import { HourRow } from './hour-row';
import { MarksKey } from './marks-key';
import { TableFacts } from './table-facts';

interface Props {
  readonly board: Board;
  readonly table: DayTable;
  readonly time: ServiceTime;
  /** All that stands above the hours, and scrolls with them. */
  readonly children: ReactNode;
}

const HOURS_DRAWN_FIRST = 3;
/** In screens: the one in view, and half of one on either side. */
const WINDOW = 2;

/** The hour that a table opens at, fixed so that rows do not vanish under the reader's eyes. */
function useFirstHour(
  tableName: string,
  dueHour: number | undefined,
): [hour: number, showAll: () => void] {
  const fresh = { tableName, hour: dueHour ?? 0 };
  const [opened, setOpened] = useState(fresh);
  if (opened.tableName !== tableName) setOpened(fresh);
  return [
    // A change of time zone can put the next train before that hour.
    Math.min(opened.hour, dueHour ?? Infinity),
    () => setOpened({ tableName, hour: 0 }),
  ];
}

/** A table's hours, of which only those near the view are drawn. Today's opens at the next train's. */
export function HourList({ board, table, time, children }: Props): ReactNode {
  const t = useStrings('timetable');
  const endPadding = useEndPadding();
  const { trains, date, isLive } = table;
  const { station, line, towards } = board;
  const due = trains.filter((train) => isLive && train.time >= time);
  const next = due.find(({ lostTo }) => !lostTo);
  const [firstHour, showAll] = useFirstHour(
    [station.id, line.id, towards.id, date, isLive].join(),
    due.length > 0 ? hourOf(due[0].time) : undefined,
  );
  const hours = groupByHour(trains);
  const shown = hours.filter(([hour]) => hour >= firstHour);
  const endIds = shortEndIds(trains);
  return (
    <FlatList
      data={shown}
      // By place, since rewriting a row's times costs less than a new row.
      keyExtractor={(_hour, index) => String(index)}
      renderItem={({ item: [hour, inHour] }) => (
        <HourRow hour={hour} trains={inHour} next={next} shortEndIds={endIds} />
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <>
          {children}
          {shown.length < hours.length && (
            <Button
              kind="small"
              icon="expand-less"
              label={t('showEarlier')}
              onPress={showAll}
            />
          )}
          <MarksKey trains={trains} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<TableFacts line={line} table={table} />}
      initialNumToRender={HOURS_DRAWN_FIRST}
      maxToRenderPerBatch={HOURS_DRAWN_FIRST}
      windowSize={WINDOW}
      contentContainerStyle={[styles.contents, endPadding]}
    />
  );
}

const styles = StyleSheet.create({
  contents: { padding: space.gutter },
  header: { gap: space.gutter, paddingBottom: space.gutter },
});
