import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { wholeWords } from '@/core/widgets/whole-words';
import { useConditions } from '@/features/closures/presentation/use-disruptions';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import type { Station } from '@/features/network/domain/bundle';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';
import { holdsAt } from '@/features/routing/domain/router';

import { boardsAt, type Board } from '../domain/boards';
import { EXPRESS_ICON } from './marks-key';
import { useOutlookWords, type OutlookWords } from './use-outlook-words';

function openTimetable({ station, line, towards }: Board): void {
  router.navigate({
    pathname: '/timetable/[id]',
    params: { id: station.id, line: line.id, towards: towards.id },
  });
}

interface RowProps {
  readonly board: Board;
  readonly words: OutlookWords;
}

function BoardRow({ board, words }: RowProps): ReactNode {
  const language = useLanguage();
  const formats = useFormats();
  const { kind, towards, headline, detail, isExpress } = words;
  const hasTrain = kind === 'countdown' || kind === 'clockTime';
  const line = nameIn(language, board.line);
  return (
    <Tap
      label={formats.list([line, towards, headline, detail].filter(Boolean))}
      onPress={() => openTimetable(board)}
      style={[wholeWords.row, styles.row]}
    >
      <LineBadge line={board.line} />
      <View style={wholeWords.text}>
        <AppText size="detail">{towards}</AppText>
        {!hasTrain && (
          <AppText
            size="detail"
            weight="bold"
            tone={kind === 'shut' ? 'danger' : 'ink'}
          >
            {headline}
          </AppText>
        )}
        {detail !== '' && (
          <AppText size="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {isExpress && <Icon name={EXPRESS_ICON} size={20} />}
      {hasTrain && <AppText weight="bold">{headline}</AppText>}
    </Tap>
  );
}

/** A row for each direction, which leads to its full timetable. */
export function NextTrains({ station }: { station: Station }): ReactNode {
  const bundle = useBundle();
  const today = useToday();
  const reasons = useReasonWords();
  const wordsOf = useOutlookWords(today);
  const avoided = useConditions(today.date).closures.find(
    (it) =>
      it.reason === 'avoided' &&
      it.stationIds.includes(station.id) &&
      holdsAt(it, today.time),
  );
  if (avoided) {
    return (
      <AppText size="detail" weight="bold" tone="danger" style={styles.avoided}>
        {reasons.sentence(avoided, today.date)}
      </AppText>
    );
  }
  return (
    <View>
      {boardsAt(bundle, station).map((board, index) => (
        <BoardRow key={index} board={board} words={wordsOf(board)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: space.snug,
    paddingVertical: space.tight,
  },
  avoided: { paddingVertical: space.snug },
});
