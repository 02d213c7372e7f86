import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLanguage } from '../i18n/use-language';
import { fontFamily } from '../platform/script';
import {
  radius,
  size,
  space,
  themedStyles,
  typeScale,
  useColours,
  useScheme,
} from '../theme';

export interface TextBoxProps extends TextInputProps {
  readonly label: string;
  /** For a box inside a card, which draws the edge and shows the focus. */
  readonly isBare?: boolean;
  readonly ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  isBare = false,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const scheme = useScheme();
  const language = useLanguage();
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      spellCheck={false}
      placeholderTextColor={colours.muted}
      selectionColor={colours.brand}
      keyboardAppearance={scheme}
      {...input}
      style={[
        styles.box,
        styles[language],
        isBare ? styles.bare : styles.tinted,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: 0,
    fontSize: typeScale.body.fontSize,
    color: colours.ink,
  },
  // Unlike Text's, an input's alignment is not swapped under RTL.
  fa: { fontFamily: fontFamily('fa', 'regular'), textAlign: 'right' },
  en: { fontFamily: fontFamily('en', 'regular'), textAlign: 'left' },
  bare: { outlineStyle: 'solid', outlineWidth: 0, paddingHorizontal: 0 },
  tinted: {
    paddingHorizontal: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colours.tint,
  },
}));
