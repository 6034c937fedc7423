const NON_ASCII_CHARACTER = /[\u0080-\u{10ffff}]/gu;
const DIACRITIC = /[\u0300-\u036f]/g;
const FRACTION_SLASH = '\u2044';

/** Characters that Unicode decomposition leaves unchanged, or would join to the adjacent word. */
const REPLACEMENTS: Record<string, string> = {
  '×': ' x ',
  '“': '"',
  '”': '"',
  '″': '"',
  '‘': "'",
  '’': "'",
  '′': "'",
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '™': ' ',
  º: '°',
  '⁰': '°',
  ᵒ: '°',
  '\u00ad': '',
  [FRACTION_SLASH]: '/',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

function normalizeCharacter(character: string): string {
  const replacement = REPLACEMENTS[character];
  if (replacement !== undefined) return replacement;
  const decomposedText = character.normalize('NFKD').replace(DIACRITIC, '').toLowerCase();
  // The space keeps `1½` from becoming `11/2`.
  return decomposedText.includes(FRACTION_SLASH)
    ? ` ${decomposedText.replace(FRACTION_SLASH, '/')}`
    : decomposedText;
}

/**
 * Folds letter case, accents, full-width forms and typographic punctuation. Each character is
 * mapped independently of its neighbours, so offsets can be traced back to `text`.
 */
export function normalizeText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_CHARACTER, normalizeCharacter);
}
