import type { ItemAnnotations } from '../catalogue/types';
import { isKnownUnit } from '../units';

const QUANTITY = '(?:qty|qtty|qnty|qnt|quan|quant|quantity|quantities)';
const REQUESTED =
  '(?:req|reqd|rqd|request|requested|required|requisition|requisitioned|needed)(?:by(?:vessel|ship|master))?';
const ON_BOARD =
  '(?:rob|(?:remaining|remain|stock|balance)?onboard|(?:in|current|present)?stock|onhand|remain(?:ed|ing)?)';
const NUMBER = '(?:no|nr|num|number)';
const ITEM = '(?:items?|products?|articles?|materials?|goods|stores?|parts?|impa)';
const UNIT = '(?:units?|uom|um|unitofmeasure(?:ment)?|unitofissue|measureunit)';

/**
 * The patterns of each field's headings, matched against `getLabelKey`. Where several columns match
 * one field, the earliest pattern wins, so that "IMPA No." is preferred to "Item Code".
 */
const HEADING_PATTERNS = {
  code: [
    `(?:code|issa(?:or)?)?(?:impa)+(?:(?:or)?issa)?(?:item|part|ref|cat)?(?:codes?)?${NUMBER}?`,
    `(?:${ITEM}|stock|catalog|catalogue)?codes?${NUMBER}?|(?:cat|catalog|catalogue)${NUMBER}`,
  ],
  name: [
    `english${ITEM}?name|${ITEM}?nameen(?:g|glish)?`,
    `${ITEM}name|nameof${ITEM}|name`,
    `(?!impa)${ITEM}|title|short(?:description|text)`,
  ],
  description: [
    'englishdescription|descriptionen(?:g|glish)?',
    `${ITEM}?(?:descriptions?|descr?|particulars?|designation)(?:of${ITEM})?`,
    `(?:${ITEM}|name)?(?:and)?description(?:and)?(?:specifications?|specs?|size)?`,
  ],
  specification: ['(?:full|long)(?:description|text)', 'specifications?|specs?|details'],
  detail: ['sizes?|colou?rs?|dimensions?|type|model|grade|packing|(?:drawing|dwg)(?:no)?'],
  unit: [`(?:${REQUESTED}|order)${UNIT}`, UNIT, `(?:impa|${QUANTITY}|base|sales|packing)${UNIT}`],
  quantity: [
    `${QUANTITY}?toorder${QUANTITY}?`,
    `${QUANTITY}${REQUESTED}|${REQUESTED}${QUANTITY}`,
    `${QUANTITY}order|(?:order|vessel|ships?)${QUANTITY}|reqd?|requested|required`,
    QUANTITY,
    `${QUANTITY}ordered|ordered${QUANTITY}`,
  ],
  remainingOnBoard: [`${QUANTITY}?${ON_BOARD}${QUANTITY}?`],
  maker: ['(?:makers?|manufacturers?|mfr|mfg)(?:name)?', 'make|brand|maker(?:brand|type|model)'],
  partNumber: [`(?:makers?|manufacturers?|mfr)?(?:pn|pno|parts?${NUMBER})|makers?ref(?:erence)?`],
  remark: ['remarks?', 'comments?|notes?'],
  category: ['(?:category|group|chapter)(?:name|title)', 'category|group|chapter'],
  section: ['section(?:name|title)', 'section'],
  subsection: ['subsection(?:name|title)', 'subsection'],
  image: ['(?:images?|pictures?|photos?)(?:files?)?(?:names?)?'],
  lineNumber: [`(?:s|sl|sr|ser|serial|line|item)?${NUMBER}|sn|pos|line`],
};

/** `companyCode` is a code column besides the one that is read for IMPA codes. */
export type Field = keyof typeof HEADING_PATTERNS | 'companyCode' | keyof ItemAnnotations;

export interface HeadingMatch {
  field: Field;
  /** Lower is preferred. */
  rank: number;
}

export type HeadingMatcher = (heading: string) => HeadingMatch | null;

const HEADING_RULES = Object.entries(HEADING_PATTERNS).flatMap(([field, patterns]) =>
  patterns.map((pattern, rank) => ({
    field: field as Field,
    rank,
    pattern: new RegExp(`^(?:${pattern})$`),
  })),
);

const OTHER_NUMBER_PATTERNS = [
  ON_BOARD,
  '(?:appr?|appd|approved|supplied|delivered|received|used|consumed)(?:by[a-z]+)?|consumption|min|max',
  '(?:last|previous)(?:order|ordered|supply|supplied|received|delivery)',
  '(?:for|(?:tobe)?filled(?:in)?by)?office(?:use)?(?:only)?',
  '(?:price|cost|rate|weight)(?:in)?(?:[a-z]{2,3})?',
];
const OTHER_NUMBER_LABEL = new RegExp(
  `^${QUANTITY}?(?:${OTHER_NUMBER_PATTERNS.join('|')})${QUANTITY}?$`,
);
const GENERIC_HEADING = new RegExp(`^(?:${QUANTITY}|${UNIT})$`);
/** Matches the key of "Qty required (3 months)". */
const REQUEST_FOR_PERIOD = new RegExp(`${REQUESTED}${QUANTITY}?(?:for)?\\d+(?:day|week|month)s?$`);
const MAX_HEADING_LENGTH = 80;
/** The end of "Remarks / Reason" or "Description (size, type)". */
const HEADING_SUFFIX = /[([/&][^]*/;
/** Breaks a tie with the same heading without a suffix. */
const SUFFIX_RANK_PENALTY = 0.5;
const BRACKETED_TEXT = /[([]([^()[\]]*)[)\]]/;

/** Reduces a heading or label to lower-case letters and digits: `Q'ty Req.` becomes `qtyreq`. */
export function getLabelKey(label: string): string {
  return label
    .slice(0, 2 * MAX_HEADING_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Unlike `getLabelKey`, keeps the letters of every script. */
export function normalizeHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.:_-]/g, '');
}

/** Returns the unit of a heading such as "Qty (kg)", or the empty string. */
export function getHeadingUnit(heading: string): string {
  const bracketedText = BRACKETED_TEXT.exec(heading)?.[1]?.trim() ?? '';
  return isKnownUnit(bracketedText) ? bracketedText : '';
}

function findRule(heading: string): HeadingMatch | null {
  const labelKey = heading === '#' ? 'no' : getLabelKey(heading);
  return HEADING_RULES.find(rule => rule.pattern.test(labelKey)) ?? null;
}

/** Returns whether the whole of `heading` is known, and not only the part before a suffix. */
export function isExactHeading(heading: string): boolean {
  return findRule(heading) !== null;
}

export function matchHeading(heading: string): HeadingMatch | null {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return null;
  const exactMatch = findRule(heading);
  if (exactMatch || !HEADING_SUFFIX.test(heading)) return exactMatch;

  // A suffix is usually a hint, but "Qty (approved)" is not the requested quantity.
  const match = findRule(heading.replace(HEADING_SUFFIX, ''));
  const isQuantity = match?.field === 'quantity' || match?.field === 'remainingOnBoard';
  const isRequestForPeriod =
    match?.field === 'quantity' && REQUEST_FOR_PERIOD.test(getLabelKey(heading));
  if (!match || (isQuantity && !isRequestForPeriod && getHeadingUnit(heading) === '')) return null;
  return { field: match.field, rank: match.rank + SUFFIX_RANK_PENALTY };
}

/** Returns whether `text` is only "Qty" or "Unit", whose meaning another heading can change. */
export function isGenericHeading(text: string): boolean {
  return GENERIC_HEADING.test(getLabelKey(text));
}

/** Returns whether `text` names a number that is not requested: "On board", "Approved", "Price". */
export function isOtherNumberLabel(text: string): boolean {
  return OTHER_NUMBER_LABEL.test(getLabelKey(text));
}

/** Returns whether `text` says which number a column holds, as "Required" and "Approved" do. */
export function isQuantityLabel(text: string): boolean {
  const field = matchHeading(text)?.field;
  return field === 'quantity' || field === 'remainingOnBoard' || isOtherNumberLabel(text);
}
