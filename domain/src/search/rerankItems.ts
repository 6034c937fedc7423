import type { ItemSummary } from '../catalogue/types';
import { normalizeText } from './normalizeText';
import { getSizeUnit } from './sizeUnits';
import { getSizeSimilarity } from './sizeValues';
import { isStopWord } from './words';

interface Candidate {
  item: ItemSummary;
  score: number;
}

/** Items whose names differ only in their numbers. */
interface Family {
  nameWords: string[];
  members: Candidate[];
}

/** Each penalty and bonus is a fraction of the score. */
const MAX_UNMATCHED_PENALTY = 0.3;
/** This many unmatched words cost half of the maximum penalty. */
const HALF_PENALTY_WORD_COUNT = 4;
const FIRST_WORD_PENALTY = 0.04;
const ACCESSORY_PENALTY = 0.1;
const REPEAT_PENALTY = 0.06;
/** A user who typed no size still has to choose one, so the other sizes stay near the top. */
const MAX_REPEAT_PENALTIES = { withSize: 0.4, withoutSize: 0.1 };
/** Favours the nearest size when the catalogue lacks the typed one. */
const MAX_SIZE_BONUS = 0.2;

function groupIntoFamilies(candidates: Candidate[]): Family[] {
  const families = new Map<string, Family>();
  for (const candidate of candidates) {
    const nameWords = normalizeText(candidate.item.name).match(/\b[a-z]{2,}/g) ?? [];
    const familyKey = nameWords.join(' ');
    const family = families.get(familyKey);
    if (family) family.members.push(candidate);
    else families.set(familyKey, { nameWords, members: [candidate] });
  }
  return [...families.values()];
}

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

function compareScores(first: Candidate, second: Candidate): number {
  return second.score - first.score;
}

/** Keeps the many sizes of one product from hiding every other product. */
function penalizeRepeats(members: Candidate[], maxPenalty: number): Candidate[] {
  return members.sort(compareScores).map(({ item, score }, index) => ({
    item,
    score: score * (1 - Math.min(maxPenalty, index * REPEAT_PENALTY)),
  }));
}

/** Orders `candidates` by their scores, adjusted for what only the whole name shows. */
export function rerankItems(
  candidates: Candidate[],
  searchedTerms: Set<string>,
  typedSizes: number[][],
): ItemSummary[] {
  const maxRepeatPenalty = MAX_REPEAT_PENALTIES[typedSizes.length > 0 ? 'withSize' : 'withoutSize'];
  const adjustedCandidates = groupIntoFamilies(candidates).flatMap(({ nameWords, members }) => {
    const nameFactor = getNameFactor(nameWords, searchedTerms);
    const adjustedMembers = members.map(({ item, score }) => {
      const sizeFactor = 1 + MAX_SIZE_BONUS * getSizeSimilarity(item.name, typedSizes);
      return { item, score: score * nameFactor * sizeFactor };
    });
    return penalizeRepeats(adjustedMembers, maxRepeatPenalty);
  });
  return adjustedCandidates.sort(compareScores).map(({ item }) => item);
}
