import { v4 as createUuid } from 'uuid';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import {
  addLines,
  LineRuleError,
  replaceLineItem,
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

export function replaceCartItem(lineId: string, item: ItemSummary, quantity: number): LineThunk {
  const { code: itemCode, name: nameSnapshot, unit: unitSnapshot } = item;
  return changeLines(lines =>
    replaceLineItem(lines, lineId, {
      id: createUuid(),
      itemCode,
      nameSnapshot,
      unitSnapshot,
      quantity,
    }),
  );
}

/** Applies `change`. The returned `undoChange` does nothing once the lines have changed again. */
export function applyUndoableChange(
  change: LineThunk,
): AppThunk<{ error: LineRuleError | null; undoChange: LineThunk }> {
  return (dispatch, getState) => {
    const previousLines = selectLines(getState());
    const error = dispatch(change);
    const changedLines = selectLines(getState());
    const undoChange: LineThunk = () =>
      selectLines(getState()) === changedLines ? dispatch(changeLines(() => previousLines)) : null;
    return { error, undoChange };
  };
}

export interface DeletedLine {
  requisitionId: string;
  line: CartLine;
  index: number;
}

/** Returns what `restoreCartLines` needs, in the order of deletion. */
export function deleteCartLines(lineIds: string[]): AppThunk<DeletedLine[]> {
  return (dispatch, getState) => {
    const { id: requisitionId, lines } = selectCart(getState());
    const deletedIds = new Set(lineIds);
    const keptLines: CartLine[] = [];
    const deletedLines: DeletedLine[] = [];
    for (const line of lines) {
      if (deletedIds.has(line.id))
        deletedLines.push({ requisitionId, line, index: keptLines.length });
      else keptLines.push(line);
    }
    if (deletedLines.length > 0) dispatch(changeCart({ lines: keptLines }));
    return deletedLines;
  };
}

/** Undoes deletions from one requisition. Does nothing if another has become the cart. */
export function restoreCartLines(deletedLines: DeletedLine[]): LineThunk {
  const restoreLines = (keptLines: CartLine[]): CartLine[] =>
    deletedLines.reduceRight(
      (lines, { line, index }) => restoreLine(lines, line, index),
      keptLines,
    );
  return (dispatch, getState) =>
    selectCart(getState()).id === deletedLines[0]?.requisitionId
      ? dispatch(changeLines(restoreLines))
      : null;
}
