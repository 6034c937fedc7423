import { parseCodePrefix } from '../codes';
import { getDocumentTerms } from './documentTerms';
import { normalizeText } from './normalizeText';
import { getQueryReadings, matchesTerm } from './queryTerms';
import { listInflections } from './words';

/** `forms` holds a query term, which is a prefix, and then its inflections, which are whole words. */
function hasAnyForm(documentTerms: string[], forms: string[]): boolean {
  return documentTerms.some(term => matchesTerm(term, forms[0] ?? '') || forms.includes(term));
}

/** Returns text that every spelling of `term` contains: a word itself, or a size's last digit. */
function getRequiredText(term: string): string {
  return /(\d)\D*$/.exec(term)?.[1] ?? term;
}

/**
 * Returns a predicate that applies the rule of matches to text outside the catalogue, and also
 * accepts plurals. A query without tokens accepts everything.
 */
export function createTextFilter(query: string): (code: string | null, text: string) => boolean {
  const codePrefix = parseCodePrefix(query);
  const readings = getQueryReadings(query).map(terms =>
    terms.map(term => (/\d/.test(term) ? [term] : listInflections(term))),
  );
  return (code, text) => {
    if (readings.length === 0 || (codePrefix && code?.startsWith(codePrefix))) return true;
    const normalizedText = normalizeText(text);
    // Tokenizing is slow without a JIT, so text that cannot match is rejected first.
    const mayOccur = (form: string): boolean => normalizedText.includes(getRequiredText(form));
    return readings.some(reading => {
      const textForms = reading.filter(([term]) => term !== code);
      if (!textForms.every(forms => forms.some(mayOccur))) return false;
      const documentTerms = getDocumentTerms(text);
      return textForms.every(forms => hasAnyForm(documentTerms, forms));
    });
  };
}
