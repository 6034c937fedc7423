import type { TableLimits } from '../limits';
import type { Sheet } from '../sheet';

export interface WorkbookOptions {
  limits: TableLimits;
  /** By default, a hidden sheet is returned without its rows. */
  includesHiddenSheets?: boolean;
}

export interface WorkbookContent {
  sheets: Sheet[];
  /** Sentences for users about hidden or struck-through text that the format does not reveal. */
  warnings: string[];
}
