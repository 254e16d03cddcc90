import type { RankedEntry } from '@rankshape/core';
import { useState } from 'react';

/** A side of the comparison is named after its radar series. */
export const SIDES = ['primary', 'secondary'] as const;
export type Side = (typeof SIDES)[number];
export type ComparedPair = Record<Side, RankedEntry>;

interface PairSelection {
  /** Null with fewer than two participants. */
  pair: ComparedPair | null;
  selectEntry: (side: Side, entry: RankedEntry) => void;
}

/** Starts with the top two of `entries`. Selecting the other side's participant swaps the sides. */
export function useComparedPair(entries: RankedEntry[]): PairSelection {
  const [indexes, setIndexes] = useState<Record<Side, number>>({ primary: 0, secondary: 1 });
  const primary = entries[indexes.primary];
  const secondary = entries[indexes.secondary];

  function selectEntry(side: Side, entry: RankedEntry): void {
    const newIndexes = { ...indexes, [side]: entries.indexOf(entry) };
    const isSwap = newIndexes.primary === newIndexes.secondary;
    setIndexes(isSwap ? { primary: indexes.secondary, secondary: indexes.primary } : newIndexes);
  }

  return { pair: primary && secondary ? { primary, secondary } : null, selectEntry };
}
