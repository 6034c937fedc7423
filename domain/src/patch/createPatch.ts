import { createDelta } from 'fossil-delta';

import { encodeCellPointers } from './cellPointers';

function createEncodedCopy(database: Uint8Array): Uint8Array {
  const copy = new Uint8Array(database);
  encodeCellPointers(copy);
  return copy;
}

/** A patch is the Fossil delta between two databases whose cell pointers are encoded. */
export function createPatch(base: Uint8Array, target: Uint8Array): Uint8Array {
  return createDelta(createEncodedCopy(base), createEncodedCopy(target));
}
