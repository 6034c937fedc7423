import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const LINEN_COLOURS = ['white', 'cream', 'light blue', 'navy', 'green', 'grey'];
const BED_SIZES = ['single', 'wide single', 'double'];

export const CLOTH_AND_LINEN_SECTIONS: SectionDefinition[] = [
  {
    name: 'Bedding',
    families: [
      {
        title: 'Bed sheets',
        name: 'Bed sheet',
        options: [['cotton', 'polycotton'], ['flat', 'fitted'], LINEN_COLOURS, BED_SIZES],
        unit: 'PCS',
        description: 'Pre-shrunk plain weave, washable at 60 °C.',
      },
      {
        title: 'Duvet covers',
        name: 'Duvet cover',
        options: [['cotton', 'polycotton'], LINEN_COLOURS, BED_SIZES],
        unit: 'PCS',
        description: 'With an envelope closure.',
      },
      {
        title: 'Pillow cases',
        name: 'Pillow case',
        options: [['cotton', 'polycotton'], LINEN_COLOURS],
        unit: 'PCS',
        description: 'Fits a 50 x 70 cm pillow.',
      },
      {
        title: 'Blankets',
        name: 'Blanket',
        options: [['wool', 'fleece'], ['navy', 'grey'], BED_SIZES],
        unit: 'PCS',
        description: 'Flame retardant, with bound edges.',
      },
      {
        title: 'Mattresses',
        name: 'Mattress',
        options: [['foam', 'sprung'], listSizes('# x 200 cm', '80 90 120 140')],
        unit: 'PCS',
        description: 'Flame retardant, with a removable cover.',
      },
    ],
  },
  {
    name: 'Towels and table linen',
    families: [
      {
        title: 'Towels',
        name: 'Towel',
        options: [['face', 'hand', 'bath'], LINEN_COLOURS],
        unit: 'PCS',
        description: 'Cotton terry, 450 g/m².',
      },
      {
        title: 'Table cloths',
        name: 'Table cloth',
        options: [LINEN_COLOURS, listSizes('140 x # cm', '140 180 240 300')],
        unit: 'PCS',
        description: 'Hemmed polycotton for the mess room.',
      },
    ],
  },
];
