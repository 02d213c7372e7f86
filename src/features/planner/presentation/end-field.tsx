import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { FieldError } from '@/core/widgets/field-error';
import { SearchCard } from '@/core/widgets/search-card';
import type { Side } from '@/features/advice/domain/end';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { find, type Found } from '@/features/search/domain/find';
import { Suggestions } from '@/features/search/presentation/suggestions';

import { endOf } from '../domain/trip-end';
import {
  isBlank,
  isReadyForText,
  opened,
  picked,
  typed,
} from '../domain/trip-form';
import { EndOrigin } from './end-origin';
import { RecentEnds } from './recent-ends';
import { useForm, useFormStore, useFound } from './use-trip-form';

interface Props {
  readonly side: Side;
  readonly onSubmit: (side: Side) => void;
}

const CHOOSE = { from: 'chooseFrom', to: 'chooseTo' } as const;

export const EndField = memo(function EndField({
  side,
  onSubmit,
}: Props): ReactNode {
  const t = useStrings('planner');
  const language = useLanguage();
  const bundle = useBundle();
  const { edit, read } = useFormStore();
  const field = useForm((form) => form[side]);
  const isOpen = useForm(({ openSide }) => openSide === side);
  const found = useFound(side);
  const hasText = field.text.trim() !== '';
  const hasChoices = field.isAsking && find(bundle, field.text).length > 0;

  // A field with choices to show keeps the keyboard off them.
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (isOpen && isBlank(read()[side])) input.current?.focus();
  }, [isOpen, read, side]);

  const pick = useCallback(
    (choice: Found) => {
      edit((form) => picked(form, side, endOf(choice)));
      if (!isReadyForText(read())) Keyboard.dismiss();
    },
    [edit, read, side],
  );

  return (
    <View style={styles.field}>
      <SearchCard
        ref={input}
        label={t(side)}
        placeholder={t('placeholder')}
        leading={
          <AppText aria-hidden size="detail" tone="muted" style={styles.side}>
            {t(side)}
          </AppText>
        }
        value={found ? nameIn(language, found.station) : field.text}
        selectTextOnFocus={found !== null}
        submitBehavior="submit"
        onFocus={() => edit((form) => opened(form, side))}
        onChangeText={(text) => edit((form) => typed(form, side, text))}
        onDismiss={
          isOpen
            ? () => {
                edit((form) => opened(form, null));
                Keyboard.dismiss();
              }
            : undefined
        }
        onSubmitEditing={() => onSubmit(side)}
      >
        {field.isAsking && (
          <View style={styles.question}>
            <FieldError text={t(hasChoices ? 'chooseOne' : CHOOSE[side])} />
          </View>
        )}
        {isOpen &&
          (hasText ? (
            <Suggestions text={field.text} onPick={pick} />
          ) : (
            <RecentEnds onPick={pick} />
          ))}
      </SearchCard>
      {found && (
        <EndOrigin found={found} isRider={field.end?.kind === 'rider'} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: space.tight },
  side: { minWidth: 40 },
  question: { paddingHorizontal: space.gutter, paddingBottom: space.snug },
});
