import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const SUPPLIES = ['110 V', '220 V', '18 V cordless'];

export const POWER_TOOLS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Pneumatic tools',
    families: [
      {
        title: 'Pneumatic impact wrenches',
        name: 'Pneumatic impact wrench',
        options: [listSizes('#" drive', '3/8 1/2 3/4 1 1-1/2'), ['short anvil', 'long anvil']],
        unit: 'SET',
        description: 'Reversible, for air at 6.3 bar.',
      },
      {
        title: 'Needle scalers',
        name: 'Needle scaler',
        options: [['straight', 'pistol grip'], listSizes('# needles', '12 19 28')],
        unit: 'SET',
        description: 'Air driven, for derusting welds and corners.',
      },
      {
        title: 'Scaler needles',
        name: 'Scaler needle',
        options: [['steel', 'non-sparking'], listSizes('# mm', '2 3 4')],
        unit: 'PKT',
        description: 'Spare needles 180 mm long. Packet of 100.',
      },
      {
        title: 'Diaphragm pumps',
        name: 'Diaphragm pump',
        options: [
          ['aluminium', 'polypropylene', 'stainless 316'],
          ['NBR', 'PTFE'],
          listSizes('#"', '1/2 1 1-1/2 2 3'),
        ],
        unit: 'SET',
        description: 'Air operated and self-priming, for bilges and spills.',
      },
    ],
  },
  {
    name: 'Electric tools',
    families: [
      {
        title: 'Angle grinders',
        name: 'Angle grinder',
        options: [SUPPLIES, listSizes('# mm', '100 115 125 180 230')],
        unit: 'SET',
        description: 'With a guard, side handle and restart protection.',
      },
      {
        title: 'Electric drills',
        name: 'Electric drill',
        options: [SUPPLIES, listSizes('# mm chuck', '10 13 16')],
        unit: 'SET',
        description: 'Reversible, with variable speed.',
      },
      {
        title: 'High pressure cleaners',
        name: 'High pressure cleaner',
        options: [listSizes('# V three-phase', '220 440'), listSizes('# bar', '150 200 350 500')],
        unit: 'SET',
        description: 'With a lance and 20 m of hose.',
      },
      {
        title: 'Portable ventilation fans',
        name: 'Portable ventilation fan',
        options: [
          ['110 V', '220 V'],
          ['standard', 'explosion proof'],
          listSizes('# mm', '200 300 400'),
        ],
        unit: 'SET',
        description: 'Axial blower for tanks and enclosed spaces.',
      },
    ],
  },
];
