import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { BackButton } from '@/core/widgets/back-button';
import { Button } from '@/core/widgets/button';
import { Note } from '@/core/widgets/note';
import type { Advice } from '@/features/advice/domain/advice';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { SaveTripButton } from '@/features/favourites/presentation/save-trip-button';
import { NetworkBackdrop } from '@/features/map/presentation/network-backdrop';
import { RouteMap } from '@/features/map/presentation/route-map';
import { SheetOverMap } from '@/features/map/presentation/sheet-over-map';

import { ShareButton } from '../share-button';
import { useSlabStyles } from '../slab-styles';
import { StartTripButton } from '../under-way/start-trip-button';
import { ByTrain } from './by-train';
import { OnFoot } from './on-foot';
import { RouteGuide } from './route-guide';
import { TripSlab } from './trip-slab';
import { legsOf } from './use-guide';
import { useSharedText } from './use-shared-text';

export function TripResult({ advice }: { advice: Advice }): ReactNode {
  const t = useStrings('route');
  const styles = useSlabStyles();
  const formats = useFormats();
  const sharedText = useSharedText(advice);
  const sheet = useRef<ScrollView>(null);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const { from, to } = advice.doors;
  const legs = legsOf(advice);
  const walk = advice.kind === 'walk' ? null : advice.quickerWalk;

  // Another journey, or the guide, opens at the top. Scrolling forces a layout, which the first can skip.
  const showing = `${tripAddress(advice.link)} ${isGuideOpen}`;
  const shown = useRef(showing);
  useLayoutEffect(() => {
    if (shown.current !== showing)
      sheet.current?.scrollTo({ y: 0, animated: false });
    shown.current = showing;
  }, [showing]);

  return (
    <SheetOverMap
      ref={sheet}
      map={
        legs.length > 0 ? (
          <RouteMap legs={legs} />
        ) : (
          <NetworkBackdrop fromId={from.station.id} toId={to.station.id} />
        )
      }
      controls={
        <>
          <BackButton />
          <ShareButton label={t('share')} text={sharedText} />
        </>
      }
      foot={
        <>
          {legs.length > 0 && (
            <Button
              kind="small"
              label={t('guide')}
              isExpanded={isGuideOpen}
              onPress={() => setIsGuideOpen(!isGuideOpen)}
              style={styles.action}
            />
          )}
          <SaveTripButton
            ends={{ from: from.end, to: to.end }}
            style={styles.action}
          />
          {advice.kind === 'journey' && <StartTripButton advice={advice} />}
        </>
      }
    >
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
        {legs.length > 0 && <RouteGuide advice={advice} isOpen={isGuideOpen} />}
      </View>
      {advice.kind === 'walk' ? (
        <OnFoot advice={advice} />
      ) : (
        <ByTrain advice={advice} />
      )}
    </SheetOverMap>
  );
}
