import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStrings } from '../i18n/use-language';
import { useGoBack } from '../navigation/back';
import { RoundButton } from './round-button';
import { Deliberate } from './tap';

export function BackButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const t = useStrings('common');
  const goBack = useGoBack();
  return (
    <Deliberate>
      <RoundButton
        icon="chevron-left"
        label={t('back')}
        fill="paper"
        onPress={goBack}
        style={style}
      />
    </Deliberate>
  );
}
