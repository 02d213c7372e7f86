import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import type { TightChange } from '@/features/advice/domain/changes';

/** What happens to a rider who misses this train. */
export function TightChangeNote({
  ifMissed,
}: Pick<TightChange, 'ifMissed'>): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  return (
    <AppText size="detail" style={styles.note}>
      {ifMissed
        ? t('tightChange', {
            depart: formats.time(ifMissed.depart),
            arrive: formats.time(ifMissed.arrive),
          })
        : t('tightLastChange')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: {
    overflow: 'hidden',
    marginTop: space.tight,
    padding: space.snug,
    borderRadius: radius.small,
    backgroundColor: colours.warningWash,
  },
});
