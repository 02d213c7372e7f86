import type { ReactElement, ReactNode } from 'react';

import { LongList } from '@/core/widgets/long-list';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { FoundHeading } from '@/features/search/presentation/found-heading';

import { lineStrip, withGaps, type StripStop } from '../domain/line-strip';
import type { ListedStation } from '../domain/list-stations';
import { STATION_ROW_HEIGHT, StationRow } from './station-row';
import { STRIP_ROW_HEIGHT, StripRow } from './strip-row';

interface Props {
  readonly shown: readonly ListedStation[];
  /** The line to draw them along, if any. */
  readonly lineNumber: number | null;
  readonly header: ReactElement;
  readonly empty?: ReactElement;
}

/** One list for both orders, so that its header keeps its place and focus. */
export function StationRows({ shown, lineNumber, ...ends }: Props): ReactNode {
  const bundle = useBundle();
  const stops =
    lineNumber === null || shown.length === 0
      ? null
      : withGaps(
          lineStrip(bundle, lineNumber),
          new Set(shown.map(({ station }) => station)),
        );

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
        <StationRow listed={shown[index]} />
      </>
    );
  return (
    <LongList<ListedStation | StripStop>
      items={stops ?? shown}
      renderItem={renderRow}
      rowHeight={stops ? STRIP_ROW_HEIGHT : STATION_ROW_HEIGHT}
      {...ends}
    />
  );
}
