const FUNCTION_WORDS =
  'a an and any as at by for from in including into is of on or per the to with x';
/** Words of a request that say nothing about the item. */
const REQUEST_WORDS =
  'best brand equivalent good need needed please quality required similar urgent urgently use';
const STOP_WORDS = new Set(`${FUNCTION_WORDS} ${REQUEST_WORDS}`.split(' '));

const IRREGULAR_SINGULARS = new Map([
  ['feet', 'foot'],
  ['halves', 'half'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['shelves', 'shelf'],
  ['teeth', 'tooth'],
]);

const MIN_STEM_LENGTH = 3;

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Returns the possible singulars and plurals of a lower-case `word`. Some are not real words. */
export function listPluralForms(word: string): string[] {
  if (word.length < MIN_STEM_LENGTH) return [];
  const forms = word.endsWith('s') ? [] : [`${word}s`];
  if (/(?:[osxz]|[cs]h)$/.test(word)) forms.push(`${word}es`);
  if (word.endsWith('y')) forms.push(`${word.slice(0, -1)}ies`);
  if (/[^s]s$/.test(word)) forms.push(word.slice(0, -1));
  if (/(?:[osxz]|[cs]h)es$/.test(word)) forms.push(word.slice(0, -2));
  if (word.endsWith('ies')) forms.push(`${word.slice(0, -3)}y`);
  IRREGULAR_SINGULARS.forEach((singular, plural) => {
    if (word === plural) forms.push(singular);
    if (word === singular) forms.push(plural);
  });
  return forms.filter(form => form.length >= MIN_STEM_LENGTH);
}

export function listInflections(word: string): string[] {
  return [word, ...listPluralForms(word)];
}

/** Returns the words that may share a stem with `word`: `gauging` gives `gauge` and `gauged`. */
export function listDerivedForms(word: string): string[] {
  const strippedWord = word.replace(/(?:ing|ed|er|or|ion|ive|ant|ance|al|en|e)?s?$/, '');
  const stem = strippedWord.length >= MIN_STEM_LENGTH ? strippedWord : word;
  if (stem.length < MIN_STEM_LENGTH) return [];
  const forms = ['', 'e', 'ed', 'ing', 'er', 'ers', 'or', 'ion', 'ive', 'ant', 'al', 'en'].map(
    suffix => stem + suffix,
  );
  // `cutting` has the stem `cut`.
  return stem !== word && /(.)\1$/.test(stem) ? [...forms, stem.slice(0, -1)] : forms;
}
