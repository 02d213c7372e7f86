import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/**
 * Drawn edge to edge, Android no longer shrinks the window for the keyboard.
 * This view's parent must start at the top of the screen.
 */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
