const IMO_NUMBER = /^(?:IMO(?: ?No| number)?)?[\s:.#-]*([1-9]\d{6})$/i;
const DIGIT_WEIGHTS = [7, 6, 5, 4, 3, 2];

/** Returns the seven digits of a ship's IMO number, or null if the format or check digit is wrong. */
export function parseImoNumber(text: string): string | null {
  const digits = IMO_NUMBER.exec(text.normalize('NFKC').trim())?.[1];
  if (!digits) return null;

  const weightedSum = DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  return digits.endsWith(String(weightedSum % 10)) ? digits : null;
}
