import { getDocumentTerms } from './documentTerms';
import { SYNONYM_GROUPS } from './synonyms';

it('has at least two phrases in each group', () => {
  expect(SYNONYM_GROUPS.filter(group => !group.includes(', '))).toEqual([]);
});

it('spells each word as an index term', () => {
  const words = SYNONYM_GROUPS.flatMap(group => group.split(/,? /));

  expect(words.filter(word => !getDocumentTerms(word).includes(word))).toEqual([]);
});
