import { isInchFraction, type Size } from './sizes';
import { getFootLengthCm, isFibreRope, isPiping } from './tradeSizes';

/** A number and the index spelling of its unit. */
type Quantity = [value: number, unit: string];

/** Each unit's equivalent in another unit. Tool and brush sizes round an inch to 25 mm. */
const CONVERSIONS: [fromUnit: string, toUnit: string, factor: number][] = [
  ['inch', 'mm', 25],
  ['inch', 'mm', 25.4],
  ['cm', 'mm', 10],
  ['mtr', 'mm', 1000],
  ['ltr', 'ml', 1000],
  ['kg', 'grm', 1000],
  ['ton', 'kg', 1000],
  ['mpa', 'bar', 10],
];

/** Pipe sizes in inches whose nominal bore in millimetres is not 25 times as much. */
const NOMINAL_BORES = new Map([
  [0.5, 15],
  [0.75, 20],
  [1.25, 32],
  [1.5, 40],
  [2.5, 65],
  [3, 80],
]);
/** `DN50` and `NB50` are a nominal bore of 50 mm. */
const NOMINAL_BORE_LABELS = ['dn', 'nb'];

const FRACTION = /^(?:(\d+)-)?(\d+)\/(\d+)$/;
/** A fraction, or else a number or a range. */
const NAME_SIZE = /(?:\d+-)?\d\d?\/\d\d?(?!\d)|\d+(?:\.\d+)?(?:-\d+(?:\.\d+)?)?/g;

/** Returns NaN if `numberText` is not a decimal, a fraction or a mixed number. */
function parseNumber(numberText: string): number {
  const fraction = numberText.includes('/') && FRACTION.exec(numberText);
  return fraction
    ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
    : Number(numberText);
}

/** `12"` is 300 mm, 304.8 mm and 305 mm. */
function convertUnits(size: Size): Quantity[] {
  const { number, label } = size;
  const unit = size.unit ?? (isInchFraction(number.text) ? 'inch' : undefined);
  const value = parseNumber(number.text);
  if (label && NOMINAL_BORE_LABELS.includes(label.text)) return [[value, 'mm']];

  const quantities: Quantity[] = [];
  for (const [fromUnit, toUnit, factor] of CONVERSIONS) {
    if (unit === toUnit) quantities.push([value / factor, fromUnit]);
    if (unit !== fromUnit) continue;
    const convertedValue = Number((value * factor).toFixed(1));
    quantities.push([convertedValue, toUnit], [Math.round(convertedValue), toUnit]);
  }
  const nominalBore = unit === 'inch' && NOMINAL_BORES.get(value);
  return nominalBore ? [...quantities, [nominalBore, 'mm']] : quantities;
}

/** Returns `size` in the other units that a name may use for the product in `typedWords`. */
export function convertSize(size: Size, typedWords: string[]): Quantity[] {
  const footLengthCm = getFootLengthCm(size, typedWords);
  if (footLengthCm) return [[footLengthCm, 'cm']];
  if (isFibreRope(typedWords)) return [];
  const quantities = convertUnits(size);
  if (!isPiping(typedWords)) return quantities;

  const value = parseNumber(size.number.text);
  if (size.unit === 'amp') return [[value, 'mm']];
  const boresMm =
    size.unit === 'mm' || size.label?.text === 'a'
      ? [value]
      : quantities.filter(([, unit]) => unit === 'mm').map(([boreMm]) => boreMm);
  return [...quantities, ...boresMm.map((boreMm): Quantity => [boreMm, 'amp'])];
}

/** Returns the numbers that a name may have for `size`. Most names are in millimetres. */
export function listSizeValues(size: Size, typedWords: string[]): number[] {
  const metricSize = convertSize(size, typedWords).find(
    ([, unit]) => unit === 'mm' || (unit === 'cm' && !size.unit),
  );
  const value = parseNumber(size.number.text);
  return metricSize ? [value, metricSize[0]] : [value];
}

/** Returns 1 if `typedValue` is `nameSize` or inside that range, and otherwise their ratio. */
function compareWithNameSize(typedValue: number, nameSize: string): number {
  const minValue = parseNumber(nameSize) || parseFloat(nameSize);
  if (typedValue < minValue) return typedValue / minValue;
  const maxValue = Number(nameSize.slice(nameSize.indexOf('-') + 1)) || minValue;
  return Math.min(1, Math.max(minValue, maxValue) / typedValue);
}

/** Returns from 0 to 1 how near `name` is to the typed sizes, each given by `listSizeValues`. */
export function getSizeSimilarity(name: string, typedSizes: number[][]): number {
  if (typedSizes.length === 0) return 0;
  const nameSizes = name.match(NAME_SIZE) ?? [];
  let ratioSum = 0;
  for (const typedValues of typedSizes) {
    let bestRatio = 0;
    for (const typedValue of typedValues) {
      for (const nameSize of nameSizes) {
        const ratio = compareWithNameSize(typedValue, nameSize);
        if (ratio > bestRatio) bestRatio = ratio;
      }
    }
    ratioSum += bestRatio;
  }
  return ratioSum / typedSizes.length;
}
