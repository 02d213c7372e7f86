import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { directionOf, type Direction } from '../domain/language';
import { useLanguage } from '../i18n/use-language';
import { directionProps } from '../platform/script';

interface Props extends ViewProps {
  /** The language's, unless given. A modal's contents need it again. */
  readonly direction?: Direction;
}

export function DirectionView({ direction, ...view }: Props): ReactNode {
  const language = useLanguage();
  const directed = directionProps(direction ?? directionOf(language));
  return <View {...view} {...directed} style={[directed.style, view.style]} />;
}
