import { isFieldBoundary, isNumeric, isWholeField, type Phrase } from './phrases';
import { hasKind } from './tokens';

function hasWord(phrases: Phrase[]): boolean {
  return phrases.some(phrase => phrase.kind === 'word');
}

/** Returns whether no part of the description stands before the phrase. */
function isLeading(phrases: Phrase[], index: number): boolean {
  return !phrases.slice(0, index).some(phrase => hasKind(phrase, 'word', 'detail'));
}

/** Returns whether the phrase and the next may be one number, as in `1 200 kg`. */
export function startsGroupedNumber(phrases: Phrase[], index: number): boolean {
  const texts = [phrases[index], phrases[index + 1]].map(phrase => phrase?.tokens[0]?.text);
  return hasKind(phrases[index], 'number') && /^\d{1,3} \d{3}$/.test(texts.join(' '));
}

/** Also allows for a space after the decimal or thousands separator: `1. 5 kg`, `1, 200 pcs`. */
function mayBeOneNumber(phrases: Phrase[]): boolean {
  const parts = phrases.filter(phrase => phrase.kind !== 'comma');
  if (parts.length !== 2 || !hasKind(parts[0], 'number')) return false;
  return (
    startsGroupedNumber(parts, 0) ||
    (hasKind(parts[1], 'measure') && /^\d{1,3}$/.test(parts[0]?.tokens[0]?.text ?? ''))
  );
}

/** A number counts if it fills a field (`gloves - 24`) or starts the item (`10 brushes`). */
function isCount(phrases: Phrase[], index: number): boolean {
  const phrase = phrases[index];
  if (phrase?.kind !== 'number') return hasKind(phrase, 'count');
  const isModelNumber =
    /^\d{4,}$/.test(phrase.tokens[0]?.text ?? '') && Number(phrase.tokens[0]?.text) % 100 !== 0;
  if (isModelNumber && hasWord(phrases)) return false;
  // `for hold 3`
  if (hasKind(phrases[index - 1]?.tokens[0], 'for')) return false;
  // `size 41, 42`
  const continuesList =
    hasKind(phrases[index - 1], 'comma', 'conjunction') &&
    hasKind(phrases[index - 2], 'detail', 'number') &&
    hasKind(phrases[index - 2]?.tokens.slice(-1)[0], 'number');
  return isLeading(phrases, index) || (isWholeField(phrases, index) && !continuesList);
}

/** Returns whether the phrase at `index` can only be a size, given the quantity at `quantityIndex`. */
function isSize(phrases: Phrase[], index: number, quantityIndex: number): boolean {
  if (mayBeOneNumber(phrases.slice(index, quantityIndex + 1))) return false;
  if (!isCount(phrases, quantityIndex))
    return hasKind(phrases[index], 'number') && index < quantityIndex;
  if (hasKind(phrases[quantityIndex], 'number') && hasKind(phrases[index], 'measure')) {
    // `cord 25 m - 3`, but not `7 rags 50 kg` or `rags, 50 kg, 10`.
    return index < quantityIndex && !isLeading(phrases, index) && !isWholeField(phrases, index);
  }
  if (index < quantityIndex) return !isLeading(phrases, index);
  // `pipe (50A) x 6 m - 24 m`
  if (hasKind(phrases[quantityIndex]?.tokens.slice(-1)[0], 'measureUnit')) return false;
  // `2 bags 25 kg` and `2 boxes of 100`, but not `x 2 x 12`.
  if (index === quantityIndex + 1)
    return hasKind(phrases[index], 'measure') || hasKind(phrases[index]?.tokens[0], 'of');
  // `4 x paint 5 ltr`, but not `brush 12 pcs rags 5 kg`.
  return !hasWord(phrases.slice(0, quantityIndex)) || !hasWord(phrases.slice(quantityIndex, index));
}

/** In `spanner set 12 pcs, 2 sets` the pieces are the content of the set. */
function isSetContent(phrases: Phrase[], index: number): boolean {
  const texts = [phrases[index - 1], phrases[index]]
    .flatMap(phrase => phrase?.tokens ?? [])
    .map(token => token.text);
  return /^(?:set|kit) \d+ (?:pcs?|pieces?)$/i.test(texts.join(' '));
}

/** In `shackle x 5 crates` the last word may be a unit, so the catalogue's must not be assumed. */
function precedesUnknownUnit(phrases: Phrase[], index: number): boolean {
  return (
    hasKind(phrases[index]?.tokens.slice(-1)[0], 'number') &&
    hasWord(phrases.slice(0, index)) &&
    hasKind(phrases[index + 1], 'word') &&
    isFieldBoundary(phrases[index + 2])
  );
}

/** Returns the phrase that is an item's quantity, or null unless the item has exactly one reading. */
export function chooseQuantity(phrases: Phrase[]): Phrase | null {
  const numericIndexes = [...phrases.keys()].filter(index => isNumeric(phrases[index]));
  const countIndexes = numericIndexes.filter(index => isCount(phrases, index));
  const candidateIndexes =
    countIndexes.length > 0
      ? countIndexes.filter(index => countIndexes.length === 1 || !isSetContent(phrases, index))
      : numericIndexes.filter(index => hasKind(phrases[index], 'measure'));

  const [quantityIndex] = candidateIndexes;
  if (quantityIndex === undefined || candidateIndexes.length > 1) return null;
  const isCertain =
    !precedesUnknownUnit(phrases, quantityIndex) &&
    numericIndexes.every(index => index === quantityIndex || isSize(phrases, index, quantityIndex));
  return isCertain ? (phrases[quantityIndex] ?? null) : null;
}
