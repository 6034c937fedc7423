import { type DeliveryQuantities, recordDelivery } from '@forepeak/domain/requisition/deliveries';

import { updateRequisition } from '@app/data/requisitions/requisitionAccess';
import { selectRequisitionById } from '@app/data/requisitions/selectors';
import { catchAndLog } from '@app/log/errorLog';
import type { AppThunk } from '@app/store/types';

export function saveDelivery(
  requisitionId: string,
  deliveryIndex: number,
  quantities: DeliveryQuantities,
): AppThunk {
  return dispatch => {
    const update = updateRequisition(requisitionId, requisition =>
      recordDelivery(requisition, deliveryIndex, quantities, new Date().toISOString()),
    );
    void catchAndLog('saveDelivery', dispatch(update));
  };
}

/** Empties the lines that still have the `quantities` that `saveDelivery` gave them. */
export function undoDelivery(
  requisitionId: string,
  deliveryIndex: number,
  quantities: DeliveryQuantities,
): AppThunk {
  return (dispatch, getState) => {
    const orders = selectRequisitionById(getState(), requisitionId)?.orders ?? [];
    const unchangedIndexes = [...quantities.keys()].filter(
      index => orders[index]?.receivedQuantities[deliveryIndex] === quantities.get(index),
    );
    dispatch(
      saveDelivery(
        requisitionId,
        deliveryIndex,
        new Map(unchangedIndexes.map(index => [index, null])),
      ),
    );
  };
}
