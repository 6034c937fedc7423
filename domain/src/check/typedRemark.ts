import { joinTexts } from '../joinTexts';

/** A number that is too short for a code, and the word after it. */
const AMOUNT = String.raw`\d{1,5}(?:[.,]\d{1,3})?(?!\d)(?: ?[a-z]+\b\.?)?`;
const STOCK_WORDS = '(?:on ?board|in stock|remaining|left(?![ -][a-z]))';
/** Stock, approved quantities and prices, which must not be read as the quantity, and closing notes. */
const REMARK_PATTERNS = [
  String.raw`\b(?:r\.?o\.?b|approved|received|supplied|last order|(?<=[,;(] ?)(?:(?:we )?have|stock))[ .:=-]{0,4}(?:nil|${AMOUNT})`,
  String.raw`\b${AMOUNT} ${STOCK_WORDS}(?:[ :=-]{1,4}${AMOUNT})?`,
  String.raw`\b${STOCK_WORDS}[ :=-]{1,4}${AMOUNT}`,
  String.raw`\b${AMOUNT} (?:rob|approved|received|supplied)(?=[,;)]|$)`,
  String.raw`(?:(?:@ ?)?(?:\b(?:usd|eur|sgd)|[$€£])|@) ?${AMOUNT}`,
  String.raw`\b(?:urgent|asap)[.!]*$|(?<=\()for [^()\t]+(?=\)$)`,
];
const REMARK = new RegExp(String.raw`\(?(${REMARK_PATTERNS.join('|')})\)?`, 'gi');

/** Returns the phrases of a typed line that make its remark, and the line with tabs in their place. */
export function extractRemark(text: string): { remark: string; otherText: string } {
  const phrases = Array.from(text.matchAll(REMARK), ([, phrase = '']) => phrase);
  return { remark: joinTexts(phrases), otherText: text.replace(REMARK, '\t') };
}
