import { useRef } from 'react';

import { ONLY_KEY } from '@/core/domain/record-kind';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { wordsFor, type Words } from '@/core/i18n/words';
import { useRecordStore } from '@/core/storage/use-records';
import { useFailureBanner, useShowBanner } from '@/core/widgets/banner';
import { useBundle } from '@/features/network/presentation/use-bundle';
import {
  settingsKind,
  withSettings,
} from '@/features/preferences/domain/settings';

import { notifyIfAllowed } from '../domain/notifier';
import {
  isConnectionFailure,
  type UpdateFailure,
} from '../domain/update-failure';
import type { UpdateResult } from './run-update';
import { useUpdateServices } from './use-update-services';

export type CheckKind = 'manual' | 'silent';

/** "Update failed, using data from <date>", for the active bundle. */
export function useUpdateFailedText(): Words {
  const { publishedAt } = useBundle().meta;
  return (language) =>
    stringsIn(language, 'settings')('updateFailed', {
      date: formatsIn[language].date(publishedAt),
    });
}

/** Records a finished check, and tells the rider as much as its kind calls for. */
export function useReportUpdate(): (
  result: UpdateResult,
  kind: CheckKind,
) => void {
  const t = useStrings('settings');
  const common = useStrings('common');
  const formats = useFormats();
  const failure = useFailureBanner(useUpdateFailedText());
  const showBanner = useShowBanner();
  const { clock, notifier } = useUpdateServices();
  const settings = useRecordStore(settingsKind);
  const lastShown = useRef<UpdateFailure>(undefined);

  return (result, kind) => {
    if (result.isErr()) {
      const isQuiet = isConnectionFailure(result.error);
      // A fault that lasts is met at each check, and is news only once.
      const isNews = !isQuiet && result.error !== lastShown.current;
      if (kind === 'manual' || isNews) failure.show();
      if (!isQuiet) lastShown.current = result.error;
      return;
    }
    lastShown.current = undefined;
    failure.withdraw();
    const installed = result.value;
    const lastCheckAt = new Date(clock.now()).toISOString();
    void settings.change(ONLY_KEY, withSettings({ lastCheckAt }));
    if (kind === 'manual') {
      const text = wordsFor('settings', installed ? 'updated' : 'upToDate');
      showBanner({ tone: 'success', text });
    }
    if (installed && settings.snapshot().items.at(0)?.notifyDataUpdates) {
      const date = formats.date(installed.meta.publishedAt);
      void notifyIfAllowed(notifier, {
        topic: 'data',
        topicName: t('notifyDataUpdates'),
        title: t('updated'),
        body: common('dataUpdated', { date }),
      });
    }
  };
}
