import type { ReactNode } from 'react';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useUtcOffset } from '@/core/time/use-now';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Disc } from '@/core/widgets/disc';
import { ListRow } from '@/core/widgets/list-row';
import { Note } from '@/core/widgets/note';
import { localTimeAt } from '@/features/network/domain/calendar';
import { DataDate } from '@/features/network/presentation/data-date';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useSetting } from '@/features/preferences/presentation/use-settings';
import { useUpdateFailedText } from '@/features/updates/presentation/use-report-update';
import { useUpdates } from '@/features/updates/presentation/use-updates';

function LastCheck(): ReactNode {
  const t = useStrings('settings');
  const formats = useFormats();
  const deviceOffset = useUtcOffset();
  const lastCheckAt = useSetting('lastCheckAt');
  const at = lastCheckAt && localTimeAt(Date.parse(lastCheckAt), deviceOffset);
  return (
    <AppText size="caption" tone="muted">
      {at
        ? t('lastCheck', {
            date: formats.date(at.date),
            time: formats.time(at.time),
          })
        : t('neverChecked')}
    </AppText>
  );
}

export function DataSettings(): ReactNode {
  const t = useStrings('settings');
  const language = useLanguage();
  const bundle = useBundle();
  const updates = useUpdates();
  const failedText = useUpdateFailedText();
  return (
    <>
      <ListRow leading={<Disc icon="update" />}>
        <AppText size="row">
          {t('dataVersion', { version: bundle.meta.version })}
        </AppText>
        <DataDate />
        {updates && <LastCheck />}
      </ListRow>
      {updates ? (
        <Button
          kind="main"
          icon="sync"
          label={t(updates.phase === 'idle' ? 'check' : updates.phase)}
          isBusy={updates.phase !== 'idle'}
          onPress={updates.checkNow}
        />
      ) : (
        <Note icon="cloud-off" text={t('noSource')} />
      )}
      {updates?.failure && (
        <Note
          icon="sync-problem"
          tone="warning"
          title={failedText(language)}
          text={t(updates.failure)}
        />
      )}
    </>
  );
}
