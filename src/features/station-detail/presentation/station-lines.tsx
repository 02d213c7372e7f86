import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import type { Station } from '@/features/network/domain/bundle';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

export function StationLines({ station }: { station: Station }): ReactNode {
  const bundle = useBundle();
  const language = useLanguage();
  const lines = station.lineIds.map((id) => lineOf(bundle, id));
  return (
    <View style={styles.lines}>
      {lines.map((line) => (
        <View key={line.id} style={styles.line}>
          <LineBadge line={line} />
          <AppText size="detail" weight="bold" style={styles.name}>
            {nameIn(language, line)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    rowGap: space.tight,
  },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  name: { flexShrink: 1 },
});
