import { useMemo, type ReactElement, type ReactNode } from 'react';

import { LongList } from '@/core/widgets/long-list';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Found } from '@/features/search/domain/found';
import { FoundHeading } from '@/features/search/presentation/found-heading';

import { lineStrip, type StripStop } from '../domain/line-strip';
import { STATION_ROW_HEIGHT, StationRow } from './station-row';
import { STRIP_ROW_HEIGHT, StripRow } from './strip-row';

interface Props {
  readonly shown: readonly Found[];
  /** The line to draw them along, if any. */
  readonly lineNumber: number | null;
  readonly header: ReactElement;
  readonly empty?: ReactElement;
}

/** One list for both orders, so that its header keeps its place and focus. */
export function StationRows({ shown, lineNumber, ...ends }: Props): ReactNode {
  const bundle = useBundle();
  const stops = useMemo(() => {
    if (lineNumber === null) return null;
    const stations = new Set(shown.map(({ station }) => station));
    return lineStrip(bundle, lineNumber).filter(({ station }) =>
      stations.has(station),
    );
  }, [bundle, lineNumber, shown]);

  const renderRow = ({ index }: { index: number }): ReactElement =>
    stops ? (
      <StripRow
        stop={stops[index]}
        opensBranch={
          stops[index].branch !== undefined &&
          stops[index].line !== stops[index - 1]?.line
        }
      />
    ) : (
      <>
        <FoundHeading results={shown} index={index} />
        <StationRow found={shown[index]} />
      </>
    );
  return (
    <LongList<Found | StripStop>
      items={stops ?? shown}
      renderItem={renderRow}
      rowHeight={stops ? STRIP_ROW_HEIGHT : STATION_ROW_HEIGHT}
      {...ends}
    />
  );
}
