import { type ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { Station } from '@/features/network/domain/bundle';
import { addressIn } from '@/features/network/presentation/address-in';

interface Props {
  readonly station: Station;
  readonly onClose: () => void;
}

export function StationHeader({ station, onClose }: Props): ReactNode {
  const common = useStrings('common');
  const language = useLanguage();
  return (
    <TitleSlab
      title={nameIn(language, station)}
      actions={
        <RoundButton
          icon="close"
          fill="paper"
          label={common('close')}
          onPress={onClose}
        />
      }
    >
      <AppText size="caption" tone="muted" maxFontSizeMultiplier={1.5}>
        {addressIn(language, station)}
      </AppText>
    </TitleSlab>
  );
}
