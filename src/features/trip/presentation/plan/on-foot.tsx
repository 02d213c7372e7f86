import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import type { WalkAdvice } from '@/features/advice/domain/advice';
import { endParams, withQuery } from '@/features/advice/domain/end-link';
import { AppText } from '@/core/widgets/app-text';

import { useJourneyWords } from '../use-journey-words';

/** A result whose ends share their station. */
export function OnFoot({
  advice: { doors },
}: {
  advice: WalkAdvice;
}): ReactNode {
  const t = useStrings('route');
  const words = useJourneyWords();
  const side = doors.to.point ? 'to' : 'from';
  const { station, end } = doors[side];
  const address = withQuery('/geo-map', {
    station: station.id,
    ...endParams(side, end),
  });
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
