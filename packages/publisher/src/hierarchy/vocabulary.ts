/**
 * The English word classes from which hierarchy names are derived. Nouns are singular. A word that
 * is listed nowhere counts as a possible product name, so a list in another language still works.
 */

function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Nouns that say what an item is, in either word order: "SHACKLE BOW", "Bow shackle". */
export const PRODUCT_NOUNS = createWordSet(`
  adapter adaptor adhesive alarm analyzer anemometer anode apron ashtray axe bag ballast bandage
  barometer basin basket battery bearing bell bend bender binder binocular bit blade blanket block
  blower boilersuit bolt book boot bottle bowl box bracket breaker broom brush bucket bulb buoy
  burner bush bushing cabinet calculator caliper camera cap carpet carrier cart cartridge caster
  catch catheter chair charger chest chisel chopper chuck clamp cleaner clip clock closer coat
  cock colander compass compound compressor connector container converter cooker coupler coupling
  cover coverall cradle crowbar crusher cup curtain cushion cutlery cutter decanter degreaser
  detector detergent die dish dispenser divider dresser dressing drill driver dryer ejector elbow
  electrode element enamel ensign envelope eraser expander extinguisher extractor fan faucet
  fender file filter fitting fixture flag flare flashlight flask floodlight folder forcep fork
  frame funnel fuse gasket gauge generator glove glue goggle gouge grater grease grinder grip gun
  hammer handflare handle hanger harness hat hawser heater helmet hinge hoist holder hook horn
  hydrometer indicator ink insert insulation insulator jack jacket jar joint jug kettle key knife
  label lacquer ladder ladle lamp lantern latch lens lifebuoy lifejacket liferaft light lighter
  link lock lockset lubricant machine magnet mallet marker masher mask mat mattress megaphone
  meter micrometer mirror mixer monitor mop motor mould mug nail napkin needle net nipper nipple
  notebook nozzle nut o-ring oiler opener oven overall packing pad padlock pail pan peeler pen
  pencil pennant pillow pin pitcher plate platter player plier plug pole poster pot primer printer
  protector puller pump punch rack radio rag raincoat reamer receptacle recorder reducer reel
  refill reflector refrigerator regulator relay remover respirator ribbon ring rivet rod roller
  rope rule ruler sander saucer saw scale scaler scissor scoop scraper screwdriver seal sealant
  separator sextant shackle shampoo sharpener shear sheave sheet shield shirt shoe shovel sieve
  sign skewer sleeve slicer sling snip soap sock spanner spatula spike splint sponge spoon sprayer
  stand staple stapler starter steamer stencil stone stopper strainer strap suit switch swivel
  syringe tag tap tape tarpaulin tee terminal tester thermometer thimble thinner tie tip
  toaster tong torch towel transformer trap tray trolley trouser trowel tumbler tureen turnbuckle
  twine union valve varnish vest vice vise visor washer wedge wheel whistle winch wiper wrench

  absorbent acid bleach cleanser deodorant descaler dispersant emulsifier freshener inhibitor
  insecticide killer poison polish repellent softener starch stripper

  bacon bean beer biscuit bread butter candy cereal cheese chocolate cigarette cookie cracker
  essence flour ham honey jam juice ketchup margarine marmalade masala mayonnaise nectar noodle
  pickle salami sauce sausage soup spaghetti syrup vinegar whisky wine yoghurt yogurt
`);

/** Nouns that name the item whatever else its name mentions: "DISH WASHING DETERGENT". */
export const DOMINANT_NOUNS = createWordSet('degreaser detergent poster sign');

/** Nouns that say little without their metal: "brass sheet". */
export const METAL_STOCK_NOUNS = createWordSet('angle bar beam channel plate rod sheet wire');

/** A metal and a shape without a noun name a bar: "BRASS HEXAGON 6MM". */
export const METALS = createWordSet('aluminium brass bronze copper iron stainless steel');
export const BAR_SHAPES = createWordSet('flat hexagon round square');

/** Nouns that name the item only if no product noun does: "PIPE", but "PIPE WRENCH". */
export const SECONDARY_NOUNS = createWordSet(`
  anchor angle ball band bar beam belt board cable canvas card case cement chain channel chart
  chicken cloth coffee cord cylinder disc door drum film fish flange gauze glass hose kit level
  line milk oil paint paper paste pipe powder razor rice screw signal socket solution spray spring
  stick table tank tea tool tube tubing wax wire

  beef lamb mackerel mutton onion pork prawn salmon salt sardine shrimp squid sugar tuna veal
`);

export const MATERIALS = createWordSet(`
  acrylic alloy aluminium asbestos bamboo brass bronze carbide carbon ceramic china
  chrome copper cotton ductile fiber fibre graphite gunmetal leather malleable manila melamine
  metal metallic neoprene nickel nitrile nylon plastic polyester polyethylene polypropylene
  porcelain ptfe pvc rubber silicone stainless steel synthetic teflon tungsten vinyl wood wooden
  wool zinc
`);

/** Colours and other attributes. Like materials, they name an item only if no other word does. */
export const MODIFIERS = createWordSet(`
  black blue brown clear dark fluorescent gold gray green grey incandescent instant left lower
  non-spark open red right silver transparent upper white yellow

  anti assorted automatic big blank canned chemical coarse cold common complete cordless deep
  digital double dried dry electric electrical electronic equal extra female fine flat fresh frozen full
  general half hard heavy hexagon high horizontal hot hydraulic industrial inside internal large
  long low magnetic male manual marine medium metric mini natural new non old ordinary outside
  oval plain pneumatic quick regular round sea self semi short single small soft solid spare special
  square standard straight super thick thin twin unequal universal vertical watertight whole wide

  american british chinese english european french german indian italian japanese korean
`);

export const MODIFIER_SUFFIX = /(?:\w\w[^e]ed|\w{3}(?<!veget)[ai]ble|less|proof|resistant)$/;

/** The modifiers that, like a material, characterise a group of different products. */
export const GROUP_MODIFIERS = createWordSet(`
  canned cordless disposable dried dry electric flared flareless fresh frozen galvanised hydraulic
  insulated non-spark pneumatic smoked
`);

/** Attributes of several words, which are kept or dropped together. */
export const COMPOUND_MODIFIERS = [
  'alloy steel',
  'carbon steel',
  'carbon tool steel',
  'cast iron',
  'cast steel',
  'cold finished',
  'cold rolled',
  'ductile iron',
  'explosion proof',
  'forged steel',
  'heavy duty',
  'high pressure',
  'high speed',
  'hot rolled',
  'light duty',
  'low pressure',
  'malleable cast iron',
  'malleable iron',
  'mild steel',
  'open end',
  'quick frozen',
  'self adhesive',
  'stainless steel',
  'tool steel',
];

/** Words that say nothing once the number or model that follows them is dropped. */
export const FILLER_WORDS = createWordSet(`
  a acc an app approved approx are at be brand btl capacity ccs cert cir cm color colour continued deg
  detail dia diam diameter dn do etc feet ft grade grm id inch is it item keep kg length local ltr max
  met mett min ml mm model mtr must no nom nominal not od only over pc pcs pk pkt pn qty size sq
  swl the thick thickness this ty type under use used very width wll
`);

/** Words after which a name describes the item's purpose or parts, and no longer the item. */
export const PREPOSITIONS = createWordSet('by for in of on to with without');
export const CONJUNCTIONS = createWordSet('and or /');

export const ABBREVIATIONS: ReadonlyMap<string, string> = new Map([
  ['&', 'and'],
  ['alum', 'aluminium'],
  ['aluminum', 'aluminium'],
  ['carbonsteel', 'carbon steel'],
  ['castiron', 'cast iron'],
  ['c-iron', 'cast iron'],
  ['c-steel', 'cast steel'],
  ['elec', 'electric'],
  ['f/', 'for'],
  ['galv', 'galvanised'],
  ['galvanized', 'galvanised'],
  ['hex', 'hexagon'],
  ['hot-roll', 'hot rolled'],
  ['openend', 'open end'],
  ['plier', 'pliers'],
  ['polypro', 'polypropylene'],
  ['quick frozen', 'frozen'],
  ['s.steel', 'stainless steel'],
  ['st.steel', 'stainless steel'],
  ['stl', 'steel'],
  ['symbol', 'sign'],
  ['symbols', 'signs'],
  ['un-galv', 'ungalvanised'],
  ['ungalv', 'ungalvanised'],
  ['ungalvanized', 'ungalvanised'],
  ['w/', 'with'],
  ['w/o', 'without'],
  ['w/out', 'without'],
]);

/** Any other word of up to three letters, unless it is listed above, is taken for an acronym. */
export const SHORT_WORDS = createWordSet(`
  aid air ale all arc arm ash awl bat bay bed bib bin bob bow bun can car cat cob cod cow cut day
  de dee dip do dog dot dye ear eco eel egg end eye fat fid fig fin fit flu fly fog fry gap gas gel gin
  gum gym hi hip hoe hub ice jaw jet jig keg lag lay leg lid lip log lug man map men mix mud no not oak
  oar oat off one out ox pea peg per pie ply pop pry ram rat raw ray re rib rig rim roe row rum run
  rye set six soy sun tin toe top tow toy try tub tug two un up wad way web wet wok yam zip
`);

/** Words that keep these capitals. An acronym that is short or has no vowel needs no entry. */
export const CAPITALISED_WORDS = createWordSet(`
  AISI ANSI ASTM ATEX EPDM EPIRB IALA IMDG ISPS IWRC MARPOL NEMA PTFE SOLAS SOPEP UHMWPE USCG

  Allen American British Chinese Crosby English European French German Indian Irish Italian
  Japanese Korea Korean Morse Nakajima Panama Phillips Scotch Storz Suez Teflon Whitworth
`);
