import { isStopWord } from '../../search/words';
import { isNumeric, isPunctuation, type Phrase, type PhraseKind } from './phrases';
import { chooseQuantity } from './quantityChoice';
import { hasKind } from './tokens';
import { CORRESPONDENCE_WORDS, HEADING_WORDS } from './vocabulary';

export function hasPhrase(phrases: Phrase[], kind: PhraseKind): boolean {
  return phrases.some(phrase => phrase.kind === kind);
}

function getWord({ kind, tokens }: Phrase): string {
  return kind === 'word' ? (tokens[0]?.text.toLowerCase() ?? '') : '';
}

export function isCorrespondenceWord(phrase: Phrase): boolean {
  return isStopWord(getWord(phrase)) || CORRESPONDENCE_WORDS.has(getWord(phrase));
}

/** Returns whether a word may name a product. */
export function hasProductWord(phrases: Phrase[]): boolean {
  return phrases.some(
    phrase =>
      !/^[a-z]?$/.test(getWord(phrase)) &&
      !isCorrespondenceWord(phrase) &&
      !HEADING_WORDS.has(getWord(phrase)),
  );
}

function splitBefore(phrases: Phrase[], isStart: (index: number) => boolean): Phrase[][] {
  const startIndexes = [...phrases.keys()].filter(index => index === 0 || isStart(index));
  return startIndexes.map((startIndex, index) =>
    phrases.slice(startIndex, startIndexes[index + 1]),
  );
}

/** `clause` starts with a comma or a conjunction. */
function startsItem(clause: Phrase[], item: Phrase[]): boolean {
  if (hasPhrase(clause, 'code') && hasPhrase(item, 'code')) return true;
  const hasSubject = (phrases: Phrase[]): boolean =>
    hasPhrase(phrases, 'code') || hasProductWord(phrases);
  const itemQuantity = hasSubject(item) && hasSubject(clause) && chooseQuantity(item);
  if (!itemQuantity) return false;

  const clauseQuantity = chooseQuantity(clause);
  // `gloves x 24 and some rags`, but not `24 nuts and bolts`.
  if (!clauseQuantity) {
    return hasKind(clause[0], 'conjunction') && !hasKind(item[item.length - 1], 'word', 'detail');
  }
  if (!hasPhrase(item, 'code') || hasKind(clause[0], 'conjunction')) return true;
  // The measure may be a size in `350110 hose 50 m, reinforced 2 coils` and `250110 x 4, paint 5 ltr`.
  return clauseQuantity.kind === 'measure' ? hasProductWord(item) : itemQuantity.kind !== 'measure';
}

/** Splits `190210 x 24 230410 x 6`. If a number comes first, each may belong to either neighbour. */
function splitAtCodes(phrases: Phrase[]): Phrase[][] {
  const firstCodeIndex = phrases.findIndex(phrase => phrase.kind === 'code');
  const items = splitBefore(
    phrases,
    index => index > firstCodeIndex && hasKind(phrases[index], 'code'),
  );
  if (items.length === 1 || !phrases.slice(0, firstCodeIndex).some(isNumeric)) return items;
  const uncertainPhrases = phrases.map((phrase): Phrase =>
    isNumeric(phrase) ? { ...phrase, kind: 'dimension' } : phrase,
  );
  return splitBefore(uncertainPhrases, index => hasKind(phrases[index - 1], 'code')).filter(
    item => !item.every(isPunctuation),
  );
}

/** Splits a line's phrases into items, each with at most one code. */
export function splitItems(phrases: Phrase[]): Phrase[][] {
  const items: Phrase[][] = [];
  for (const clause of splitBefore(phrases, index =>
    hasKind(phrases[index], 'comma', 'conjunction'),
  )) {
    const item = items[items.length - 1];
    if (item && !startsItem(clause, item)) item.push(...clause);
    else items.push(clause);
  }
  return items.flatMap(splitAtCodes);
}
