import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { radius, useColours } from '@/core/theme';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { useFloating } from '@/features/map/presentation/floating';

interface Props {
  readonly isBusy: boolean;
  readonly onPress: () => void;
}

export function NearMeButton({ isBusy, onPress }: Props): ReactNode {
  const t = useStrings('map');
  const colours = useColours();
  const floating = useFloating();
  return (
    <Tap
      label={t('nearMe')}
      disabled={isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[floating.card, styles.button]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours.ink} />
      ) : (
        <Icon name="my-location" />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
