import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { wordsFor } from '@/core/i18n/words';
import { onEachOpening } from '@/core/platform/on-each-opening';
import { AppText } from '@/core/widgets/app-text';
import { useFailureBanner } from '@/core/widgets/banner';
import { Divider } from '@/core/widgets/list-row';
import { Note } from '@/core/widgets/note';
import { ToggleRow } from '@/core/widgets/toggle-row';
import {
  useChangeSettings,
  useSetting,
} from '@/features/preferences/presentation/use-settings';
import type { Permission } from '@/features/updates/domain/notifier';
import { useUpdateServices } from '@/features/updates/presentation/use-update-services';

const TOPICS = {
  notifyDataUpdates: 'data',
  notifyServiceNotices: 'notices',
} as const;

type Toggle = keyof typeof TOPICS;

const SETTINGS_NOT_OPENED = wordsFor('settings', 'settingsNotOpened');

function PermissionNote({ permission }: { permission: Permission }): ReactNode {
  const t = useStrings('settings');
  const failure = useFailureBanner(SETTINGS_NOT_OPENED);
  const { openSettings } = useUpdateServices().notifier;
  if (permission === 'granted') return null;
  const note = { icon: 'notifications-off', tone: 'warning' } as const;
  if (permission === 'unsupported') {
    return <Note {...note} text={t('noNotifications')} />;
  }
  if (!openSettings) return <Note {...note} text={t('refusedInBrowser')} />;
  const open = (): void =>
    void openSettings().then(failure.withdraw, failure.show);
  return (
    <Note
      {...note}
      text={t('refused')}
      action={{ label: t('openSettings'), onPress: open }}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const t = useStrings('settings');
  const { feed, notifier } = useUpdateServices();
  const notifiesUpdates = useSetting('notifyDataUpdates');
  const notifiesNotices = useSetting('notifyServiceNotices');
  const changeSettings = useChangeSettings();
  const [permission, setPermission] = useState<Permission | null>(null);
  const isAnyOn = notifiesUpdates || notifiesNotices;
  const isWatching = isAnyOn || permission === 'refused';

  // Permission can be given or taken back outside the app.
  useEffect(() => {
    if (!isWatching) return;
    const follow = (current: Permission): void => {
      setPermission(current);
      if (current === 'granted' || !isAnyOn) return;
      changeSettings({ notifyDataUpdates: false, notifyServiceNotices: false });
    };
    return onEachOpening(() => notifier.permission().then(follow, () => {}));
  }, [isWatching, isAnyOn, notifier, changeSettings]);

  async function turn(toggle: Toggle, isOn: boolean): Promise<void> {
    if (isOn) {
      const answer = await notifier
        .askPermission({ topic: TOPICS[toggle], topicName: t(toggle) })
        .catch((): Permission => 'unsupported');
      setPermission(answer);
      if (answer !== 'granted') return;
    }
    changeSettings({ [toggle]: isOn });
  }

  return (
    <>
      <View>
        <ToggleRow
          icon="cloud-download"
          label={t('notifyDataUpdates')}
          isOn={notifiesUpdates}
          onChange={(isOn) => turn('notifyDataUpdates', isOn)}
        />
        <Divider />
        <ToggleRow
          icon="campaign"
          label={t('notifyServiceNotices')}
          isOn={notifiesNotices}
          onChange={(isOn) => turn('notifyServiceNotices', isOn)}
        />
      </View>
      {permission && <PermissionNote permission={permission} />}
      <AppText size="caption" tone="muted">
        {t(feed ? 'arriveOnOpening' : 'nothingArrives')}
      </AppText>
    </>
  );
}
