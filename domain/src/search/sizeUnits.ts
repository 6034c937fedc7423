export const INCH_MARK = '"';

/**
 * The units of sizes and ratings in item text. The first spelling is the one in the index. A
 * one-letter spelling must be its first letter, because a query searches that letter as a prefix.
 */
const UNIT_SPELLINGS: [string, ...string[]][] = [
  ['mm', 'millimeter', 'millimeters', 'millimetre', 'millimetres'],
  ['cm', 'centimeter', 'centimeters', 'centimetre', 'centimetres'],
  ['mtr', 'm', 'mtrs', 'meter', 'meters', 'metre', 'metres'],
  ['inch', INCH_MARK, 'in', 'inches'],
  ['ft', 'feet', 'foot'],
  ['mg'],
  ['grm', 'g', 'gm', 'gms', 'gr', 'grms', 'gram', 'grams'],
  ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
  ['ton', 'tons', 'tonne', 'tonnes'],
  ['lb', 'lbs'],
  ['oz'],
  ['ml', 'cc'],
  ['ltr', 'l', 'lt', 'ltrs', 'liter', 'liters', 'litre', 'litres'],
  ['volt', 'v', 'volts'],
  ['watt', 'w', 'watts'],
  ['kw'],
  ['amp', 'a', 'amps', 'ampere', 'amperes'],
  ['ah'],
  ['hz'],
  ['bar'],
  ['psi'],
  ['mpa'],
  ['deg', 'degree', 'degrees'],
];

const UNITS_BY_SPELLING = new Map(
  UNIT_SPELLINGS.flatMap(spellings => spellings.map(spelling => [spelling, spellings[0]] as const)),
);

/** Returns the index spelling of the unit that `word` spells in full. */
export function getSizeUnit(word: string): string | undefined {
  return UNITS_BY_SPELLING.get(word);
}

/** Like `getSizeUnit`, but one letter stays a prefix: `10m` may be the start of `10mm`. */
export function getQueryUnit(word: string): string | undefined {
  const unit = getSizeUnit(word);
  return word.length === 1 && unit?.startsWith(word) ? word : unit;
}

/** Returns the units that have a spelling starting with `prefix`. */
export function listUnitCompletions(prefix: string): string[] {
  return UNIT_SPELLINGS.filter(spellings =>
    spellings.some(spelling => spelling.startsWith(prefix)),
  ).map(spellings => spellings[0]);
}
