import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const WELFARE_SECTIONS: SectionDefinition[] = [
  {
    name: 'Sport and fitness',
    families: [
      {
        title: 'Dumbbells',
        name: 'Dumbbell',
        options: [['cast iron', 'rubber coated'], listSteps('# kg', 2, 30, 2)],
        unit: 'PRS',
        description: 'Hexagonal heads do not roll in a seaway.',
      },
      {
        title: 'Balls',
        name: 'Ball',
        options: [
          ['basketball', 'football', 'volleyball'],
          ['indoor', 'outdoor'],
        ],
        unit: 'PCS',
        description: 'Full size, supplied deflated.',
      },
      {
        title: 'Table tennis equipment',
        name: 'Table tennis equipment',
        options: [['two bats', 'net and posts', 'twelve balls']],
        unit: 'SET',
        description: 'For the crew recreation room.',
      },
    ],
  },
  {
    name: 'Games and entertainment',
    families: [
      {
        title: 'Games',
        name: 'Game',
        options: [
          ['chess', 'draughts', 'backgammon', 'dominoes', 'mahjong', 'darts', 'playing cards'],
        ],
        unit: 'SET',
        description: 'Complete in a storage box.',
      },
      {
        title: 'Televisions',
        name: 'Television',
        options: [listSizes('#"', '32 43 50 55 65')],
        unit: 'SET',
        description: 'Multi-system, 100 to 240 V, with a bulkhead bracket.',
      },
      {
        title: 'Guitar strings',
        name: 'Guitar strings',
        options: [['classical', 'acoustic', 'electric']],
        unit: 'SET',
        description: 'Set of six.',
      },
    ],
  },
];
