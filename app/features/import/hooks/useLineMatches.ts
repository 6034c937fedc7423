import { useCallback, useEffect, useRef, useState } from 'react';

import {
  findLineMatches,
  type MatchesByDescription,
  needsItemMatches,
} from '@forepeak/domain/check/itemMatches';
import type { CheckedLine } from '@forepeak/domain/check/types';

import { useCatalogueDb } from '@app/data/catalogue/hooks';
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import { useAsyncResult } from '@app/hooks/useAsyncResult';

export interface LineMatches {
  matches: MatchesByDescription;
  isSearching: boolean;
  hasFailed: boolean;
  retrySearch: () => void;
}

const NO_MATCHES: MatchesByDescription = new Map();

/** The matches of the memoised `lines` arrive together, so that the rows on screen move only once. */
export function useLineMatches(lines: CheckedLine[]): LineMatches {
  const catalogueDb = useCatalogueDb();
  const orderedCodes = useOrderHistory()?.orderedCodes;
  const [cache] = useState<MatchesByDescription>(() => new Map());
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const loadMatches = useCallback(async () => {
    if (!orderedCodes) return NO_MATCHES;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return findLineMatches(lines, catalogueDb, {
      cache,
      orderedCodes,
      signal: controllerRef.current.signal,
    });
  }, [lines, catalogueDb, cache, orderedCodes]);
  const { data: matches = NO_MATCHES, hasFailed, reloadData } = useAsyncResult(loadMatches);

  const isSearching =
    !hasFailed && lines.some(line => needsItemMatches(line) && !matches.has(line.description));
  return { matches, isSearching, hasFailed, retrySearch: reloadData };
}
