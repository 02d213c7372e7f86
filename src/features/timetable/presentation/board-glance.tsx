import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { ListRow } from '@/core/widgets/list-row';
import { Tap } from '@/core/widgets/tap';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { hasTimetable, type Board } from '../domain/boards';
import {
  departuresToday,
  shortEndIds,
  stillToCome,
  type Moment,
} from '../domain/departures';
import { DepartureTimes } from './departure-times';
import { MarksKey } from './marks-key';
import { useDepartureWords } from './use-departure-words';

interface Props {
  readonly board: Board;
  readonly now: Moment;
}

const TRAINS_AT_A_GLANCE = 3;

function openTimetable({ station, line, towards }: Board): void {
  router.navigate({
    pathname: '/timetable/[id]',
    params: { id: station.id, line: line.id, towards: towards.id },
  });
}

export function BoardGlance({ board, now }: Props): ReactNode {
  const t = useStrings('timetable');
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const words = useDepartureWords();
  const today = departuresToday(bundle, board, now);
  const coming = stillToCome(today, now).slice(0, TRAINS_AT_A_GLANCE);
  const towards = words.towards(board);

  function describe(): string {
    if (coming.length > 0) return `${t('next')} ${words.wait(coming[0], now)}`;
    if (!hasTimetable(bundle, board.line)) return t('notPublished');
    const over = t(today.length > 0 ? 'noMoreTrains' : 'noTrainsToday');
    const tomorrow = words.firstTomorrow(board, now);
    return tomorrow === undefined ? over : `${over}. ${tomorrow}`;
  }

  const status = describe();
  return (
    <Tap
      label={formats.list([
        nameIn(language, board.line),
        towards,
        status,
        ...coming.map(words.spoken),
      ])}
      onPress={() => openTimetable(board)}
    >
      <ListRow
        leading={<LineBadge line={board.line} size="disc" />}
        trailing={<Icon name="chevron-right" colour={colours.muted} />}
      >
        <AppText size="row" weight="bold">
          {towards}
        </AppText>
        <AppText size="detail" tone="muted">
          {status}
        </AppText>
        {coming.length > 0 && (
          <View aria-hidden style={styles.times}>
            <DepartureTimes
              departures={coming}
              next={coming[0]}
              shortEndIds={shortEndIds(coming)}
            />
            <MarksKey departures={coming} />
          </View>
        )}
      </ListRow>
    </Tap>
  );
}

const styles = StyleSheet.create({
  times: { gap: space.tight, paddingTop: space.hair },
});
