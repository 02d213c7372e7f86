import { useState, type ReactNode } from 'react';

import { labelIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';
import { RoundButton } from '@/core/widgets/round-button';
import { SectionHeading } from '@/core/widgets/section-heading';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { RidingLink } from '@/features/riding/presentation/riding-link';

export function CreditsButton(): ReactNode {
  const t = useStrings('map');
  const common = useStrings('common');
  const language = useLanguage();
  const { credits } = useBundle();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <RoundButton
        icon="info-outline"
        fill="none"
        label={t('credits')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('about')}
          onDismiss={close}
          buttons={[
            <Button key="close" label={common('close')} onPress={close} />,
          ]}
        >
          <RidingLink />
          <SectionHeading text={t('sources')} />
          {credits.map((credit) => (
            <AppText key={credit.labelEn} size="detail" tone="muted">
              {labelIn(language, credit)}
            </AppText>
          ))}
        </Dialog>
      )}
    </>
  );
}
