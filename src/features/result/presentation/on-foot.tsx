import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import type { WalkAdvice } from '@/features/advice/domain/advice';
import { walkAddress } from '@/features/geo/domain/geo-link';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';

/** A result whose ends share their station. */
export function OnFoot({
  advice: { doors },
}: {
  advice: WalkAdvice;
}): ReactNode {
  const t = useStrings('route');
  const words = useJourneyWords();
  const { station } = doors.to;
  const address = walkAddress({ from: doors.from.end, to: doors.to.end });
  return (
    <>
      <AppText size="detail" tone="muted">
        {t('oneStation', { station: words.station(station.id) })}
      </AppText>
      <Button
        icon="map"
        label={t('showWalk')}
        onPress={() => router.navigate(address)}
      />
    </>
  );
}
