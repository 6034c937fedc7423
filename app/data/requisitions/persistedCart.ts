import {
  compareByChangeTime,
  type RequisitionSummary,
  summarizeRequisition,
} from '@forepeak/domain/requisition/summary';

import type { PersistedState } from '@app/data/persistence/persistedState';
import type { Persistence } from '@app/data/persistence/persistence';
import type { RootState } from '@app/store/types';

import {
  ACTIVE_IDS_ENTRY,
  getRequisitionEntry,
  listRequisitionIds,
  loadRequisition,
} from './requisitionStorage';
import { createEmptyRequisition } from './requisitionThunks';
import { selectCart, selectOtherRequisitionIds } from './selectors';
import { restoreCart, setCartNotice } from './slice';

/** Used if the active ids name no stored requisition. It reads every one. */
async function findLastChangedId(
  persistence: Persistence,
  ids: string[],
): Promise<string | undefined> {
  const summaries: RequisitionSummary[] = [];
  for (const id of ids) {
    const requisition = await loadRequisition(persistence, id);
    if (requisition) summaries.push(summarizeRequisition(requisition));
  }
  return summaries.sort(compareByChangeTime)[0]?.id;
}

function saveActiveIds(persistence: Persistence, state: RootState): void {
  persistence.enqueueWrite(ACTIVE_IDS_ENTRY, [
    selectCart(state).id,
    ...selectOtherRequisitionIds(state),
  ]);
}

function saveCart(persistence: Persistence, state: RootState): void {
  const cart = selectCart(state);
  persistence.enqueueWrite(getRequisitionEntry(cart.id), cart);
}

export const persistedCart: PersistedState = {
  async loadState(dispatch, getState, { persistence }) {
    const [{ value: activeIds = [] }, storedIds] = await Promise.all([
      persistence.loadValue(ACTIVE_IDS_ENTRY),
      listRequisitionIds(persistence),
    ]);
    const storedIdSet = new Set(storedIds);
    const recentIds = activeIds.filter(id => storedIdSet.has(id));
    const cartId = recentIds[0] ?? (await findLastChangedId(persistence, storedIds));
    const storedCart = cartId === undefined ? null : await loadRequisition(persistence, cartId);
    const cart = storedCart ?? createEmptyRequisition(getState());

    const otherIds = [...new Set([...recentIds, ...storedIds])].filter(id => id !== cart.id);
    dispatch(restoreCart({ cart, otherIds }));
    if (cartId !== undefined && cart.id !== activeIds[0]) {
      dispatch(setCartNotice(storedCart ? 'reverted' : 'unreadable'));
    }

    if (cart.id !== activeIds[0]) saveActiveIds(persistence, getState());
    if (!storedCart) saveCart(persistence, getState());
  },

  startSaving(startListening) {
    startListening({
      predicate: (_action, state, previousState) => selectCart(state) !== selectCart(previousState),
      effect(_action, { getState, getOriginalState, extra: { persistence } }) {
        const isAnotherCart = selectCart(getState()).id !== selectCart(getOriginalState()).id;
        if (isAnotherCart) saveActiveIds(persistence, getState());
        saveCart(persistence, getState());
      },
    });
  },
};
