import { useEffect } from 'react';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  compactHistory,
  createOrderHistory,
  listHistoryEntries,
  type OrderHistory,
} from '@forepeak/domain/requisition/history';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

import { selectSettings } from '@app/data/preferences/settings';
import { catchAndLog } from '@app/log/errorLog';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import type { AppThunk, RootState } from '@app/store/types';

import { loadHistoryCache, saveHistoryCache } from './historyStorage';
import { readRequisition } from './requisitionAccess';
import { completeIndex } from './requisitionIndex';
import {
  selectAllSummaries,
  selectCart,
  selectIndex,
  selectOtherRequisitionIds,
} from './selectors';
import { type HistoryCache, setHistoryCache } from './slice';

/*
 * The history cache is the index's second level: the summaries say which exports exist, and the
 * cache names the exports that it holds. A new export is merged in. If one was replaced or deleted,
 * the cache is rebuilt. Like the index it leaves out the cart, which is often exported again.
 */

const EMPTY_CACHE: HistoryCache = { exportKeys: [], entries: [] };

type ExportFields = Pick<RequisitionSummary, 'id' | 'exportSequence' | 'header'>;

/** Changes whenever the requisition's history entries do. */
function getExportKey({ id, exportSequence, header }: ExportFields): string {
  return `${id}/${exportSequence}/${header.department}`;
}

const selectHistoryCache = (state: RootState): HistoryCache | null =>
  state.requisitions.historyCache;

const updateHistoryCache: AppThunk<Promise<void>> = async (dispatch, getState, { persistence }) => {
  const previousCache =
    selectHistoryCache(getState()) ??
    (await catchAndLog('loadHistory', loadHistoryCache(persistence))) ??
    EMPTY_CACHE;
  await dispatch(completeIndex());

  const currentKeys = new Set(selectAllSummaries(getState()).map(getExportKey));
  const validCache = previousCache.exportKeys.every(key => currentKeys.has(key))
    ? previousCache
    : EMPTY_CACHE;
  const cachedKeys = new Set(validCache.exportKeys);
  const missingSummaries = selectIndex(getState()).filter(
    summary => summary.status !== 'draft' && !cachedKeys.has(getExportKey(summary)),
  );
  if (validCache === previousCache && missingSummaries.length === 0) {
    dispatch(setHistoryCache(validCache));
    return;
  }

  const entries = [...validCache.entries];
  for (const { id } of missingSummaries) {
    const requisition = await catchAndLog('loadRequisition', dispatch(readRequisition(id)));
    if (!requisition) continue;
    cachedKeys.add(getExportKey(requisition));
    entries.push(...listHistoryEntries(requisition));
  }
  const cache = { exportKeys: [...cachedKeys], entries: compactHistory(entries) };
  dispatch(setHistoryCache(cache));
  await catchAndLog('saveHistory', saveHistoryCache(persistence, cache));
};

/** Brings `selectOrderHistory` up to date. A requisition that cannot be read is left out. */
export function completeHistory(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { historyQueue }) =>
    historyQueue(() => dispatch(updateHistoryCache));
}

const listCartEntries = lruMemoize(
  listHistoryEntries,
  (first: ExportFields, second: ExportFields) => getExportKey(first) === getExportKey(second),
);

/** Null until `completeHistory` has resolved once. Editing the cart's lines keeps its identity. */
export const selectOrderHistory = createSelector(
  [selectHistoryCache, (state: RootState) => listCartEntries(selectCart(state))],
  (cache, cartEntries) => cache && createOrderHistory([...cartEntries, ...cache.entries]),
);

/** Returns what has been ordered before, or null while it is first read. No launch screen uses it. */
export function useOrderHistory(): OrderHistory | null {
  const dispatch = useAppDispatch();
  const otherIds = useAppSelector(selectOtherRequisitionIds);
  const { lastExportAt } = useAppSelector(selectSettings);
  const cartExportKey = useAppSelector(state => getExportKey(selectCart(state)));
  useEffect(
    () => void dispatch(completeHistory()),
    [dispatch, otherIds, lastExportAt, cartExportKey],
  );
  return useAppSelector(selectOrderHistory);
}
