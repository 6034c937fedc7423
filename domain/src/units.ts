/** Each row lists the spellings of one unit. The first is the canonical spelling. */
const WHOLE_COUNT_UNITS = [
  'PCS PC PCE PCES PS PIECE PIECES EA EACH NO NOS UNIT UNITS',
  'SET SETS',
  'PRS PR PAIR PAIRS',
  'BAG BAGS',
  'BALE BALES',
  'BAR BARS',
  'BDL BDLS BUNDLE BUNDLES',
  'BLT',
  'BOX BX BOXES',
  'BTL BTLS BOT BOTTLE BOTTLES',
  'BUCKET BUCKETS',
  'BUNCH BUNCHES',
  'C/L CL COIL COILS',
  'C/S CS CASE CASES',
  'CAN CANS',
  'CTN CT CTNS CARTON CARTONS',
  'CUP CUPS',
  'CYL CYLINDER CYLINDERS',
  'DOZ DZ DOZEN DOZENS',
  'DRM DRMS DR DRUM DRUMS',
  'HNK HANK HANKS',
  'JAR JARS',
  'KEG KEGS',
  'KIT KITS',
  'LGH LGTH LENGTH LENGTHS',
  'LOT LOTS',
  'LOV LOVS LOAF LOAVES',
  'PAD PADS',
  'PKT PKTS PK PKG PKGS PCK PACK PACKS PACKET PACKETS',
  'PL PAIL PAILS',
  'REEL REELS',
  'RLS RL ROL ROLL ROLLS',
  'RM REAM REAMS',
  'SACK SACKS',
  'SHT SHTS SHEET SHEETS',
  'SPL SPOOL SPOOLS',
  'TIN TINS',
  'TRAY TRAYS',
  'TUB TUBS TUBE TUBES',
  'VOL VOLS VOLUME VOLUMES',
];

/** Units of mass, length, area and volume, in the same format. */
const MEASURED_UNITS = [
  'KG KGS KILO KILOS KILOGRAM KILOGRAMS',
  'GRM G GR GM GMS GRMS GRAM GRAMS',
  'TON TONS TONNE TONNES',
  'LB LBS POUND POUNDS',
  'MTR M MTRS METER METERS METRE METRES',
  'CM',
  'FT FOOT FEET',
  'YD YDS YARD YARDS',
  'M2 SQM',
  'M3 CBM',
  'LTR L LT LTRS LITER LITERS LITRE LITRES',
  'ML',
  'GAL GALS GALLON GALLONS',
];

/** Sizes in grams, metres and millilitres. US and imperial gallons differ, so GAL has none. */
const UNIT_SCALES: Record<string, number>[] = [
  { GRM: 1, KG: 1000, TON: 1_000_000, LB: 453.59237 },
  { CM: 0.01, MTR: 1, FT: 0.3048, YD: 0.9144 },
  { ML: 1, LTR: 1000, M3: 1_000_000 },
  // Catalogues use both words for one container.
  { CAN: 1, TIN: 1 },
];

interface UnitDefinition {
  canonicalSpelling: string;
  isWholeCount: boolean;
}

/** Returns a unit as a catalogue spells it: `Pcs.` becomes `PCS`. */
export function normalizeUnit(unit: string): string {
  return unit.normalize('NFKC').toUpperCase().trim().replace(/\.$/, '');
}

function getLookupKey(unit: string): string {
  return normalizeUnit(unit).replace(/[\s./()'’]/g, '');
}

function listDefinitions(rows: string[], isWholeCount: boolean): [string, UnitDefinition][] {
  return rows.flatMap(row => {
    const spellings = row.split(' ');
    const definition = { canonicalSpelling: spellings[0] ?? row, isWholeCount };
    return spellings.map((spelling): [string, UnitDefinition] => [
      getLookupKey(spelling),
      definition,
    ]);
  });
}

const DEFINITIONS = new Map([
  ...listDefinitions(WHOLE_COUNT_UNITS, true),
  ...listDefinitions(MEASURED_UNITS, false),
]);

/** Most units are already in their normal spelling, and normalising is the slow part. */
function findDefinition(unit: string): UnitDefinition | undefined {
  return DEFINITIONS.get(unit) ?? DEFINITIONS.get(getLookupKey(unit));
}

export function isKnownUnit(unit: string): boolean {
  return findDefinition(unit) !== undefined;
}

/** Returns whether quantities of `unit` must be integers. An unknown unit allows decimals. */
export function isWholeCountUnit(unit: string): boolean {
  return findDefinition(unit)?.isWholeCount ?? false;
}

function getCanonicalSpelling(unit: string): string {
  return findDefinition(unit)?.canonicalSpelling ?? getLookupKey(unit);
}

/** Returns whether two spellings name one unit, as PRS and "pair" do. */
export function areUnitsEqual(firstUnit: string, secondUnit: string): boolean {
  return getCanonicalSpelling(firstUnit) === getCanonicalSpelling(secondUnit);
}

export function isUnitAmong(unit: string, units: string[]): boolean {
  return units.some(otherUnit => areUnitsEqual(unit, otherUnit));
}

/** Returns how many `toUnit` one `fromUnit` is for any item, or null if that depends on the item. */
export function getUnitFactor(fromUnit: string, toUnit: string): number | null {
  if (areUnitsEqual(fromUnit, toUnit)) return 1;
  for (const scales of UNIT_SCALES) {
    const fromScale = scales[getCanonicalSpelling(fromUnit)];
    const toScale = scales[getCanonicalSpelling(toUnit)];
    if (fromScale && toScale) return fromScale / toScale;
  }
  return null;
}
