import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Note } from '@/core/widgets/note';
import { ScrollingScreen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { DayType } from '@/features/network/domain/day-type';
import { findStation } from '@/features/network/domain/lookup';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { DayPicker } from '@/features/network/presentation/day-picker';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { UnknownStationScreen } from '@/features/network/presentation/unknown-station-screen';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { boardsAt, findBoard } from '../domain/boards';
import { BoardDay } from './board-day';
import { BoardPicker } from './board-picker';
import { NextTrainCard } from './next-train-card';

type Params = { id: string; line?: string; towards?: string };

export function TimetableScreen(): ReactNode {
  const t = useStrings('timetable');
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const today = useToday();
  const params = useLocalSearchParams<Params>();
  // Until the rider picks one, the day follows the clock past midnight.
  const [pickedDay, setPickedDay] = useState<DayType | null>(null);
  const station = findStation(bundle, params.id);
  if (!station) return <UnknownStationScreen />;

  const boards = boardsAt(bundle, station);
  const linked = findBoard(boards, params.line, params.towards);
  const board =
    linked ?? findBoard(boards, params.line, undefined) ?? boards[0];
  const { line } = board;
  const day = pickedDay ?? today.dayType;
  return (
    <ScrollingScreen>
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
      {!linked && <Note icon="info" tone="warning" text={t('unknownBoard')} />}
      <CityTimeNote />
      <BoardPicker boards={boards} chosen={board} />
      <DayPicker value={day} onChange={setPickedDay} />
      <BoardDay board={board} dayType={day} today={today} />
    </ScrollingScreen>
  );
}
