import type { ItemSummary } from '../catalogue/types';
import { normalizeText } from './normalizeText';
import { getSizeUnit } from './sizeUnits';
import { isStopWord } from './words';

interface Candidate {
  item: ItemSummary;
  score: number;
}

/** Items whose names differ only in their numbers. */
interface Family {
  nameFactor: number;
  members: Candidate[];
}

/** Each penalty and bonus is a fraction of the score. */
const MAX_UNMATCHED_PENALTY = 0.3;
/** This many unmatched words cost half of the maximum penalty. */
const HALF_PENALTY_WORD_COUNT = 4;
const FIRST_WORD_PENALTY = 0.04;
const ACCESSORY_PENALTY = 0.1;
const REPEAT_PENALTY = 0.06;
const MAX_REPEAT_PENALTY = 0.25;
const MAX_SIZE_BONUS = 0.1;
/** An item below this fraction of the best score is not a close match. */
const MIN_SCORE_RATIO = 0.4;

function getNameFactor(nameWords: string[], searchedTerms: Set<string>): number {
  const unmatchedCount = nameWords.filter(
    word => !searchedTerms.has(word) && !isStopWord(word) && !getSizeUnit(word),
  ).length;
  const firstMatchIndex = nameWords.findIndex(word => searchedTerms.has(word));
  // `BULB FOR FLASHLIGHT` is not a flashlight.
  const isAccessory = nameWords.includes('for') && firstMatchIndex > nameWords.indexOf('for');
  return (
    (1 - (MAX_UNMATCHED_PENALTY * unmatchedCount) / (unmatchedCount + HALF_PENALTY_WORD_COUNT)) *
    (firstMatchIndex === 0 ? 1 : 1 - FIRST_WORD_PENALTY) *
    (isAccessory ? 1 - ACCESSORY_PENALTY : 1)
  );
}

/** Favours the nearest size when the catalogue lacks the typed one. */
function getSizeFactor(name: string, typedValues: number[]): number {
  if (typedValues.length === 0) return 1;
  const nameValues = (name.match(/\d+(?:\.\d+)?/g) ?? []).map(Number);
  let ratioSum = 0;
  for (const typedValue of typedValues) {
    let bestRatio = 0;
    for (const nameValue of nameValues) {
      const ratio = nameValue < typedValue ? nameValue / typedValue : typedValue / nameValue;
      if (ratio > bestRatio) bestRatio = ratio;
    }
    ratioSum += bestRatio;
  }
  return 1 + (MAX_SIZE_BONUS * ratioSum) / typedValues.length;
}

function compareScores(first: Candidate, second: Candidate): number {
  return second.score - first.score;
}

/** Keeps the many sizes of one product from hiding every other product. */
function penalizeRepeats({ members }: Family): Candidate[] {
  return members.sort(compareScores).map(({ item, score }, index) => ({
    item,
    score: score * (1 - Math.min(MAX_REPEAT_PENALTY, index * REPEAT_PENALTY)),
  }));
}

/** Orders `candidates` by their scores, adjusted for what only the whole name shows. */
export function rerankItems(
  candidates: Candidate[],
  searchedTerms: Set<string>,
  typedValues: number[],
): ItemSummary[] {
  const families = new Map<string, Family>();
  for (const { item, score } of candidates) {
    const nameWords = normalizeText(item.name).match(/\b[a-z]{2,}/g) ?? [];
    const familyKey = nameWords.join(' ');
    let family = families.get(familyKey);
    if (!family) {
      family = { nameFactor: getNameFactor(nameWords, searchedTerms), members: [] };
      families.set(familyKey, family);
    }
    const factor = family.nameFactor * getSizeFactor(item.name, typedValues);
    family.members.push({ item, score: score * factor });
  }
  const rankedCandidates = [...families.values()].flatMap(penalizeRepeats).sort(compareScores);
  const minScore = (rankedCandidates[0]?.score ?? 0) * MIN_SCORE_RATIO;
  return rankedCandidates.filter(({ score }) => score >= minScore).map(({ item }) => item);
}
