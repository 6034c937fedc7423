/** Punctuation after a label, if a number that is too short for a code follows. */
const BEFORE_NUMBER = String.raw`[ .:=-]*(?=\d{1,5}(?!\d))`;

const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?[eo]m?ber)?\\b';
export const DAY_AND_MONTH = String.raw`\d\d?(?:st|nd|rd|th)?[ -]?${MONTH}(?:[ -]20\d\d)?`;
/** Without a label, `19.02.10` is a code and `5/8` a size. */
const DATE = String.raw`(?:${DAY_AND_MONTH}|\d\d?[./-][01]?\d[./-]\d{2,4}|\d\d/\d\d)`;

/** The words of each token kind, as patterns without regard to case. The first kind that matches wins. */
export const KEYWORDS = {
  /** Describes an item without naming one. */
  detail: [
    String.raw`(?:p/?n|s/n|p\.?o|issa|imo|ref|(?:part|order|serial|drawing|art) ?(?:no|nr|number|#))[ .:#]*[a-z-]*\d[\w./-]*`,
    '(?:size|sz)[ :-]+(?:x*[sl]|m)|x+[sl]|small|medium|large|big',
    'or (?:equivalent|similar|equal)',
    String.raw`${MONTH} \d\d?(?:st|nd|rd|th)?\b`,
  ],
  /** Moves to the remark. */
  note: [
    '(?:very |most |not )?urgent(?:ly)?|asap|if (?:possible|available)|(?:r\\.?o\\.?b|stock)[ .:=-]*nil',
    `(?:et[abd]|on|by|before|until|due|dated?|deliver\\w*|arriv\\w*|sail\\w*)[ :-]+${DATE}`,
  ],
  /** May cancel, correct or multiply the quantity. */
  doubt: [
    "cancel\\w*|delete\\w*|remove|ignore|disregard|forget|skip|hold off|on hold|not|don'?t|no (?:need|more|longer)|enough",
    'instead|changed?|amend\\w*|reduced?|increased?|less|minus|correction|sorry|actually|wrong|mistake|make (?:it|that)',
    'or|maybe|if|already|you sent|stock is low|was|were|half|quarter|hundred|thousand|gross|twice|times',
    // Packs that are not among the known units.
    'crates?|pallets|barrels|jerrycans|packages?|bdles?',
  ],
  per: ['each|per|every|apiece'],
  quantityLabel: [`(?:q'?n?ty|quantity)(?: req\\w*)?${BEFORE_NUMBER}`],
  sizeLabel: [
    `(?:sizes?|sz|grit|grade|dia|diameter|length|width|height|weight|thickness|capacity|swl|type|model|class|no|nr|number|dn|eu|uk)(?! - \\d+ ?[a-z])(?: is)?${BEFORE_NUMBER}`,
  ],
  /** Starts a number that is not the quantity to order. */
  stockLabel: [
    `(?:r\\.?o\\.?b|(?:we )?(?:only |still )?(?:have|got)|stock|balance|approved|received|supplied|delivered|ordered|used|consumed|last (?:order|time|month)|min|max)(?: (?:only|just|is|now))?${BEFORE_NUMBER}`,
  ],
  /** Stands before or after such a number. */
  stockWord: [
    '(?:still |only )?(?:on ?board|o/b|[io]n hand|in (?:\\w+ )?(?:stock|store)|available|remain(?:ing|s)?|left(?![ -](?:hand|side)))',
    'rob|approved|received|supplied|delivered|broken|damaged|expired|missing|worn out',
  ],
  currency: ['usd|eur|sgd|gbp|dollars?|euros?|(?:unit )?(?:price|cost):?'],
  /** Makes the number before it a property: `3 way valve`, `in 2 days`. */
  propertyUnit: [
    'size|way|core|pin|phase|stroke|ply|strand|pole|point|step|gang|grit|jaw|leg|tier|mesh|hp|days?|weeks?|months?|hours?|hrs|persons?|men|crew',
  ],
  conjunction: ['and|also|plus'],
  of: ['of'],
  for: ['for'],
  filler: [
    'please|pl[sz]|pse|kindly|thanks?(?: you)?|t[hn]?[kx]s?|sir|(?:in )?total|only|more|additional(?:ly)?',
    '(?:can|could) (?:you|u)|(?:(?:we|i) )?(?:also )?(?:need(?:ed|s)?|want|req(?:uired?|uest)?|would like)',
    'p\\.s\\.?|about|approx\\.?|around|now|some|hi(?![ -]vis)|hello|good (?:day|morning|afternoon|evening)',
    '(?:item |code )?(?:code|item|no|description|unit|note|p\\.?s)\\.? ?(?:[:=]|(?=\\d{6}))',
  ],
  requestVerb: ['(?:order|supply|send|add|arrange|provide|buy|quote)(?: (?:us|me))?'],
};

export const NUMBER_WORDS = new Map(
  Object.entries({
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    twelve: 12,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
  }),
);

/** The words of greetings and introductions, which say nothing about an item. */
export const CORRESPONDENCE_WORDS = new Set(
  `dear all team sirs madam capt chief ok okay noted yes many we i you our your us me this that these here it are be
  will have has do see find below following follows attached list lists item items order request requisition impa code
  codes description qty quantity confirm receipt acknowledge advise revert let know soon possible advance much very
  quotation`.split(/\s+/),
);

/** These make headings and signatures. Beside an item they are details, as in `side light, port`. */
export const HEADING_WORDS = new Set(
  `captain master officer mate engineer bosun cook office stores store supply next port call vessel ship unit delivery
  deliver arrival arrive eta etb etd deck engine room galley cabin bridge provisions safety department`.split(
    /\s+/,
  ),
);
