import { getSingular } from '@forepeak/domain/search/words';

import { restoreCapitals } from './letterCase';
import {
  ABBREVIATIONS,
  COMPOUND_MODIFIERS,
  CONJUNCTIONS,
  FILLER_WORDS,
  MATERIALS,
  METALS,
  MODIFIER_SUFFIX,
  MODIFIERS,
  PREPOSITIONS,
} from './vocabulary';

/** A specification has a digit: a size, a rating or a model. Punctuation is a filler. */
type TokenKind =
  'noun' | 'material' | 'modifier' | 'preposition' | 'conjunction' | 'specification' | 'filler';

export interface Token {
  kind: TokenKind;
  /** Equal for spellings that differ only in letter case or number. */
  key: string;
  /** The spelling for the middle of a sentence. */
  text: string;
}

const UNITS = 'mm|cm|mtr|kg|grm|ton|ml|ltr|bar|deg|feet|ft|inch|m|g|t';

/** These words stay with the next one, which alone would say the opposite: "no smoking". */
const PROHIBITION = '(?:do not|no) ';

const TOKEN_PATTERN = new RegExp(
  [
    `(?:${COMPOUND_MODIFIERS.join('|').replaceAll(' ', '[ -]')}|st?\\.steel|w/o(?:ut)?)\\b`,
    '[wf]/',
    `${PROHIBITION}[a-z]{3,}`,
    // A specification: 1-1/2", 150 x 300 mm, SUS-304, 3-way.
    String.raw`(?:[a-z]{1,3}-?)?\d(?:(?<=\d)(?:[./-]\d|-[a-z])| ?x ?\d|\(\d+\)|[a-z\d"'])*(?: (?:${UNITS}|[avw]|way|point|strand)\b)?`,
    // A word. A hyphen joins only a short prefix to it: "hot-rolled", but not "shackles-BA".
    String.raw`(?:\p{L}{1,5}-|non )*\p{L}[\p{L}\p{M}]*(?:'s)?`,
    '[&/,;:(]',
  ].join('|'),
  'gu',
);

/** Matches a word that lost the space before a size, as in "SAUCE340GRM" and "STEELM8X85". */
const WORD_BEFORE_SIZE = /drive(?=x ?\d)|[a-z]{4}(?=m\d+x|\d)/g;

/** Matches a supplier's name and notes, the label in "36mm diax200mtr" and the package in "340grm/btl". */
const IGNORED_TEXT =
  /^old model\b|\b[a-z]+ (?:\(\w+\) )?(?:ltd|gmbh)\b|(?<=\W)(?:need|offer|please|specify|with further)\b.*|(?:diam?|cir)(?=x ?\d)|(?<=\d ?[a-z]{1,4})\/[a-z]{3,}/g;

const UNIT_AFTER_NUMBER = new RegExp(String.raw`(?<=\d)(?:${UNITS})(?=$|x\d)`, 'gi');

/** Formats "m8x85mm" as "M8 x 85 mm". */
function formatSpecification(key: string): string {
  return key
    .toUpperCase()
    .replace(UNIT_AFTER_NUMBER, unit => ` ${unit.toLowerCase()}`)
    .replace(/(?<=[\d"'a-z])X(?=\d)/g, ' x ')
    .replace(/(?<=[\d-])(?:[A-Z]{5,}|WAY)/g, word => word.toLowerCase());
}

function isMaterial(word: string): boolean {
  return MATERIALS.has(word) || / (?:iron|steel)$/.test(word);
}

function getWordKind(word: string, singular: string): TokenKind {
  if (PREPOSITIONS.has(word)) return 'preposition';
  if (CONJUNCTIONS.has(word)) return 'conjunction';
  if (/^[!-~]$/.test(word) || FILLER_WORDS.has(singular)) return 'filler';
  if (isMaterial(word)) return 'material';
  const isModifier = MODIFIERS.has(word) || word.includes(' ') || MODIFIER_SUFFIX.test(word);
  return isModifier ? 'modifier' : 'noun';
}

export function createToken(text: string): Token {
  if (/\d/.test(text)) {
    const key = text.replaceAll(' ', '');
    return { kind: 'specification', key, text: formatSpecification(key) };
  }
  const compound = COMPOUND_MODIFIERS.find(modifier => modifier === text.replace('-', ' '));
  const word = ABBREVIATIONS.get(text) ?? compound ?? text.replace('non ', 'non-');
  const key = getSingular(word);
  return { kind: getWordKind(word, key), key, text: restoreCapitals(word) };
}

export function isAttribute(token: Token): boolean {
  return token.kind === 'material' || token.kind === 'modifier';
}

export function isMetal(token: Token): boolean {
  return token.kind === 'material' && token.key.split(' ').some(word => METALS.has(word));
}

export function isWord(token: Token): boolean {
  return token.kind === 'noun' || isAttribute(token);
}

/** Returns a tokenizer for item names that classifies each distinct token once. */
export function createNameTokenizer(): (name: string) => Token[] {
  const tokensByText = new Map<string, Token>();

  function getToken(text: string): Token {
    let token = tokensByText.get(text);
    if (!token) {
      token = createToken(text);
      tokensByText.set(text, token);
    }
    return token;
  }

  return name => {
    const text = name
      .normalize('NFKC')
      .toLowerCase()
      .replaceAll('×', 'x')
      .replace(IGNORED_TEXT, '')
      .replace(WORD_BEFORE_SIZE, '$& ');
    return text.match(TOKEN_PATTERN)?.map(getToken) ?? [];
  };
}
