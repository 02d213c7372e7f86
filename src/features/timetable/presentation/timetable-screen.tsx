import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Note } from '@/core/widgets/note';
import { Screen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import type { DayType } from '@/features/network/domain/day-type';
import { findStation } from '@/features/network/domain/lookup';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { DayPicker } from '@/features/network/presentation/day-picker';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { UnknownStationScreen } from '@/features/network/presentation/unknown-station-screen';
import { useToday } from '@/features/network/presentation/use-today';

import { boardsAt, findBoard } from '../domain/boards';
import { dayTableOf } from '../domain/day-table';
import { BoardPicker } from './board-picker';
import { HourList } from './hour-list';
import { NextTrainCard } from './next-train-card';
import { TableNotes } from './table-notes';

type Params = { id: string; line?: string; towards?: string };

export function TimetableScreen(): ReactNode {
  const t = useStrings('timetable');
  const disruptions = useDisruptions();
  const { bundle } = disruptions;
  const language = useLanguage();
  const formats = useFormats();
  const today = useToday();
  const params = useLocalSearchParams<Params>();
  // Until the rider picks one, the day follows the clock past midnight.
  const [pickedDay, setPickedDay] = useState<DayType | null>(null);
  const [prefersUsual, setPrefersUsual] = useState(false);
  const station = findStation(bundle, params.id);
  if (!station) return <UnknownStationScreen />;

  const boards = boardsAt(bundle, station);
  const linked = findBoard(boards, params.line, params.towards);
  const board =
    linked ?? findBoard(boards, params.line, undefined) ?? boards[0];
  const { line } = board;
  const dayType = pickedDay ?? today.dayType;
  const table = dayTableOf(
    disruptions,
    board,
    { dayType, prefersUsual },
    today,
  );
  return (
    <Screen>
      <HourList board={board} table={table} time={today.time}>
        <TitleSlab
          title={nameIn(language, station)}
          hasBackButton
          actions={<LineBadge line={line} size="disc" />}
        >
          <AppText size="detail" tone="muted">
            {formats.list([t('title'), nameIn(language, line)])}
          </AppText>
        </TitleSlab>
        <NextTrainCard board={board} now={today} />
        {!linked && (
          <Note icon="info" tone="warning" text={t('unknownBoard')} />
        )}
        <CityTimeNote />
        <BoardPicker boards={boards} chosen={board} />
        <DayPicker value={dayType} onChange={setPickedDay} />
        <TableNotes
          board={board}
          table={table}
          today={today}
          onPreferUsual={setPrefersUsual}
        />
      </HourList>
    </Screen>
  );
}
