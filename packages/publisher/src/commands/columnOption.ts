import { InvalidArgumentError } from 'commander';

type ColumnNames<Field extends string> = Partial<Record<Field, string>>;

/** Returns a parser for the repeatable option `--column FIELD=COLUMN`. */
export function createColumnOptionParser<Field extends string>(
  fields: readonly Field[],
): (text: string, columnNames?: ColumnNames<Field>) => ColumnNames<Field> {
  return (text, columnNames = {}) => {
    const [fieldText = '', ...nameParts] = text.split('=');
    const field = fields.find(
      candidate => candidate.toLowerCase() === fieldText.trim().toLowerCase(),
    );
    const name = nameParts.join('=').trim();
    if (!field || name === '') {
      throw new InvalidArgumentError(
        `Expected FIELD=HEADER, where FIELD is one of ${fields.join(', ')}.`,
      );
    }
    if (field in columnNames) throw new InvalidArgumentError(`The field ${field} is named twice.`);
    return { ...columnNames, [field]: name };
  };
}
