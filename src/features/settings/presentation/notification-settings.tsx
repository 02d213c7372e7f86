import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { useIsShown } from '@/core/navigation/use-is-shown';
import { onEachOpening } from '@/core/platform/on-each-opening';
import { AppText } from '@/core/widgets/app-text';
import { Divider } from '@/core/widgets/list-row';
import { ToggleRow } from '@/core/widgets/toggle-row';
import {
  useChangeSettings,
  useSetting,
} from '@/features/preferences/presentation/use-settings';
import type { Permission } from '@/features/updates/domain/notifier';
import { RefusalDialog } from '@/features/updates/presentation/refusal-dialog';
import { useUpdateServices } from '@/features/updates/presentation/use-update-services';

const TOPICS = {
  notifyDataUpdates: 'data',
  notifyServiceNotices: 'notices',
} as const;

type Toggle = keyof typeof TOPICS;

export function NotificationSettings(): ReactNode {
  const t = useStrings('settings');
  const { feed, notifier } = useUpdateServices();
  const notifiesUpdates = useSetting('notifyDataUpdates');
  const notifiesNotices = useSetting('notifyServiceNotices');
  const changeSettings = useChangeSettings();
  const isShown = useIsShown();
  const [answer, setAnswer] = useState<Permission>();
  const isWatching = isShown && (notifiesUpdates || notifiesNotices);

  // Permission can be taken back outside the app.
  useEffect(() => {
    if (!isWatching) return;
    const follow = (current: Permission): void => {
      if (current === 'granted') return;
      setAnswer(current);
      changeSettings({ notifyDataUpdates: false, notifyServiceNotices: false });
    };
    return onEachOpening(() => notifier.permission().then(follow, () => {}));
  }, [isWatching, notifier, changeSettings]);

  async function turn(toggle: Toggle, isOn: boolean): Promise<void> {
    if (isOn) {
      const given = await notifier
        .askPermission({ topic: TOPICS[toggle], topicName: t(toggle) })
        .catch((): Permission => 'unsupported');
      setAnswer(given);
      if (given !== 'granted') return;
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
      {answer && answer !== 'granted' && (
        <RefusalDialog refusal={answer} onClose={() => setAnswer(undefined)} />
      )}
      <AppText size="caption" tone="muted">
        {t(feed ? 'arriveOnOpening' : 'nothingArrives')}
      </AppText>
    </>
  );
}
