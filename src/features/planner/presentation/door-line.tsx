import type { ComponentProps, ReactNode } from 'react';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText, type TextTone } from '@/core/widgets/app-text';
import { doorOf, walkAt } from '@/features/advice/domain/doors';
import type { End } from '@/features/advice/domain/end';
import { endWords } from '@/features/advice/presentation/end-words';
import { useFix } from '@/features/location/presentation/use-fix';
import { metresBetween } from '@/features/network/domain/distance';
import { useBundle } from '@/features/network/presentation/use-bundle';

type Props = { readonly end: End } & ComponentProps<typeof AppText>;

/** Past this, a rider must be told plainly that the station is not near. */
const FAR_METRES = 5000;

/** How a place, a pin or the rider's position became a station. */
export function DoorLine({ end, ...look }: Props): ReactNode {
  const t = useStrings('planner');
  const language = useLanguage();
  const { distance: metresIn, duration } = useFormats();
  const bundle = useBundle();
  const fix = useFix(end.kind === 'rider');
  const door = doorOf(bundle, end, fix);
  const position = fix ?? door?.point;
  const say = (text: string, tone?: TextTone): ReactNode => (
    <AppText {...look} tone={tone ?? look.tone}>
      {text}
    </AppText>
  );
  if (!door || !position) return end.kind === 'rider' && say(t('lastFound'));

  const metres = metresBetween(position, door.station);
  const distance = metresIn(metres);
  if (!fix) {
    const place = endWords(bundle, door, language);
    return say(t(door.place ? 'nearPlace' : 'nearPin', { place, distance }));
  }
  if (metres > FAR_METRES && !door.isApproximate)
    return say(t('farFromYou', { distance }), 'danger');
  if (door.isApproximate)
    return say(t('approximate', { distance: metresIn(fix.accuracyMetres) }));
  const walk = walkAt(door, door.station);
  if (!walk) return say(t('atStation'));
  return walk.kind === 'walk'
    ? say(t('walkFromYou', { distance, duration: duration(walk.minutes) }))
    : say(t('fromYou', { distance }));
}
