/** The fields whose columns a user can choose. Other fields are found only by their headings. */
export const COLUMN_FIELDS = ['code', 'description', 'unit', 'quantity'] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The column index of each field, or null if the table has no such column. */
export type ColumnChoice = Record<ColumnField, number | null>;

export interface TableChoice {
  tableIndex: number;
  /** An absent field is found by its heading. */
  choice: Partial<ColumnChoice>;
}

/** Earlier choices by `TablePreview.headingsKey`. */
export type SavedChoices = Record<string, ColumnChoice>;

export interface ReadOptions {
  /** The tables to read. By default, those that hold items are read. */
  tables?: TableChoice[];
  savedChoices?: SavedChoices;
}

export interface ColumnPreview {
  /** The value for a `ColumnChoice`. */
  index: number;
  letters: string;
  /** Empty if the column has none. */
  heading: string;
  /** One text for each of `TablePreview.rowNumbers`. */
  texts: string[];
}

/** A sheet, or one part of a sheet that has several layouts. It is valid as a `TableChoice`. */
export interface TablePreview {
  tableIndex: number;
  sheetName: string | null;
  title: string;
  /** True if the table is read with the given `ReadOptions`. */
  isSelected: boolean;
  /** The first rows below the headings. */
  rowNumbers: number[];
  /** The columns that have a heading or a value. */
  columns: ColumnPreview[];
  /** The chosen or saved columns, or else a guess from the headings and values. */
  choice: ColumnChoice;
  /** Equal for tables with the same headings in the same order. Null for a table without headings. */
  headingsKey: string | null;
}

/** Returns a sentence for users if no lines can be read with `choice`, or else null. */
export function getChoiceError(choice: Partial<ColumnChoice>): string | null {
  if (choice.code === null && choice.description === null) {
    return 'Choose a column for the code or the description.';
  }
  for (const field of COLUMN_FIELDS) {
    const firstField = COLUMN_FIELDS.find(other => choice[other] === choice[field]);
    if (typeof choice[field] === 'number' && firstField !== field) {
      return `The ${firstField} and the ${field} need different columns.`;
    }
  }
  return null;
}

/** Returns `choice` with `field` in a column, which any other field then gives up. */
export function assignColumn(
  choice: ColumnChoice,
  field: ColumnField,
  columnIndex: number | null,
): ColumnChoice {
  const previousField = COLUMN_FIELDS.find(other => choice[other] === columnIndex) ?? field;
  return { ...choice, [previousField]: null, [field]: columnIndex };
}

/** Returns the entries to add to the saved choices once the user has confirmed `previews`. */
export function createSavedChoices(previews: TablePreview[]): SavedChoices {
  return Object.fromEntries(
    previews.flatMap(({ headingsKey, choice }) => (headingsKey ? [[headingsKey, choice]] : [])),
  );
}
