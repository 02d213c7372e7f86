import { ONLY_KEY } from '@/core/domain/record-kind';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { useRecordStore } from '@/core/storage/use-records';
import { useShowBanner } from '@/core/widgets/banner';
import { useBundle } from '@/features/network/presentation/use-bundle';
import {
  settingsKind,
  withSettings,
} from '@/features/preferences/domain/settings';

import { notifyIfAllowed } from '../domain/notifier';
import { isConnectionFailure } from '../domain/update-failure';
import type { UpdateResult } from './run-update';
import { useUpdateServices } from './use-update-services';

export type CheckKind = 'manual' | 'silent';

/** "Update failed, using data from <date>", for the active bundle. */
export function useUpdateFailedText(): string {
  const date = useFormats().date(useBundle().meta.publishedAt);
  return useStrings('settings')('updateFailed', { date });
}

/** Records a finished check, and tells the rider as much as its kind calls for. */
export function useReportUpdate(): (
  result: UpdateResult,
  kind: CheckKind,
) => void {
  const t = useStrings('settings');
  const common = useStrings('common');
  const formats = useFormats();
  const failedText = useUpdateFailedText();
  const showBanner = useShowBanner();
  const { clock, notifier } = useUpdateServices();
  const settings = useRecordStore(settingsKind);

  return (result, kind) => {
    if (result.isErr()) {
      if (kind === 'manual' || !isConnectionFailure(result.error)) {
        showBanner({ tone: 'danger', text: failedText });
      }
      return;
    }
    const installed = result.value;
    const lastCheckAt = new Date(clock.now()).toISOString();
    void settings.change(ONLY_KEY, withSettings({ lastCheckAt }));
    if (kind === 'manual') {
      const text = t(installed ? 'updated' : 'upToDate');
      showBanner({ tone: 'success', text });
    }
    if (installed && settings.snapshot().items.at(0)?.notifyDataUpdates) {
      const date = formats.date(installed.meta.publishedAt);
      void notifyIfAllowed(notifier, {
        title: t('updated'),
        body: common('dataUpdated', { date }),
      });
    }
  };
}
