import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { FieldError } from '@/core/widgets/field-error';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import type { Side } from '@/features/advice/domain/end';
import { chooseAddress } from '@/features/geo/domain/geo-link';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { find, type Found } from '@/features/search/domain/find';
import { Suggestions } from '@/features/search/presentation/suggestions';

import { endOf } from '../domain/trip-end';
import { isReadyForText, picked, type Field } from '../domain/trip-form';
import { RecentEnds } from './recent-ends';
import { useFormStore } from './use-trip-form';

interface Props {
  readonly side: Side;
  readonly field: Field;
  readonly isOpen: boolean;
}

const CHOOSE = { from: 'chooseFrom', to: 'chooseTo' } as const;

/** What a field asks and offers: its text's meanings, or the map and recent ends. */
export function EndChoices({ side, field, isOpen }: Props): ReactNode {
  const t = useStrings('planner');
  const bundle = useBundle();
  const { edit, read } = useFormStore();
  const { text, isAsking } = field;
  const hasChoices = isAsking && find(bundle, text).length > 0;

  function pick(found: Found): void {
    edit((form) => picked(form, side, endOf(found)));
    if (!isReadyForText(read())) Keyboard.dismiss();
  }

  function chooseOnMap(): void {
    const station = field.end?.stationId || undefined;
    router.push(chooseAddress(side, { station }));
  }

  return (
    <>
      {isAsking && (
        <View style={styles.question}>
          <FieldError text={t(hasChoices ? 'chooseOne' : CHOOSE[side])} />
        </View>
      )}
      {isOpen && (
        <ScrollView
          testID="suggestions"
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          style={styles.list}
        >
          {text.trim() !== '' && (
            <Suggestions text={text} choosing={side} onPick={pick} />
          )}
          <Tap
            label={t('chooseOnMap')}
            onPress={chooseOnMap}
            style={styles.onMap}
          >
            <AppText size="row" style={styles.label}>
              {t('chooseOnMap')}
            </AppText>
            <Icon name="map" />
          </Tap>
          {text.trim() === '' && <RecentEnds onPick={pick} />}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.gutter, paddingBottom: space.snug },
  list: { maxHeight: 250 },
  onMap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
  },
  label: { flex: 1 },
});
