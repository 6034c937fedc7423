import { v4 as createUuid } from 'uuid';

import {
  addLines,
  LineRuleError,
  restoreLine,
  updateLine,
} from '@forepeak/domain/requisition/lines';
import type { CartLine, LineContent } from '@forepeak/domain/requisition/schema';

import type { AppThunk } from '@app/store/types';

import { selectCart, selectLines } from './selectors';
import { changeCart } from './slice';

/** A thunk that returns the rule that blocked its change, or null if the change was made. */
export type LineThunk = AppThunk<LineRuleError | null>;

function changeLines(getChangedLines: (lines: CartLine[]) => CartLine[]): LineThunk {
  return (dispatch, getState) => {
    try {
      dispatch(changeCart({ lines: getChangedLines(selectLines(getState())) }));
      return null;
    } catch (error) {
      if (error instanceof LineRuleError) return error;
      throw error;
    }
  };
}

export function createCartLines(contents: LineContent[]): CartLine[] {
  const addedAt = new Date().toISOString();
  return contents.map(content => ({ ...content, id: createUuid(), addedAt }));
}

export function addCartLines(contents: LineContent[]): LineThunk {
  return changeLines(lines => addLines(lines, createCartLines(contents)));
}

export function updateCartLine(
  lineId: string,
  changes: Partial<Omit<LineContent, 'itemCode'>>,
): LineThunk {
  return changeLines(lines => updateLine(lines, lineId, changes));
}

export interface DeletedLine {
  requisitionId: string;
  line: CartLine;
  index: number;
}

/** Returns what `restoreCartLine` needs, or null if the cart has no such line. */
export function deleteCartLine(lineId: string): AppThunk<DeletedLine | null> {
  return (dispatch, getState) => {
    const { id: requisitionId, lines } = selectCart(getState());
    const index = lines.findIndex(({ id }) => id === lineId);
    const line = lines[index];
    if (!line) return null;
    dispatch(changeCart({ lines: lines.filter(({ id }) => id !== lineId) }));
    return { requisitionId, line, index };
  };
}

/** Does nothing if another requisition has become the cart. */
export function restoreCartLine({ requisitionId, line, index }: DeletedLine): LineThunk {
  return (dispatch, getState) =>
    selectCart(getState()).id === requisitionId
      ? dispatch(changeLines(lines => restoreLine(lines, line, index)))
      : null;
}
