import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const DRUM_SIZES = listSizes('# l', '20 60 208');

export const PETROLEUM_PRODUCTS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Lubricating oil',
    families: [
      {
        title: 'Hydraulic oil',
        name: 'Hydraulic oil',
        options: [
          ['mineral', 'high viscosity index', 'biodegradable'],
          listSizes('ISO VG #', '15 22 32 46 68 100'),
          DRUM_SIZES,
        ],
        unit: 'DRM',
        description: 'Anti-wear oil for steering gear, cranes and hatch covers.',
        images: ['drum.svg'],
      },
      {
        title: 'Gear oil',
        name: 'Gear oil',
        options: [
          ['mineral', 'synthetic', 'biodegradable'],
          listSizes('ISO VG #', '68 100 150 220 320 460 680'),
          DRUM_SIZES,
        ],
        unit: 'DRM',
        description: 'Extreme pressure oil for enclosed gears.',
        images: ['drum.svg'],
      },
      {
        title: 'Diesel engine oil',
        name: 'Diesel engine oil',
        options: [listSizes('SAE #', '30 40 10W-40 15W-40'), DRUM_SIZES],
        unit: 'DRM',
        description: 'For generator, lifeboat and emergency engines.',
        images: ['drum.svg'],
      },
      {
        title: 'Compressor oil',
        name: 'Compressor oil',
        options: [['air', 'refrigeration'], listSizes('ISO VG #', '32 46 68 100'), DRUM_SIZES],
        unit: 'DRM',
        description: 'Synthetic. Check the grade against the lubrication chart.',
        images: ['drum.svg'],
      },
    ],
  },
  {
    name: 'Grease and sprays',
    families: [
      {
        title: 'Grease',
        name: 'Grease',
        options: [
          ['lithium EP', 'calcium sulphonate', 'molybdenum', 'high temperature', 'wire rope'],
          listSizes('NLGI #', '1 2 3'),
          listSizes('# kg', '1 5 18'),
        ],
        unit: 'CAN',
        description: 'Water resistant. Do not mix different thickeners.',
        images: ['paintCan.svg'],
      },
      {
        title: 'Lubricant sprays',
        name: 'Lubricant spray',
        options: [
          ['penetrating oil', 'silicone', 'dry PTFE', 'chain', 'open gear', 'copper anti-seize'],
        ],
        unit: 'CAN',
        description: 'Aerosol, 400 ml.',
      },
    ],
  },
];
