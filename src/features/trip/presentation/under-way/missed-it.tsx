import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';

import { arrivalOf, type KeptTrip } from '../../domain/kept-trip';

interface Props {
  readonly legIndex: number;
  /** The trip as it would then be; null if no other train gets there. */
  readonly ifMissed: KeptTrip | null;
  readonly onPress: () => void;
}

export function MissedIt({ legIndex, ifMissed, onPress }: Props): ReactNode {
  const t = useStrings('underWay');
  const formats = useFormats();
  return (
    <View style={styles.row}>
      <Deliberate>
        <Button
          kind="small"
          label={t('missed')}
          onPress={onPress}
          style={styles.button}
        />
      </Deliberate>
      <AppText size="caption" tone="muted" style={styles.next}>
        {ifMissed
          ? t('nextTrain', {
              depart: formats.time(ifMissed.legs[legIndex].depart),
              arrive: formats.time(arrivalOf(ifMissed)),
            })
          : t('noNextTrain')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.snug,
    marginTop: space.tight,
  },
  button: { maxWidth: '100%' },
  next: { flexGrow: 1, flexBasis: '40%', maxWidth: '100%' },
});
