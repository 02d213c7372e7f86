import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { SegmentedControl } from '@/core/widgets/segmented-control';

import { findBoard, type Board } from '../domain/boards';
import { useDepartureWords } from './use-departure-words';

interface Props {
  readonly boards: readonly Board[];
  readonly chosen: Board;
}

/** Line and direction, where there is more than one. The choice lives in the URL, so that it can be linked. */
export function BoardPicker({ boards, chosen }: Props): ReactNode {
  const t = useStrings('timetable');
  const language = useLanguage();
  const words = useDepartureWords();
  const lines = [...new Set(boards.map(({ line }) => line))];
  const directions = boards.filter(({ line }) => line === chosen.line);
  const choose = (lineId: string, towardsId?: string): void => {
    const { line, towards } = findBoard(boards, lineId, towardsId) ?? chosen;
    router.setParams({ line: line.id, towards: towards.id });
  };
  if (boards.length === 1) return null;
  return (
    <View style={styles.pickers}>
      {lines.length > 1 && (
        <SegmentedControl
          label={t('line')}
          options={lines.map((line) => ({
            value: line.id,
            label: nameIn(language, line),
          }))}
          value={chosen.line.id}
          onChange={(id) =>
            choose(id, id === chosen.line.id ? chosen.towards.id : undefined)
          }
        />
      )}
      {directions.length > 1 && (
        <SegmentedControl
          label={t('direction')}
          options={directions.map((board) => ({
            value: board.towards.id,
            label: words.towards(board),
          }))}
          value={chosen.towards.id}
          onChange={(id) => choose(chosen.line.id, id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Draws the day picker that follows as close as these two are.
  pickers: { gap: space.snug, marginBottom: space.snug - space.gutter },
});
