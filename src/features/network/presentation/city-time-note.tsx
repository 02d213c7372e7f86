import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useNow, useUtcOffset } from '@/core/time/use-now';
import { Note } from '@/core/widgets/note';

import { localTimeAt } from '../domain/calendar';
import { useBundle } from './use-bundle';
import { useTimeZoneChoice } from './use-today';

/** Shows only on a device whose clock is not the city's. */
export function CityTimeNote(): ReactNode {
  const t = useStrings('common');
  const language = useLanguage();
  const formats = useFormats();
  const { city } = useBundle();
  const deviceOffset = useUtcOffset();
  const now = useNow();
  const [follows, setFollows] = useTimeZoneChoice();
  if (deviceOffset === city.utcOffsetMinutes) return null;

  const values = {
    city: nameIn(language, city),
    time: formats.time(localTimeAt(now, city.utcOffsetMinutes).time),
  };
  return (
    <Note
      icon="public"
      tone={follows ? 'plain' : 'warning'}
      text={t(follows ? 'followingCityTime' : 'cityTime', values)}
      action={{
        label: t(follows ? 'useDeviceTime' : 'useCityTime', values),
        onPress: () => setFollows(!follows),
      }}
    />
  );
}
