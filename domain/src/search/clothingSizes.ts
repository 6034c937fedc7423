import type { Clause } from './clauses';

/** Each row spells one size. Japanese sizes count the letter L. */
const SPELLING_GROUPS = [
  ['xl', 'll'],
  ['xxl', '2xl', 'lll'],
  ['xxxl', '3xl', 'llll'],
  ['xxxxl', '4xl'],
];

/** Matches each clothing size in normalised text. */
export const CLOTHING_SIZES = new RegExp(`\\b(?:${SPELLING_GROUPS.flat().join('|')})\\b`, 'g');

export function isClothingSize(word: string): boolean {
  return SPELLING_GROUPS.some(spellings => spellings.includes(word));
}

/** Returns a clause for each clothing size in `normalizedQuery`. */
export function createClothingClauses(normalizedQuery: string): Clause[] {
  const typedSizes: string[] = normalizedQuery.match(CLOTHING_SIZES) ?? [];
  return SPELLING_GROUPS.filter(spellings => spellings.some(size => typedSizes.includes(size))).map(
    spellings => ({
      kind: 'size',
      weight: 1,
      alternatives: spellings.map(spelling => ({
        terms: spelling.split(/(?<=\d)/),
        weight: 1,
        // `4XL` has the term `xl` too.
        namePattern: new RegExp(`\\b${spelling}\\b`, 'i'),
      })),
    }),
  );
}
