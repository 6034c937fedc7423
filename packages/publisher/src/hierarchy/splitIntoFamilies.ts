import { splitIntoRuns } from '@forepeak/domain/collections';

import type { ParsedName } from './parseName';

/** The words of one name weigh 1 in total, so a new family must explain more than one item. */
const FAMILY_COST = 1.7;
/** The cost of a family that starts where one size series ends and another begins. */
const SERIES_BOUNDARY_COST = 0.7;
const MIN_SERIES_LENGTH = 4;
const HEAD_WORD_WEIGHT = 0.3;
const MODEL_WEIGHT = 0.08;
const MAX_WEIGHTED_WORD_COUNT = 8;

interface NamedItem {
  parsedName: ParsedName;
}

/** Consecutive items whose names differ only in their sizes. They are never separated. */
interface SizeSeries<Item> {
  items: Item[];
  weightsByWord: Map<string, number>;
}

interface WordTotal {
  itemCount: number;
  weight: number;
}

function haveSameWords(
  { parsedName: first }: NamedItem,
  { parsedName: second }: NamedItem,
): boolean {
  return (
    first.words.length === second.words.length &&
    first.words.every((word, index) => word.key === second.words[index]?.key)
  );
}

function getFirstSpecification({ parsedName }: NamedItem): string | undefined {
  return parsedName.tokens.find(token => token.kind === 'specification')?.key;
}

/** The head word weighs most, and each later word less than the one before it. */
function getWordWeights({ words, headWord }: ParsedName): Map<string, number> {
  const keys = [...new Set(words.map(word => word.key))].slice(0, MAX_WEIGHTED_WORD_COUNT);
  const getRawWeight = (index: number): number => 1 / (index + 2);
  const scale =
    (1 - HEAD_WORD_WEIGHT) / keys.reduce((sum, _, index) => sum + getRawWeight(index), 0);
  return new Map(
    keys.map((key, index) => [
      key,
      getRawWeight(index) * scale + (key === headWord?.key ? HEAD_WORD_WEIGHT : 0),
    ]),
  );
}

/** Splits items with the same words by their model or grade, if each has a series of sizes. */
function createSeries<Item extends NamedItem>(items: [Item, ...Item[]]): SizeSeries<Item>[] {
  const weightsByWord = getWordWeights(items[0].parsedName);
  const models = splitIntoRuns(
    items,
    (previous, next) => getFirstSpecification(previous) === getFirstSpecification(next),
  );
  if (models.length === 1 || items.length < models.length * MIN_SERIES_LENGTH)
    return [{ items, weightsByWord }];

  return models.map(modelItems => ({
    items: modelItems,
    weightsByWord: new Map(weightsByWord).set(
      getFirstSpecification(modelItems[0]) ?? '',
      MODEL_WEIGHT,
    ),
  }));
}

function getFamilyCost(...adjacentSeries: (SizeSeries<unknown> | undefined)[]): number {
  const isSeriesBoundary = adjacentSeries.every(
    series => series && series.items.length >= MIN_SERIES_LENGTH,
  );
  return isSeriesBoundary ? SERIES_BOUNDARY_COST : FAMILY_COST;
}

function addSeries(totals: Map<string, WordTotal>, series: SizeSeries<unknown>): void {
  for (const [key, weight] of series.weightsByWord) {
    let total = totals.get(key);
    if (!total) {
      total = { itemCount: 0, weight: 0 };
      totals.set(key, total);
    }
    total.itemCount += series.items.length;
    total.weight += weight * series.items.length;
  }
}

/** Charges each word's mean weight for every item that disagrees with the majority about it. */
function getMismatchCost(totals: Map<string, WordTotal>, familySize: number): number {
  let cost = 0;
  for (const { itemCount, weight } of totals.values()) {
    cost += (weight / itemCount) * Math.min(itemCount, familySize - itemCount);
  }
  return cost;
}

interface Partition<Item> {
  cost: number;
  families: Item[][];
}

/** Returns the cheapest partition of `seriesList`, given that of each shorter prefix. */
function findBestPartition<Item>(
  seriesList: SizeSeries<Item>[],
  prefixPartitions: Partition<Item>[],
): Partition<Item> {
  const totals = new Map<string, WordTotal>();
  let familySize = 0;
  let best = { cost: Infinity, startIndex: 0 };

  for (const [startIndex, series] of [...seriesList.entries()].reverse()) {
    addSeries(totals, series);
    familySize += series.items.length;
    const prefixCost = prefixPartitions[startIndex - 1]?.cost ?? 0;
    const cost =
      prefixCost +
      getFamilyCost(seriesList[startIndex - 1], series) +
      getMismatchCost(totals, familySize);
    if (cost < best.cost) best = { cost, startIndex };
  }

  const earlierFamilies = prefixPartitions[best.startIndex - 1]?.families ?? [];
  const lastFamily = seriesList.slice(best.startIndex).flatMap(series => series.items);
  return { cost: best.cost, families: [...earlierFamilies, lastFamily] };
}

/**
 * Splits a section's items, which are in code order, into runs with similar names. It minimises a
 * fixed cost per family plus the mismatch within each. So a misspelt item does not split its family,
 * and unrelated neighbours share one mixed run instead of getting one each.
 */
export function splitIntoFamilies<Item extends NamedItem>(items: Item[]): Item[][] {
  const seriesList = splitIntoRuns(items, haveSameWords).flatMap(createSeries);

  const partitions: Partition<Item>[] = [];
  for (let length = 1; length <= seriesList.length; length += 1) {
    partitions.push(findBestPartition(seriesList.slice(0, length), partitions));
  }
  return partitions.at(-1)?.families ?? [];
}
