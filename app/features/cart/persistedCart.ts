import type { PersistedState } from '@app/store/persistedState';

import {
  ACTIVE_ID_ENTRY,
  getRequisitionEntry,
  listRequisitionIds,
  loadRequisition,
} from './requisitionStorage';
import { createEmptyRequisition } from './requisitionThunks';
import { selectCart } from './selectors';
import { restoreCart } from './slice';

export const persistedCart: PersistedState = {
  async loadState(dispatch, getState, { persistence }) {
    const [activeId, storedIds] = await Promise.all([
      persistence.loadValue(ACTIVE_ID_ENTRY),
      listRequisitionIds(persistence),
    ]);
    // The app can be killed between the writes of a requisition and of the active id.
    const cartId = storedIds.find(id => id === activeId.value) ?? storedIds[0];
    const storedCart = cartId === undefined ? null : await loadRequisition(persistence, cartId);

    const requisition = storedCart ?? createEmptyRequisition(getState());
    if (!storedCart) persistence.enqueueWrite(getRequisitionEntry(requisition.id), requisition);
    if (requisition.id !== activeId.value)
      persistence.enqueueWrite(ACTIVE_ID_ENTRY, requisition.id);

    dispatch(
      restoreCart({
        requisition,
        otherRequisitionIds: storedIds.filter(id => id !== requisition.id),
        hasUnreadableCart: cartId !== undefined && !storedCart,
      }),
    );
  },

  startSaving(startListening) {
    startListening({
      predicate: (_action, state, previousState) => selectCart(state) !== selectCart(previousState),
      effect(_action, { getState, getOriginalState, extra: { persistence } }) {
        const cart = selectCart(getState());
        persistence.enqueueWrite(getRequisitionEntry(cart.id), cart);
        if (cart.id !== selectCart(getOriginalState()).id)
          persistence.enqueueWrite(ACTIVE_ID_ENTRY, cart.id);
      },
    });
  },
};
