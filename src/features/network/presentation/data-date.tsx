import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';

import { useBundle } from './use-bundle';

/** "Data updated <date>", for the active bundle. */
export function DataDate(): ReactNode {
  const t = useStrings('common');
  const date = useFormats().date(useBundle().meta.publishedAt);
  return (
    <AppText size="caption" tone="muted">
      {t('dataUpdated', { date })}
    </AppText>
  );
}
