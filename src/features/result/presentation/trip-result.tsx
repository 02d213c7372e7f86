import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Note } from '@/core/widgets/note';
import type { Advice } from '@/features/advice/domain/advice';
import { SaveTripButton } from '@/features/favourites/presentation/save-trip-button';
import { ShareButton } from '@/features/journey/presentation/share-button';
import { useSlabStyles } from '@/features/journey/presentation/slab-styles';
import { StartTripButton } from '@/features/trip/presentation/start-trip-button';

import { ByTrain } from './by-train';
import { OnFoot } from './on-foot';
import { RouteGuide } from './route-guide';
import { TripSlab } from './trip-slab';
import { legsOf } from './use-guide';
import { useSharedText } from './use-shared-text';

interface Props {
  readonly advice: Advice;
  readonly isGuideOpen: boolean;
}

export function TripResult({ advice, isGuideOpen }: Props): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const walk = advice.kind === 'walk' ? null : advice.quickerWalk;
  return (
    <>
      {walk && (
        <Note
          icon="directions-walk"
          tone="good"
          title={t('walkingIsQuicker')}
          text={formats.list([
            formats.distance(walk.metres),
            t('walkAbout', { duration: formats.duration(walk.minutes) }),
          ])}
        />
      )}
      <View>
        <TripSlab advice={advice} />
        {legsOf(advice).length > 0 && (
          <RouteGuide advice={advice} isOpen={isGuideOpen} />
        )}
      </View>
      {advice.kind === 'walk' ? (
        <OnFoot advice={advice} />
      ) : (
        <ByTrain advice={advice} />
      )}
    </>
  );
}

export function ResultActions({
  advice,
  isGuideOpen,
  onGuide,
}: Props & { onGuide: () => void }): ReactNode {
  const t = useStrings('route');
  const styles = useSlabStyles();
  const { from, to } = advice.doors;
  return (
    <>
      {legsOf(advice).length > 0 && (
        <Button
          kind="small"
          label={t('guide')}
          isExpanded={isGuideOpen}
          onPress={onGuide}
          style={styles.action}
        />
      )}
      <SaveTripButton
        ends={{ from: from.end, to: to.end }}
        style={styles.action}
      />
      {advice.kind === 'journey' && <StartTripButton advice={advice} />}
    </>
  );
}

export function ShareResult({ advice }: { advice: Advice }): ReactNode {
  return (
    <ShareButton
      label={useStrings('route')('share')}
      text={useSharedText(advice)}
    />
  );
}
