import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const PAINTING_EQUIPMENT_SECTIONS: SectionDefinition[] = [
  {
    name: 'Brushes and rollers',
    families: [
      {
        title: 'Flat paint brushes',
        name: 'Flat paint brush',
        options: [
          ['natural bristle', 'synthetic', 'mixed bristle'],
          listSizes('# mm', '13 19 25 38 50 63 75 100 125'),
        ],
        unit: 'PCS',
        description: 'Wooden handle and a rustproof ferrule.',
        images: ['paintBrush.svg'],
      },
      {
        title: 'Radiator brushes',
        name: 'Radiator brush',
        options: [listSizes('# mm', '25 38 50 63 75')],
        unit: 'PCS',
        description: 'Dog leg brush that reaches behind pipes and frames.',
      },
      {
        title: 'Paint rollers',
        name: 'Paint roller',
        options: [
          ['lambswool', 'polyester', 'microfibre'],
          ['short pile', 'long pile'],
          listSizes('# mm', '100 150 180 230'),
        ],
        unit: 'PCS',
        description: 'Solvent resistant sleeve on a frame that takes an extension pole.',
        images: ['paintRoller.svg'],
      },
    ],
  },
  {
    name: 'Spraying and masking',
    families: [
      {
        title: 'Airless spray tips',
        name: 'Airless spray tip',
        options: [listSizes('# fan', '20° 30° 40° 50° 60°'), listSteps('0.0#" orifice', 11, 31, 2)],
        unit: 'PCS',
        description: 'Reversible tungsten carbide tip.',
      },
      {
        title: 'Masking tape',
        name: 'Masking tape',
        options: [['indoor', 'UV resistant'], listSizes('# mm', '19 25 38 50 75')],
        unit: 'RLS',
        description: 'Crepe paper, 50 m.',
      },
    ],
  },
];
