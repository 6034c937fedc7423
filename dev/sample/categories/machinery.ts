import { listSizePairs, listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const MACHINERY_SECTIONS: SectionDefinition[] = [
  {
    name: 'Power transmission',
    families: [
      {
        title: 'Classical V-belts',
        name: 'Classical V-belt',
        options: [
          listSizes('section #', 'Z A B C'),
          ['wrapped', 'cogged'],
          listSteps('#" inside length', 30, 125),
        ],
        unit: 'PCS',
        description: 'Oil resistant and antistatic. Replace all the belts of a drive together.',
        images: ['vBelt.svg'],
      },
      {
        title: 'Wedge belts',
        name: 'Wedge belt',
        options: [
          listSizes('section #', 'SPZ SPA SPB XPZ XPA XPB'),
          listSizes(
            '# mm',
            '1250 1320 1400 1450 1500 1550 1600 1650 1700 1750 1800 1850 1900 1950 2000 2060 2120 2180 2240 2300 2360 2430 2500 2580 2650 2720 2800 2900 3000 3150 3350 3550',
          ),
        ],
        unit: 'PCS',
        description: 'Narrow V-belt for compressors and fans, sized by datum length.',
        images: ['vBelt.svg'],
      },
      {
        title: 'Parallel keys',
        name: 'Parallel key',
        options: [
          ['carbon steel', 'stainless 316'],
          listSizePairs(
            '# mm wide x # mm',
            '4 5 6 8 10 12 14 16 18 20 22 25',
            '16 20 25 32 40 45 50 56 63 70 80 90 100 110 125 140 160',
            [2.5, 10],
          ),
        ],
        unit: 'PCS',
        description: 'Round ended shaft key to DIN 6885 form A.',
        images: ['shaftKey.svg'],
      },
      {
        title: 'Roller chain',
        name: 'Roller chain',
        options: [['simplex', 'duplex', 'triplex'], listSizes('#', '06B 08B 10B 12B 16B 20B')],
        unit: 'MTR',
        description: 'Steel drive chain to ISO 606.',
      },
      {
        title: 'Coupling spiders',
        name: 'Coupling spider',
        options: [['NBR', 'polyurethane'], listSizes('# mm OD', '40 55 65 80 95 105 120 135 160')],
        unit: 'PCS',
        description: 'Flexible insert for a jaw coupling.',
      },
    ],
  },
  {
    name: 'Springs and retaining rings',
    families: [
      {
        title: 'Compression springs',
        name: 'Compression spring',
        options: [
          ['spring steel', 'stainless 304'],
          listSizePairs(
            '# mm wire x # mm OD',
            '1 1.6 2 2.5 3.2 4 5',
            '8 10 12 16 20 25 32 40 50',
            [6, 11],
          ),
          listSizes('# mm long', '40 50 65 80 100 125'),
        ],
        unit: 'PCS',
        description: 'Right-hand wound, with closed ends. The length is unloaded.',
        images: ['spring.svg'],
      },
      {
        title: 'Circlips',
        name: 'Circlip',
        options: [
          ['spring steel', 'stainless 304'],
          ['internal', 'external'],
          listSizes(
            '# mm',
            '8 10 12 14 15 16 17 18 19 20 22 24 25 26 28 30 32 35 37 38 40 42 45 47 48 50 52 55 58 60 62 65 68 70 72 75 80 85 90 95 100',
          ),
        ],
        unit: 'PCS',
        description: 'Retaining ring, sized by the shaft or bore and not by the groove.',
      },
    ],
  },
  {
    name: 'Motors and pump parts',
    families: [
      {
        title: 'Three-phase motors',
        name: 'Three-phase motor',
        options: [
          ['foot mounted', 'flange mounted'],
          ['380 V 50 Hz', '440 V 60 Hz'],
          listSizes('# pole', '2 4 6'),
          listSizes('# kW', '0.37 0.55 0.75 1.1 1.5 2.2 3 4 5.5 7.5 11 15 18.5 22'),
        ],
        unit: 'SET',
        description: 'Squirrel cage induction motor, IP55, with class F insulation.',
      },
      {
        title: 'Mechanical seals',
        name: 'Mechanical seal',
        options: [
          ['carbon and ceramic', 'silicon carbide'],
          ['NBR', 'FKM', 'EPDM'],
          listSizes('# mm shaft', '12 14 16 18 20 22 24 25 28 30 32 35 38 40 45 50 55 60 65 70'),
        ],
        unit: 'SET',
        description: 'Single spring bellows seal with its seat, for centrifugal pumps.',
      },
      {
        title: 'Hydraulic filter elements',
        name: 'Hydraulic filter element',
        options: [
          ['glass fibre', 'cellulose', 'wire mesh'],
          listSizes('# micron', '10 25 40'),
          listSizes('# l/min', '30 60 110 160 240 330'),
        ],
        unit: 'PCS',
        description: 'Return line cartridge. State the housing model when ordering.',
      },
      {
        title: 'Grease nipples',
        name: 'Grease nipple',
        options: [
          ['zinc plated', 'stainless 316'],
          ['straight', '45°', '90°'],
          ['M6', 'M8', 'M10', '1/8" BSP', '1/4" BSP'],
        ],
        unit: 'PCS',
        description: 'Hydraulic type with a ball check.',
      },
    ],
  },
];
