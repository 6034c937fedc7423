import { createToken, isMetal, type Token } from './nameTokens';
import { BAR_SHAPES } from './vocabulary';

const BAR = createToken('bar');
const SIGN = createToken('sign');
const COMMA = createToken(',');

const SIGN_SIZE = /^\d{2,3}(?:mm)?x\d{2,4}mm$/;
const SIGN_FINISHES = ['self adhesive', 'white'];
const MIN_SIGN_FRACTION = 0.1;

/** Rewrites "HOT-ROLLED ROUND STEEL" and "STEEL ROUND HOT-ROLLED" as "steel round bar hot rolled". */
function addBarNoun(tokens: Token[]): Token[] {
  if (tokens.some(token => token.kind === 'noun')) return tokens;
  const metal = tokens.find(isMetal);
  const shape = tokens.find(token => BAR_SHAPES.has(token.key));
  if (!metal || !shape) return tokens;
  return [metal, shape, BAR, ...tokens.filter(token => token !== metal && token !== shape)];
}

function isSign(tokens: Token[]): boolean {
  return tokens.some(token => token.key === SIGN.key || token.key === 'poster');
}

/**
 * A sign is often listed as only its text and size: "NO SMOKING 100 X 300MM". What it is made of is
 * dropped, because crew look for what it says.
 */
function addSignNoun(tokens: Token[]): Token[] {
  const textTokens = tokens.filter(
    token => token.kind !== 'material' && !SIGN_FINISHES.includes(token.key),
  );
  if (isSign(tokens)) return textTokens;
  return tokens.some(token => SIGN_SIZE.test(token.key)) ? [SIGN, COMMA, ...textTokens] : tokens;
}

/** Adds the noun that the trade omits from some names. `sectionNames` belong to one section. */
export function addImpliedNouns(sectionNames: Token[][]): Token[][] {
  const hasSigns = sectionNames.filter(isSign).length >= sectionNames.length * MIN_SIGN_FRACTION;
  return sectionNames.map(hasSigns ? addSignNoun : addBarNoun);
}
