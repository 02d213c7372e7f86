import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { wordsFor } from '@/core/i18n/words';
import { AppText } from '@/core/widgets/app-text';
import { useFailureBanner } from '@/core/widgets/banner';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';

import type { Permission } from '../domain/notifier';
import { useUpdateServices } from './use-update-services';

const SETTINGS_NOT_OPENED = wordsFor('settings', 'settingsNotOpened');

interface Props {
  readonly refusal: Exclude<Permission, 'granted'>;
  readonly onClose: () => void;
}

/** Says why a toggle is off. A note under it could lie below the screen's foot. */
export function RefusalDialog({ refusal, onClose }: Props): ReactNode {
  const t = useStrings('settings');
  const common = useStrings('common');
  const failure = useFailureBanner(SETTINGS_NOT_OPENED);
  const { openSettings } = useUpdateServices().notifier;
  const isRefused = refusal === 'refused';
  const reason = openSettings ? 'refused' : 'refusedInBrowser';
  const buttons = [
    <Button key="close" label={common('close')} onPress={onClose} />,
  ];
  if (isRefused && openSettings) {
    const open = (): void => {
      onClose();
      void openSettings().then(failure.withdraw, failure.show);
    };
    buttons.push(
      <Button
        key="open"
        kind="main"
        label={t('openSettings')}
        onPress={open}
      />,
    );
  }
  return (
    <Dialog title={t('notificationsOff')} onDismiss={onClose} buttons={buttons}>
      <AppText size="detail">
        {t(isRefused ? reason : 'noNotifications')}
      </AppText>
    </Dialog>
  );
}
