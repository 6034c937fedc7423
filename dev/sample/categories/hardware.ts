import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const HARDWARE_SECTIONS: SectionDefinition[] = [
  {
    name: 'Locks and door fittings',
    families: [
      {
        title: 'Padlocks',
        name: 'Padlock',
        options: [
          ['brass', 'stainless 316', 'laminated steel'],
          ['keyed alike', 'keyed different'],
          ['standard shackle', 'long shackle'],
          listSizes('# mm', '20 25 30 40 50 60 70'),
        ],
        unit: 'PCS',
        description: 'Pin tumbler lock with two keys, sized by body width.',
        images: ['padlock.svg'],
      },
      {
        title: 'Butt hinges',
        name: 'Butt hinge',
        options: [
          ['brass', 'stainless 316', 'zinc plated'],
          listSizes('# mm', '40 50 65 75 100 125'),
        ],
        unit: 'PRS',
        description: 'With countersunk holes, for doors and lockers.',
      },
      {
        title: 'Barrel bolts',
        name: 'Barrel bolt',
        options: [['brass', 'stainless 316'], listSizes('# mm', '50 75 100 150 200')],
        unit: 'PCS',
        description: 'Surface mounted, with its keeper.',
      },
      {
        title: 'Cabin hooks',
        name: 'Cabin hook',
        options: [['brass', 'stainless 316'], listSizes('# mm', '75 100 150 200')],
        unit: 'PCS',
        description: 'Holds a door open in a seaway.',
      },
    ],
  },
  {
    name: 'General hardware',
    families: [
      {
        title: 'Castors',
        name: 'Castor',
        options: [
          ['rubber', 'nylon', 'polyurethane'],
          ['fixed', 'swivel', 'braked'],
          listSizes('# mm', '50 75 100 125 150 200'),
        ],
        unit: 'PCS',
        description: 'Plate mounted trolley wheel.',
      },
      {
        title: 'Wire nails',
        name: 'Wire nail',
        options: [['bright steel', 'galvanised'], listSizes('# mm', '25 40 50 65 75 100 125 150')],
        unit: 'KG',
        description: 'Flat head, for dunnage and carpentry.',
      },
      {
        title: 'Wire mesh',
        name: 'Wire mesh',
        options: [
          ['brass', 'stainless 304', 'stainless 316'],
          listSizes('# mesh', '10 16 20 30 40 60 80 100'),
        ],
        unit: 'MTR',
        description: 'Woven gauze 1 m wide, for strainers and vent screens.',
      },
    ],
  },
];
