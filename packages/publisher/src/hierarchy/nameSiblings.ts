import { groupBy } from '@forepeak/domain/collections';

import { describeGroup } from './describeGroup';
import { isWord, type Token } from './nameTokens';
import type { ParsedName } from './parseName';
import { findSharedWords, joinTokens } from './sharedWords';

const MAX_QUALIFIER_TOKEN_COUNT = 3;

interface Sibling {
  name: string;
  itemNames: ParsedName[];
}

/** Returns, for each of several siblings with one name, text that distinguishes it, or ''. */
type QualifierFinder = (siblings: Sibling[]) => string[];

function isDescriptive(token: Token): boolean {
  return isWord(token) || token.kind === 'specification';
}

/** Finds what a sibling's items share and not all of the others do: "F7301 5 kg". */
function findDistinctTokens(siblings: Sibling[]): string[] {
  const groups = siblings.map(sibling => findSharedWords(sibling.itemNames));
  const isSharedByAll = (token: Token): boolean =>
    groups.every(group => group.sharedKeys.has(token.key));
  return groups.map(({ sharedKeys, typicalName }) => {
    const tokens = typicalName?.tokens.filter(
      token => isDescriptive(token) && sharedKeys.has(token.key) && !isSharedByAll(token),
    );
    return joinTokens([...new Set(tokens)].slice(0, MAX_QUALIFIER_TOKEN_COUNT));
  });
}

/** Returns the first size, or else word, that `name` has and `otherName` lacks. */
function findVariant(name?: ParsedName, otherName?: ParsedName): string | undefined {
  const tokens = name?.tokens.filter(token => !otherName?.keys.includes(token.key)) ?? [];
  return (tokens.find(token => token.kind === 'specification') ?? tokens.find(isWord))?.text;
}

/** Finds the first and last variant of each sibling: "M6 x 20 mm to M12 x 90 mm". */
function findVariantRanges(siblings: Sibling[]): string[] {
  return siblings.map(({ itemNames }) => {
    const { typicalNames } = findSharedWords(itemNames);
    const firstVariant = findVariant(typicalNames[0], typicalNames.at(-1));
    const lastVariant = findVariant(typicalNames.at(-1), typicalNames[0]);
    return firstVariant && lastVariant ? `${firstVariant} to ${lastVariant}` : '';
  });
}

function listPartNumbers(siblings: Sibling[]): string[] {
  return siblings.map((_, index) => `part ${index + 1}`);
}

const QUALIFIER_FINDERS: QualifierFinder[] = [
  findDistinctTokens,
  findVariantRanges,
  listPartNumbers,
];

/** "Globe and angle valve" and "Angle and globe valves" do not distinguish two groups. */
function getComparisonKey(name: string): string {
  return name
    .replace(/s\b/g, '')
    .split(/[\s,:]+/)
    .sort()
    .join(' ');
}

/** Derives a distinct name for each of the item groups that one list shows. */
export function nameSiblings(groups: ParsedName[][]): string[] {
  const siblings = groups.map(itemNames => ({ name: describeGroup(itemNames), itemNames }));

  for (const findQualifiers of QUALIFIER_FINDERS) {
    for (const duplicates of groupBy(siblings, sibling =>
      getComparisonKey(sibling.name),
    ).values()) {
      const qualifiers = duplicates.length > 1 ? findQualifiers(duplicates) : [];
      if (new Set(qualifiers.map(getComparisonKey)).size < 2) continue;
      duplicates.forEach((sibling, index) => {
        if (qualifiers[index]) sibling.name += `, ${qualifiers[index]}`;
      });
    }
  }
  return siblings.map(({ name }) => name.replace(/^./u, letter => letter.toUpperCase()));
}
