import { useState } from 'react';
import { Keyboard } from 'react-native';

import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { soleMatch } from '@/features/search/domain/sole-match';

import {
  stationEnd,
  type Side,
  type TripEnd,
  type TripEnds,
} from '../domain/trip-end';
import { useTripEnds } from './use-planner';

/** From and To: each holds a picked station, or else the text typed so far. */
export interface TripFields {
  readonly ends: TripEnds;
  readonly typed: Readonly<Record<Side, string>>;
  /** The field whose suggestions show. Blur keeps it, or none could be tapped. */
  readonly openSide: Side | null;
  open(side: Side): void;
  type(side: Side, text: string): void;
  /** Leaves the keyboard be: the rider may be typing in the other field. */
  fill(side: Side, end: TripEnd): void;
  swap(): void;
  /** The field's station, picking it first if the text can mean only one. */
  settle(side: Side): string | undefined;
  close(): void;
}

export function useTripFields(): TripFields {
  const bundle = useBundle();
  const [picked, setEnds] = useTripEnds();
  const [typed, setTyped] = useState({ from: '', to: '' });
  const [opened, setOpened] = useState<{ side: Side; at: TripEnd | null }>();

  // A data update may have removed a picked station.
  const stillThere = (end: TripEnd | null): TripEnd | null =>
    findStation(bundle, end?.stationId) ? end : null;
  const ends = { from: stillThere(picked.from), to: stillThere(picked.to) };

  function set(side: Side, end: TripEnd | null, text: string): void {
    setEnds((before) =>
      before[side] === end ? before : { ...before, [side]: end },
    );
    setTyped((before) => ({ ...before, [side]: text }));
  }

  function close(): void {
    setOpened(undefined);
    Keyboard.dismiss();
  }

  return {
    ends,
    typed,
    // A field that another screen has filled since is no longer open.
    openSide: opened && opened.at === picked[opened.side] ? opened.side : null,
    open: (side) => setOpened({ side, at: picked[side] }),
    type(side, text) {
      set(side, null, text);
      setOpened({ side, at: null });
    },
    fill: (side, end) => set(side, end, ''),
    swap() {
      setEnds(({ from, to }) => ({ from: to, to: from }));
      setTyped(({ from, to }) => ({ from: to, to: from }));
      close();
    },
    settle(side) {
      const end = ends[side];
      if (end) return end.stationId;
      const station = soleMatch(bundle, typed[side]);
      if (station) set(side, stationEnd(station.id), '');
      return station?.id;
    },
    close,
  };
}
