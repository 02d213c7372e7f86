import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';

import { useChoiceKeys } from './use-choice-keys';

/** The choices under a search box, which a keyboard's arrow keys move through. */
export function ChoiceList({ children }: { children: ReactNode }): ReactNode {
  const list = useRef<View>(null);
  useChoiceKeys(list);
  return (
    <View ref={list} role="group" aria-label={useStrings('search')('choices')}>
      {children}
    </View>
  );
}
