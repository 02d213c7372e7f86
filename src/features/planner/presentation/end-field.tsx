import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { arrowKeyProps } from '@/core/platform/arrow-keys';
import { size, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import { TextBox } from '@/core/widgets/text-box';
import type { Side } from '@/features/advice/domain/end';

import { isBlank, opened, typed } from '../domain/trip-form';
import { DoorLine } from './door-line';
import { EndChoices } from './end-choices';
import { useDoor, useForm, useFormStore } from './use-trip-form';

interface Props {
  readonly side: Side;
  readonly onSubmit: (side: Side) => void;
}

export const FIELD_HEIGHT = 56;
/** Room for a pasted link to a map. */
const MAX_TEXT_LENGTH = 2000;
const LABEL_WIDTH = 40;

/** Shows an end's station, and under it the point that led there. */
export function EndField({ side, onSubmit }: Props): ReactNode {
  const t = useStrings('planner');
  const common = useStrings('common');
  const language = useLanguage();
  const { edit } = useFormStore();
  const field = useForm((form) => form[side]);
  const isOpen = useForm(({ openSide }) => openSide === side);
  const door = useDoor(side);
  const value = door ? nameIn(language, door.station) : field.text;
  const type = (text: string): void => edit((form) => typed(form, side, text));

  // A field with choices to show keeps the keyboard off them.
  const input = useRef<TextInput>(null);
  const isEmpty = isBlank(field);
  useEffect(() => {
    if (isOpen && isEmpty) input.current?.focus();
  }, [isOpen, isEmpty]);

  return (
    <View {...arrowKeyProps}>
      <View style={styles.row}>
        <AppText
          aria-hidden
          size="detail"
          tone={isOpen ? 'ink' : 'muted'}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {t(side)}
        </AppText>
        <View style={styles.text}>
          <TextBox
            isBare
            ref={input}
            label={t(side)}
            placeholder={t('placeholder')}
            value={value}
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus={door !== null}
            returnKeyType="search"
            submitBehavior="submit"
            onFocus={() => edit((form) => opened(form, side))}
            onChangeText={type}
            onSubmitEditing={() => onSubmit(side)}
          />
          {field.end && field.end.kind !== 'station' && (
            <DoorLine
              end={field.end}
              size="caption"
              tone="muted"
              style={styles.origin}
            />
          )}
        </View>
        {isOpen && value !== '' && (
          <RoundButton
            icon="close"
            fill="none"
            label={`${common('clear')}: ${t(side)}`}
            onPress={() => type('')}
            style={styles.clear}
          />
        )}
      </View>
      {(isOpen || field.isAsking) && (
        <EndChoices side={side} field={field} isOpen={isOpen} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingStart: space.gutter,
    paddingEnd: size.target + space.tight,
  },
  label: { minWidth: LABEL_WIDTH },
  text: { flex: 1 },
  // It rises into the room that a thumb-sized box leaves under its text.
  origin: {
    marginTop: -space.inner,
    paddingBottom: space.snug,
    pointerEvents: 'none',
  },
  clear: { marginStart: -space.snug, marginEnd: -size.target },
});
