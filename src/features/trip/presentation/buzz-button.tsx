import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { wordsFor } from '@/core/i18n/words';
import { radius, size, themedStyles, useColours } from '@/core/theme';
import { useShowBanner } from '@/core/widgets/banner';
import { Icon } from '@/core/widgets/icon';
import { Deliberate, Tap } from '@/core/widgets/tap';
import {
  useChangeSettings,
  useSetting,
} from '@/features/preferences/presentation/use-settings';

export function BuzzButton(): ReactNode {
  const t = useStrings('underWay');
  const styles = useStyles();
  const colours = useColours();
  const isOn = useSetting('buzzesBeforeStop');
  const changeSettings = useChangeSettings();
  const showBanner = useShowBanner();

  function toggle(): void {
    changeSettings({ buzzesBeforeStop: !isOn });
    if (!isOn)
      showBanner({ tone: 'success', text: wordsFor('underWay', 'buzzOn') });
  }
  return (
    <Deliberate>
      <Tap
        role="switch"
        label={t('buzz')}
        aria-checked={isOn}
        onPress={toggle}
        style={[styles.button, isOn && styles.on]}
      >
        <Icon name="vibration" colour={isOn ? colours.black : colours.ink} />
      </Tap>
    </Deliberate>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  on: { backgroundColor: colours.brand },
}));
