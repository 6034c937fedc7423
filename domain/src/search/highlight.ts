import { listTermOccurrences } from './documentTerms';
import { hasUnspacedText } from './localNameTerms';
import { normalizeText } from './normalizeText';
import { getQueryReadings, matchesTerm } from './queryTerms';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A range of the original text, and the searched term that matches it. */
interface MatchRange {
  term: string;
  start: number;
  end: number;
}

const EXCERPT_LENGTH = 120;
const EXCERPT_CONTEXT_LENGTH = 24;
const ELLIPSIS = '…';

/** Returns the terms to highlight in the matches of `query`. */
export function getQueryTerms(query: string): string[] {
  return [...new Set(getQueryReadings(query).flat())];
}

/** Returns, for each offset in `normalizeText(text)`, the offset of its character in `text`. */
function getSourceOffsets(text: string): number[] {
  const sourceOffsets: number[] = [];
  let sourceOffset = 0;
  for (const character of text) {
    const normalizedLength = character < '\u0080' ? 1 : normalizeText(character).length;
    for (let count = 0; count < normalizedLength; count++) sourceOffsets.push(sourceOffset);
    sourceOffset += character.length;
  }
  return sourceOffsets;
}

/** The ranges are ordered by their start, and may overlap. */
function findMatchRanges(text: string, terms: string[]): MatchRange[] {
  if (terms.length === 0) return [];
  const sourceOffsets = getSourceOffsets(text);
  const ranges: MatchRange[] = [];
  const normalizedText = normalizeText(text);
  // No word boundary limits a match in Chinese or Japanese.
  const unspacedOccurrences = terms.filter(hasUnspacedText).flatMap(term => {
    const start = normalizedText.indexOf(term);
    return start < 0 ? [] : { term, start, end: start + term.length };
  });
  const wordOccurrences = listTermOccurrences(normalizedText).filter(
    ({ term }) => !hasUnspacedText(term),
  );
  for (const occurrence of [...unspacedOccurrences, ...wordOccurrences]) {
    const term = terms.find(candidate => matchesTerm(occurrence.term, candidate));
    if (term === undefined) continue;
    const start = sourceOffsets[occurrence.start] ?? text.length;
    ranges.push({ term, start, end: sourceOffsets[occurrence.end] ?? text.length });
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Splits `text` into consecutive segments, marking each word or size that a term is a prefix of. */
export function splitHighlightedText(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  function appendSegment(end: number, isMatch: boolean): void {
    if (end <= offset) return;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text.slice(offset, end);
    else segments.push({ text: text.slice(offset, end), isMatch });
    offset = end;
  }

  for (const range of findMatchRanges(text, terms)) {
    appendSegment(range.start, false);
    appendSegment(range.end, true);
  }
  appendSegment(text.length, false);
  return segments;
}

/** Returns the start of the first match that has the most distinct terms within one excerpt. */
function findDensestMatchStart(ranges: MatchRange[]): number {
  let best = { start: 0, termCount: 0 };
  for (const { start } of ranges) {
    const end = start + EXCERPT_LENGTH - EXCERPT_CONTEXT_LENGTH;
    const visibleRanges = ranges.filter(range => range.start >= start && range.end <= end);
    const termCount = new Set(visibleRanges.map(range => range.term)).size;
    if (termCount > best.termCount) best = { start, termCount };
  }
  return best.start;
}

/** Returns about 120 characters of `description` around the matches of `terms`, cut at words. */
export function getExcerpt(description: string, terms: string[]): string {
  const text = description.replace(/\s+/g, ' ').trim();
  if (text.length <= EXCERPT_LENGTH) return text;

  const matchStart = findDensestMatchStart(findMatchRanges(text, terms));
  let start = 0;
  if (matchStart > EXCERPT_CONTEXT_LENGTH) {
    const spaceIndex = text.indexOf(' ', matchStart - EXCERPT_CONTEXT_LENGTH);
    start = spaceIndex >= 0 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
  }
  let end = start + EXCERPT_LENGTH;
  if (end < text.length) {
    const spaceIndex = text.lastIndexOf(' ', end);
    if (spaceIndex > matchStart) end = spaceIndex;
  }
  return (start > 0 ? ELLIPSIS : '') + text.slice(start, end) + (end < text.length ? ELLIPSIS : '');
}
