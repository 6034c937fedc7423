import type { Alternative } from './clauses';
import { formatUnitTerm, type Size } from './sizes';
import { getSingular } from './words';

type Spelling = Omit<Alternative, 'weight'>;

/** Valves are rated `5K` or `5KG`, and lifting gear `5T` or `5TON`. */
const RATING_UNITS = new Map([
  ['k', 'kg'],
  ['kg', 'kg'],
  ['kgf', 'kg'],
  ['t', 'ton'],
  ['ton', 'ton'],
]);

const FOOTWEAR_WORDS = ['boot', 'gumboot', 'sandal', 'shoe', 'slipper', 'wellington'];
const EU_SHOE_SIZE = /^(?:3[5-9]|4\d)$/;
const EU_SIZES_PER_CM = 1.5;
/** An EU size measures the last, which is this much longer than the foot. */
const TOE_ALLOWANCE_CM = 1.5;

const PIPING_WORDS = ['cock', 'elbow', 'flange', 'pipe', 'reducer', 'tee', 'valve'];

const ROPE_WORDS = ['hawser', 'rope'];
const DIAMETER_MM_PER_CIRCUMFERENCE_INCH = 8;
const EIGHTHS = ['', '1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];

function hasAnyWord(typedWords: string[], singulars: string[]): boolean {
  return typedWords.some(word => singulars.includes(getSingular(word)));
}

export function getRatingUnit({ suffix, unit }: Size): string | undefined {
  return RATING_UNITS.get(unit ?? suffix?.text ?? '');
}

/** Returns the long and short spelling of a rating, or nothing if `size` is not one. */
export function listRatingSpellings(size: Size): Spelling[] {
  const { number } = size;
  const ratingUnit = getRatingUnit(size);
  if (!ratingUnit) return [];
  const letter = ratingUnit.charAt(0);
  const namePattern = new RegExp(`(?<![\\d.])${number.text} ?${letter}(?![a-z])`, 'i');
  return [
    { terms: [formatUnitTerm(number.text, ratingUnit)] },
    { terms: [number.text, letter], namePattern },
  ];
}

/** Returns the foot length to the nearest 0.5 cm, if `size` is an EU size of footwear. */
export function getFootLengthCm({ number, unit }: Size, typedWords: string[]): number | undefined {
  if (unit || !EU_SHOE_SIZE.test(number.text) || !hasAnyWord(typedWords, FOOTWEAR_WORDS)) return;
  return Math.round((Number(number.text) / EU_SIZES_PER_CM - TOE_ALLOWANCE_CM) * 2) / 2;
}

/** In piping, `50A` is not a current but the Japanese spelling of a 50 mm nominal bore. */
export function isPiping(typedWords: string[]): boolean {
  return hasAnyWord(typedWords, PIPING_WORDS);
}

/** The inches of a fibre rope are its circumference, so they do not convert as a length. */
export function isFibreRope(typedWords: string[]): boolean {
  return hasAnyWord(typedWords, ROPE_WORDS) && !typedWords.includes('wire');
}

/** Returns the spellings of the circumference for a diameter: `24mm` gives `3"CIR`. */
export function listCircumferenceSpellings({ number, unit = 'mm' }: Size): Spelling[] {
  const diameterMm = Number(number.text);
  if (unit !== 'mm' || !Number.isInteger(diameterMm) || diameterMm === 0) return [];
  const wholeInches = Math.floor(diameterMm / DIAMETER_MM_PER_CIRCUMFERENCE_INCH);
  const fraction = EIGHTHS[diameterMm % DIAMETER_MM_PER_CIRCUMFERENCE_INCH];
  const inches = [wholeInches, fraction].filter(Boolean).join('-');
  const namePattern = new RegExp(`(?<![\\d./-])${inches}"? ?cir`, 'i');
  // The tokenizer reads `CIRX200MTR` as the word `cirx` and a length.
  return ['cir', 'cirx'].map(word => ({ terms: [inches, word], namePattern }));
}
