import type { ItemSummary } from '../catalogue/types';
import type { RequisitionHeader } from '../requisition/schema';
import type { Row, RowLocation } from '../table/sheet';

/** Why a quantity's text gives no number. */
export type NumberError =
  'empty' | 'notANumber' | 'thousandsSeparator' | 'conflictingUnit' | 'severalNumbers';

/** A line as a file or a pasted list has it. Absent text is the empty string. */
export interface SourceLine extends RowLocation {
  /** A table row's cell texts, or a typed line's text as one cell. */
  originalCells: string[];
  codeText: string;
  /** Null if `codeText` spells no code. */
  code: string | null;
  /** True if `code` has leading zeros that `codeText` lacks; reports then say "read as 003724". */
  hasRestoredZeros: boolean;
  description: string;
  unit: string;
  quantityText: string;
  /** Not yet validated. Null exactly if there is a `quantityError`. */
  quantity: number | null;
  quantityError: NumberError | null;
  remark: string;
  remainingOnBoard: number | null;
  maker: string;
  partNumber: string;
}

/** The rows of one table or list, divided into lines and everything else. */
export interface ClassifiedRows {
  sheetName: string | null;
  lines: SourceLine[];
  otherRows: Row[];
  /** The rows that were left out, but may be items. */
  skippedRows?: SkippedRow[];
  warnings: string[];
}

/** A row that was not read as a line, such as a section title, a total or a signature. */
export interface SkippedRow extends RowLocation {
  text: string;
  /** The row read as a line, if it may be an item and can be put back. */
  line: SourceLine | null;
}

export interface SourceRequisition {
  /** Only the fields that the source has. */
  header: Partial<RequisitionHeader>;
  lines: SourceLine[];
  skippedRows: SkippedRow[];
  /** Sentences for users about the sheets, columns, rows and header values that were not read. */
  warnings: string[];
}

export type LineStatus =
  'ok' | 'unknownCode' | 'unitMismatch' | 'invalidQuantity' | 'duplicate' | 'noCode';

export interface MatchedLine extends SourceLine {
  /** Unique in a report, and unchanged by fixes. */
  id: number;
  /** Null if the line has no usable code. */
  item: ItemSummary | null;
  /** True if the description shares no word with `item`, which suggests a mistyped code. */
  isItemUnrelated: boolean;
}

export interface LineOutcome {
  status: LineStatus;
  /** Sentences for users that explain the status. Empty for `ok`, unless `isItemUnrelated`. */
  reason: string;
  /** True for `ok`, `duplicate`, and a `noCode` line with a description, unit and valid quantity. */
  isImportable: boolean;
}

export type CheckedLine = MatchedLine & LineOutcome;

export interface CheckReport extends SourceRequisition {
  lines: CheckedLine[];
}
