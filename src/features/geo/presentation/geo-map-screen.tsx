import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { useBackLayer } from '@/core/navigation/back';
import { useIsOnline } from '@/core/platform/use-is-online';
import { Note } from '@/core/widgets/note';
import type { Side } from '@/features/advice/domain/end';
import { readParam } from '@/features/advice/domain/end-link';
import { useFix } from '@/features/location/presentation/use-fix';
import type { Box } from '@/features/map/domain/geometry';
import type { Position } from '@/features/network/domain/distance';
import { findStation } from '@/features/network/domain/lookup';
import { UnknownStationScreen } from '@/features/network/presentation/unknown-station-screen';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { sideChosenIn, subjectIn } from '../domain/geo-link';
import type { Subject } from '../domain/subject';
import { PinCard } from './cards/pin-card';
import { StationCard } from './cards/station-card';
import { SubjectCard } from './cards/subject-card';
import { MapFrame } from './map-frame';
import { MapTitle } from './map-title';
import { MapView } from './map-view';

interface Picked {
  readonly stationId?: string;
  readonly pin?: Position;
  /** The clear area before the first pick, so that another card does not move the map. */
  readonly frame: Box;
}

interface Props {
  readonly subject: Subject;
  readonly choosing: Side | undefined;
  /** The address named what this data lacks. */
  readonly isLost: boolean;
}

const CITY: Subject = { kind: 'city' };
const TITLES = { from: 'chooseFrom', to: 'chooseTo' } as const;

function GeoMap({ subject, choosing, isLost }: Props): ReactNode {
  const t = useStrings('geo');
  const common = useStrings('common');
  const bundle = useBundle();
  const isOnline = useIsOnline();
  const [picked, setPicked] = useState<Picked>();
  const pin = picked?.pin;
  // For a rider who came to choose, the station only says where to start looking.
  const isOwnShown = subject.kind === 'station' && !pin && !choosing;
  const own = isOwnShown ? subject.station : undefined;
  const chosen = findStation(bundle, picked?.stationId) ?? own;
  useBackLayer(pin !== undefined && !choosing, () =>
    setPicked((had) => had && { frame: had.frame }),
  );

  const plainTitle = subject.kind === 'walk' ? 'walkTitle' : 'title';
  const head = (
    <>
      <MapTitle title={t(choosing ? TITLES[choosing] : plainTitle)} />
      {isLost && (
        <Note icon="wrong-location" tone="warning" text={t('notOnMap')} />
      )}
      {isOnline === false && (
        <Note
          icon="cloud-off"
          tone="warning"
          text={t('offline')}
          action={{
            label: common('openMap'),
            onPress: () => router.dismissTo('/'),
          }}
        />
      )}
    </>
  );
  const card = pin ? (
    <PinCard pin={pin} choosing={choosing} />
  ) : chosen ? (
    <StationCard station={chosen} choosing={choosing} />
  ) : (
    <SubjectCard subject={subject} choosing={choosing} />
  );
  return (
    <MapFrame
      head={head}
      card={card}
      map={(viewport, area) => {
        const frame = picked?.frame ?? area;
        return (
          <MapView
            stations={bundle.stations}
            subject={subject}
            chosen={chosen}
            pin={pin}
            viewport={viewport}
            area={area}
            frame={frame}
            onChoose={(stationId) => setPicked({ frame, stationId })}
            onTap={(at) => setPicked({ frame, pin: choosing && at })}
            onLongPress={(at) => setPicked({ frame, pin: at })}
          />
        );
      }}
    />
  );
}

export function GeoMapScreen(): ReactNode {
  const bundle = useBundle();
  const params = useLocalSearchParams();
  const fix = useFix(params.here !== undefined);
  const subject = subjectIn(bundle, params, fix);
  const isStationGone =
    params.station && !findStation(bundle, readParam(params, 'station'));
  if (isStationGone) return <UnknownStationScreen />;
  return (
    <GeoMap
      key={JSON.stringify(params)}
      subject={subject ?? CITY}
      choosing={sideChosenIn(params)}
      isLost={!subject}
    />
  );
}
