import type { CatalogueDb, Item, ItemSummary, NameRangeQuery } from '../catalogue/types';
import { COLOURS } from '../search/words';
import { isKnownUnit } from '../units';
import {
  isAccessoryName,
  isClothingTerm,
  listMissingTerms,
  listSubstrings,
  listUnlistedTerms,
  parseTerms,
  type Term,
} from './descriptionTerms';
import type { DescriptionMismatch } from './types';

/** A description, and those of its terms that the name of its coded item lacks. */
export interface Comparison {
  description: string;
  item: Item;
  terms: Term[];
  missingTerms: Term[];
}

/** The usual error is a code from another row of the same page. */
const MAX_CODE_DISTANCE = 40;

/** Returns null if there is nothing to compare. */
export function compareDescription(description: string, item: Item): Comparison | null {
  if (description === '' || description.toLowerCase() === item.name.toLowerCase()) return null;
  const listedTerms = parseTerms(description);
  // One code often covers all sizes of a garment.
  const ignoresClothingSize =
    listedTerms.some(isClothingTerm) && !parseTerms(item.name).some(isClothingTerm);
  const terms = ignoresClothingSize
    ? listedTerms.filter(term => !isClothingTerm(term))
    : listedTerms;
  return { description, item, terms, missingTerms: listMissingTerms(terms, item.name) };
}

/** Returns whether the item's name or its own description has any word of the description. */
export function hasSharedWord({ item, terms, missingTerms }: Comparison): boolean {
  const words = terms.filter(term => term.kind === 'word' && term.text.length > 1);
  return (
    words.some(word => !missingTerms.includes(word)) ||
    listMissingTerms(words, item.description).length < words.length
  );
}

function listTexts(terms: Term[]): string[] {
  return [...new Set(terms.map(term => term.text))];
}

/** Finds a neighbour that has every term that the coded item shares with the description, and more. */
function findBetterNeighbour(
  { description, item, terms, missingTerms }: Comparison,
  neighbours: ItemSummary[],
): DescriptionMismatch | null {
  if (neighbours.length === 0) return null;
  const sharedSubstrings = terms.filter(term => !missingTerms.includes(term)).map(listSubstrings);
  const [best] = neighbours
    .filter(neighbour => {
      const name = neighbour.name.toLowerCase();
      return sharedSubstrings.every(substrings => substrings.some(text => name.includes(text)));
    })
    .map(neighbour => ({ neighbour, remainingTerms: listMissingTerms(terms, neighbour.name) }))
    .filter(
      ({ remainingTerms }) =>
        remainingTerms.length < missingTerms.length &&
        remainingTerms.every(term => missingTerms.includes(term)),
    )
    .map(candidate => ({
      ...candidate,
      // In `100mm x 12` the number without a unit may be the quantity, so it counts for less.
      penalty:
        candidate.remainingTerms.length +
        candidate.remainingTerms.filter(term => term.units.length > 0).length,
      unlistedCount: listUnlistedTerms(candidate.neighbour.name, `${item.name}, ${description}`)
        .length,
    }))
    .sort(
      (first, second) =>
        first.penalty - second.penalty || first.unlistedCount - second.unlistedCount,
    );
  if (!best) return null;
  return {
    listedWords: listTexts(missingTerms.filter(term => !best.remainingTerms.includes(term))),
    catalogueWords: listTexts(listUnlistedTerms(item.name, best.neighbour.name)),
    fittingItem: best.neighbour,
  };
}

/** Finds an item that the description names exactly, when the coded item is a variant: `W/HOLDER`. */
function findPlainNeighbour(
  { description, item, terms, missingTerms }: Comparison,
  adjacentItems: ItemSummary[],
): DescriptionMismatch | null {
  const fittingItem = adjacentItems.find(
    ({ name }) =>
      name.length < item.name.length &&
      listMissingTerms(terms, name).every(term => missingTerms.includes(term)) &&
      listUnlistedTerms(name, description).length === 0,
  );
  const variantTerms = fittingItem ? listUnlistedTerms(item.name, description) : [];
  if (!fittingItem || variantTerms.length === 0) return null;
  return { listedWords: [], catalogueWords: listTexts(variantTerms), fittingItem };
}

function isProperty(term: Term): boolean {
  return COLOURS.has(term.text) || isClothingTerm(term) || term.units.length > 0;
}

/** Returns whether the terms are values of one property, as two colours are. */
function areAlternatives(firstTerm: Term, secondTerm: Term): boolean {
  if (COLOURS.has(firstTerm.text)) return COLOURS.has(secondTerm.text);
  if (isClothingTerm(firstTerm)) return isClothingTerm(secondTerm);
  return firstTerm.units.some(unit => unit === secondTerm.units[0]);
}

/** Finds a colour or size for which the name states another, even if no item has the listed one. */
function findContradiction({
  description,
  item,
  terms,
  missingTerms,
}: Comparison): DescriptionMismatch | null {
  // Beside a size that agrees, another size in that unit is a further dimension.
  const suspectTerms = missingTerms.filter(
    term =>
      isProperty(term) &&
      terms.every(other => missingTerms.includes(other) || !areAlternatives(term, other)),
  );
  if (suspectTerms.length === 0) return null;
  const nameTerms = listUnlistedTerms(item.name, description).filter(nameTerm =>
    suspectTerms.some(term => areAlternatives(term, nameTerm)),
  );
  if (nameTerms.length === 0) return null;
  return {
    listedWords: listTexts(
      suspectTerms.filter(term => nameTerms.some(nameTerm => areAlternatives(term, nameTerm))),
    ),
    catalogueWords: listTexts(nameTerms),
    fittingItem: null,
  };
}

/** Finds an item that shares no word with the description, or is an accessory: `GUN FOR SEALANT`. */
function findOtherProduct(comparison: Comparison): DescriptionMismatch | null {
  const { description, item, terms } = comparison;
  if (hasSharedWord(comparison) && !isAccessoryName(item.name, description)) return null;

  // A description in another script, or of only a size or colour, names no product.
  const productWords = terms.filter(
    term => /^[a-z]{3}/.test(term.text) && !isProperty(term) && !isKnownUnit(term.text),
  );
  return productWords.length > 0
    ? { listedWords: listTexts(productWords), catalogueWords: [], fittingItem: null }
    : null;
}

function createQuery({ code }: Item, distance: number, substrings: string[]): NameRangeQuery {
  return {
    firstCodeNumber: Number(code) - distance,
    lastCodeNumber: Number(code) + distance,
    substrings,
  };
}

/** Returns each comparison's mismatch, or null if the description only adds detail. */
export async function findMismatches(
  comparisons: Comparison[],
  catalogue: CatalogueDb,
): Promise<(DescriptionMismatch | null)[]> {
  const neighbourLists = await catalogue.findItemsInRanges(
    comparisons.map(({ item, missingTerms }) =>
      createQuery(item, MAX_CODE_DISTANCE, missingTerms.flatMap(listSubstrings)),
    ),
  );
  const adjacentLists = await catalogue.findItemsInRanges(
    comparisons.map(({ item }) => createQuery(item, 1, [''])),
  );
  return comparisons.map(
    (comparison, index) =>
      findBetterNeighbour(comparison, neighbourLists[index] ?? []) ??
      findPlainNeighbour(comparison, adjacentLists[index] ?? []) ??
      findOtherProduct(comparison) ??
      findContradiction(comparison),
  );
}
