const FUNCTION_WORDS =
  'a an and any as at by for from in including into is of on or per the to with x';
/** Words of a request that say nothing about the item. */
const REQUEST_WORDS =
  'best brand equivalent good need needed please quality required similar urgent urgently use';
const STOP_WORDS = new Set(`${FUNCTION_WORDS} ${REQUEST_WORDS}`.split(' '));

export const COLOURS = new Set(
  'black blue brown gray green grey orange pink purple red white yellow'.split(' '),
);

const IRREGULAR_SINGULARS = new Map([
  ['feet', 'foot'],
  ['halves', 'half'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['shelves', 'shelf'],
  ['teeth', 'tooth'],
]);
const IRREGULAR_PLURALS = new Map(
  [...IRREGULAR_SINGULARS].map(([plural, singular]) => [singular, plural]),
);

const MIN_STEM_LENGTH = 3;

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Returns the most likely singular of a lower-case `word`, which may be `word` itself. */
export function getSingular(word: string): string {
  return (
    IRREGULAR_SINGULARS.get(word) ??
    word.replace(/(?<=\w\w[^k])ies$/, 'y').replace(/(?<=ss|sh|ch|ox|ato)es$|(?<=\w[^siu'])s$/, '')
  );
}

/** Returns the other possible singulars and plurals of a lower-case `word`. Some are not words. */
export function listPluralForms(word: string): string[] {
  if (word.length < MIN_STEM_LENGTH) return [];
  const forms = new Set([
    getSingular(word),
    IRREGULAR_PLURALS.get(word) ?? word.replace(/y$/, 'ies'),
    word.endsWith('s') ? word.replace(/(?<!s)s$/, '') : `${word}s`,
    // The spelling does not show whether `es` is the ending: `gases`, `hoses`, `mangoes`, `shoes`.
    word.endsWith('es')
      ? word.replace(/(?<=[osxz])es$/, '')
      : word.replace(/[osxz]$|[cs]h$/, '$&es'),
  ]);
  return [...forms].filter(form => form !== word && form.length >= MIN_STEM_LENGTH);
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
