import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useUtcOffset } from '@/core/time/use-now';
import { AppText } from '@/core/widgets/app-text';
import { Note } from '@/core/widgets/note';
import {
  useChangeSettings,
  useSetting,
} from '@/features/preferences/presentation/use-settings';

import { useBundle } from './use-bundle';
import { useToday } from './use-today';

function CityTime(): ReactNode {
  const t = useStrings('common');
  const language = useLanguage();
  const formats = useFormats();
  const { city } = useBundle();
  const now = useToday().city;
  const followsCityTime = useSetting('followsCityTime');
  const changeSettings = useChangeSettings();
  const values = {
    city: nameIn(language, city),
    time: formats.time(now.time),
  };
  return followsCityTime ? (
    <AppText size="caption" tone="muted">
      {t('followingCityTime', values)}
    </AppText>
  ) : (
    <Note
      icon="public"
      tone="warning"
      text={t('cityTime', values)}
      action={{
        label: t('useCityTime', values),
        onPress: () => changeSettings({ followsCityTime: true }),
      }}
    />
  );
}

/**
 * Shows only on a device whose clock is not the city's: an offer of the city's
 * time, and one quiet line once the rider has taken it.
 */
export function CityTimeNote(): ReactNode {
  const { city } = useBundle();
  return useUtcOffset() === city.utcOffsetMinutes ? null : <CityTime />;
}
