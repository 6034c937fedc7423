import type { ItemSummary } from '../catalogue/types';
import type { RequisitionHeader } from '../requisition/schema';
import type { Row, RowLocation } from '../table/sheet';

/** Why a quantity's text gives no number. */
export type NumberError =
  'empty' | 'notANumber' | 'thousandsSeparator' | 'conflictingUnit' | 'ambiguous';

/** One way to read an ambiguous quantity. */
export interface QuantityReading {
  quantity: number;
  /** Empty if the text states none. */
  unit: string;
  /** The words that are read this way, such as `4 x 25 kg`. */
  sourceText: string;
  /** The line's description under this reading. */
  description: string;
}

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
  /** Present if `quantityError` is `ambiguous`. */
  readings?: QuantityReading[];
  /** True if a message gives the quantity with no unit, `x` or label, so that it may be a size. */
  isBareNumber?: boolean;
  /** A sentence for users, if the row was left out although it reads as an item. */
  skipReason?: string;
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
  /** A sentence for users about what the source's format cannot show. */
  formatNote?: string;
}

export type LineStatus =
  | 'ok'
  | 'unknownCode'
  | 'descriptionMismatch'
  | 'itemWarning'
  | 'unitMismatch'
  | 'invalidQuantity'
  | 'duplicate'
  | 'noCode';

/** How a line's description contradicts the item of its code. */
export interface DescriptionMismatch {
  /** The description's words and sizes that the item lacks, in lower case. It may be empty. */
  listedWords: string[];
  /** What the item's name has in their place. It may be empty. */
  catalogueWords: string[];
  /** An item with a nearby code that agrees with more of the description. */
  fittingItem: ItemSummary | null;
}

export interface MatchedLine extends SourceLine {
  /** Unique in a report, and unchanged by fixes. */
  id: number;
  /** Null if the line has no usable code. */
  item: ItemSummary | null;
  /** Null if the description agrees with `item`, or the user has chosen `item`. */
  mismatch: DescriptionMismatch | null;
  /** The code of the item that the user has kept despite its warning. */
  acceptedCode?: string;
}

export interface LineOutcome {
  status: LineStatus;
  /** Sentences for users that explain the status. Empty for `ok`. */
  reason: string;
  /** True for `ok`, a `duplicate` that can be merged, and a complete `noCode` line. */
  isImportable: boolean;
}

export type CheckedLine = MatchedLine & LineOutcome;

export interface CheckReport extends SourceRequisition {
  lines: CheckedLine[];
  /** The skipped rows that may be items. A report's `skippedRows` holds only the others. */
  possibleLines: CheckedLine[];
  /** The lines that the user has left out. */
  omittedLines: CheckedLine[];
}

/** Absent fields stay as they are. */
export interface LineFix {
  /** The item that the user has chosen or confirmed, or null for a non-catalogue line. */
  item?: ItemSummary | null;
  acceptedCode?: string;
  quantity?: number;
  /** Choosing an item never changes a stated unit: only this field does. */
  unit?: string;
  description?: string;
}

export interface LineChange {
  lineId: number;
  fix: LineFix;
}
