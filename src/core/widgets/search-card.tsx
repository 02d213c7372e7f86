import { Children, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useStrings } from '../i18n/use-language';
import { useBackLayer } from '../navigation/back';
import { arrowKeyProps } from '../platform/arrow-keys';
import { radius, space, themedStyles, useColours } from '../theme';
import { Icon } from './icon';
import { RoundButton } from './round-button';
import { TextBox, type TextBoxProps } from './text-box';

interface Props extends Omit<TextBoxProps, 'children' | 'style'> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Takes the magnifier's place. */
  readonly leading?: ReactNode;
  /** Suggestions, which grow inside the card. */
  readonly children?: ReactNode;
  /** Closes the suggestions, for Back, Escape and leaving the screen. */
  readonly onDismiss?: () => void;
}

/** Room for a pasted link to a map. */
const MAX_QUERY_LENGTH = 2000;

export function SearchCard({
  leading,
  children,
  onDismiss,
  ...box
}: Props): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const t = useStrings('common');
  const [isFocused, setIsFocused] = useState(false);
  const hasSuggestions = Children.toArray(children).length > 0;
  useBackLayer(hasSuggestions && onDismiss !== undefined, () => onDismiss?.());
  return (
    <View {...arrowKeyProps} style={[styles.card, isFocused && styles.focused]}>
      <View style={styles.field}>
        {leading ?? <Icon name="search" size={28} colour={colours.muted} />}
        <TextBox
          isBare
          placeholder={box.label}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          {...box}
          onFocus={(event) => {
            setIsFocused(true);
            box.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            box.onBlur?.(event);
          }}
          style={styles.input}
        />
        {box.value !== '' && (
          <RoundButton
            icon="close"
            fill="none"
            label={`${t('clear')}: ${box.label}`}
            onPress={() => box.onChangeText('')}
          />
        )}
      </View>
      {hasSuggestions && (
        <ScrollView
          testID="suggestions"
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          style={styles.suggestions}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.frost,
  },
  focused: { borderColor: colours.ink },
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingStart: space.gutter,
    paddingEnd: space.tight,
  },
  input: { flex: 1 },
  suggestions: { maxHeight: 250 },
}));
