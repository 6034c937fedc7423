import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const CLEANING_SECTIONS: SectionDefinition[] = [
  {
    name: 'Deck and engine chemicals',
    families: [
      {
        title: 'Marine cleaners',
        name: 'Marine cleaner',
        options: [
          [
            'degreaser',
            'rust remover',
            'descaler',
            'carbon remover',
            'air cooler',
            'separator disc',
            'cargo hold',
            'cement remover',
            'tank wash',
          ],
          listSizes('# l', '25 60 210'),
        ],
        unit: 'DRM',
        description: 'Concentrate. Read the safety data sheet before use.',
        images: ['drum.svg'],
      },
      {
        title: 'Water treatment',
        name: 'Water treatment',
        options: [
          [
            'boiler alkalinity',
            'oxygen scavenger',
            'cooling water inhibitor',
            'evaporator antiscalant',
          ],
          listSizes('# l', '25 210'),
        ],
        unit: 'DRM',
        description: 'Dose according to the daily water test.',
        images: ['drum.svg'],
      },
    ],
  },
  {
    name: 'Housekeeping',
    families: [
      {
        title: 'Detergent',
        name: 'Detergent',
        options: [
          ['dishwashing', 'laundry', 'floor', 'toilet', 'glass', 'oven'],
          listSizes('# l', '1 5'),
        ],
        unit: 'BTL',
        description: 'Liquid cleaner for the galley and accommodation.',
      },
      {
        title: 'Cotton rags',
        name: 'Cotton rags',
        options: [['white', 'coloured'], listSizes('# kg', '5 10 25')],
        unit: 'BAG',
        description: 'Washed wiping cloths without buttons or zips.',
      },
      {
        title: 'Garbage bags',
        name: 'Garbage bag',
        options: [['black', 'clear', 'red', 'blue', 'green'], listSizes('# l', '30 60 120 240')],
        unit: 'RLS',
        description: 'Heavy duty, coloured for waste segregation. Roll of 25.',
      },
      {
        title: 'Hand cleaner',
        name: 'Hand cleaner',
        options: [['gel', 'with grit'], listSizes('# l', '1 5')],
        unit: 'CAN',
        description: 'Removes oil and grease without solvent.',
      },
      {
        title: 'Mop heads',
        name: 'Mop head',
        options: [['cotton', 'microfibre'], listSizes('# g', '250 350 450')],
        unit: 'PCS',
        description: 'Machine washable.',
      },
      {
        title: 'Buckets',
        name: 'Bucket',
        options: [['plastic', 'rubber', 'galvanised'], listSizes('# l', '10 15 20')],
        unit: 'PCS',
        description: 'With a steel handle.',
      },
    ],
  },
];
