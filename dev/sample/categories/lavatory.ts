import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const LAVATORY_SECTIONS: SectionDefinition[] = [
  {
    name: 'Taps and showers',
    families: [
      {
        title: 'Water taps',
        name: 'Water tap',
        options: [
          ['basin pillar', 'basin mixer', 'shower mixer', 'sink mixer', 'self-closing'],
          listSizes('#"', '1/2 3/4'),
        ],
        unit: 'PCS',
        description: 'Chrome plated brass faucet.',
      },
      {
        title: 'Shower hoses',
        name: 'Shower hose',
        options: [listSizes('# m', '1.25 1.5 2')],
        unit: 'PCS',
        description: 'Flexible stainless casing with 1/2" nuts.',
      },
      {
        title: 'Flexible tap connectors',
        name: 'Flexible tap connector',
        options: [listSizes('#"', '3/8 1/2 3/4'), listSizes('# mm', '200 300 400 500 600 800')],
        unit: 'PCS',
        description: 'Braided hose with a swivel nut at each end.',
        images: ['hoseAssembly.svg'],
      },
    ],
  },
  {
    name: 'Toilets and drains',
    families: [
      {
        title: 'Toilet seats',
        name: 'Toilet seat',
        options: [
          ['round', 'elongated'],
          ['standard', 'soft close'],
        ],
        unit: 'PCS',
        description: 'White, with a lid and stainless hinges.',
      },
      {
        title: 'Waste traps',
        name: 'Waste trap',
        options: [
          ['bottle', 'P type', 'S type'],
          ['plastic', 'chrome plated'],
          listSizes('# mm', '32 40 50'),
        ],
        unit: 'PCS',
        description: 'For wash basins and sinks.',
      },
      {
        title: 'Toilet paper',
        name: 'Toilet paper',
        options: [listSizes('# ply', '1 2 3')],
        unit: 'CTN',
        description: 'Suitable for vacuum systems. Carton of 48 rolls.',
      },
    ],
  },
];
