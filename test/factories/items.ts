import type { ItemAnnotations } from '@forepeak/domain/catalogue/types';

export interface TestItem extends ItemAnnotations {
  code: string;
  name: string;
  unit: string;
  description?: string;
  section?: string;
  subsection?: string;
  /** Image file names, separated by semicolons. */
  image?: string;
}

export const ONIONS: TestItem = {
  code: '000140',
  name: 'Onions, red, fresh',
  unit: 'KG',
  section: 'Fresh vegetables',
  subsection: 'Onions',
};

export const GLOVES: TestItem = {
  code: '190210',
  name: 'Work gloves, leather palm, size L',
  unit: 'PRS',
  description: 'Reinforced thumb and safety cuff, for handling wire and mooring lines.',
  section: 'Gloves and mittens',
  subsection: 'Work gloves',
};

export const ROPE: TestItem = {
  code: '210330',
  name: 'Polypropylene rope, 3-strand, 12 mm',
  unit: 'MTR',
  description: 'Floats, and resists rot. For heaving lines and lashings.',
  section: 'Fibre ropes',
  subsection: 'Polypropylene rope',
};

function createBowShackle(code: string, size: string): TestItem {
  return {
    code,
    name: `Bow shackle, galvanised, ${size}`,
    unit: 'PCS',
    description: 'Forged carbon steel with a screw pin, for lifting and towing.',
    section: 'Shackles',
    subsection: 'Bow shackles',
  };
}

export const SHACKLE = createBowShackle('230410', '16 mm');
export const LARGE_SHACKLE = createBowShackle('230411', '22 mm');

export const TEST_ITEMS: TestItem[] = [
  ONIONS,
  GLOVES,
  ROPE,
  SHACKLE,
  LARGE_SHACKLE,
  {
    code: '230420',
    name: 'Dee shackle, stainless, 8 mm',
    unit: 'PCS',
    description: 'Cast steel with a captive pin. Not for lifting.',
    section: 'Shackles',
    subsection: 'Dee shackles',
  },
  {
    code: '230510',
    name: 'Eye hook with latch, 2 t',
    unit: 'PCS',
    description: 'Forged alloy steel, for lifting with a chain sling or a shackle.',
    section: 'Hooks',
    subsection: 'Eye hooks',
  },
  {
    code: '230610',
    name: 'Tarpaulin, PVC coated, 4 x 6 m',
    unit: 'SHT',
    section: 'Covers',
    subsection: 'Tarpaulins',
  },
];
