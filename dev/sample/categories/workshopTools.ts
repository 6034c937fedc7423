import { STRIKING_METALS } from '../sharedOptions';
import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const WORKSHOP_TOOLS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Hammers, chisels and scrapers',
    families: [
      {
        title: 'Ball pein hammers',
        name: 'Ball pein hammer',
        options: [STRIKING_METALS, listSizes('# g', '225 340 450 680 900')],
        unit: 'PCS',
        description: 'Engineer’s hammer with a hickory handle.',
      },
      {
        title: 'Sledge hammers',
        name: 'Sledge hammer',
        options: [STRIKING_METALS, listSizes('# kg', '2 3 4 5 6 8')],
        unit: 'PCS',
        description: 'Double faced, with a fibreglass handle.',
      },
      {
        title: 'Chipping hammers',
        name: 'Chipping hammer',
        options: [STRIKING_METALS, listSizes('# g', '300 450 600')],
        unit: 'PCS',
        description: 'Crossed chisel ends remove rust scale and old paint.',
      },
      {
        title: 'Cold chisels',
        name: 'Cold chisel',
        options: [
          STRIKING_METALS,
          ['flat', 'cross cut'],
          listSizes('# mm long', '150 200 250 300'),
        ],
        unit: 'PCS',
        description: 'Octagonal shank with a hardened edge.',
      },
      {
        title: 'Pin punches',
        name: 'Pin punch',
        options: [['short', 'long'], listSizes('# mm', '2 3 4 5 6 8 10')],
        unit: 'PCS',
        description: 'Parallel drift for driving out pins.',
      },
      {
        title: 'Deck scrapers',
        name: 'Deck scraper',
        options: [
          STRIKING_METALS,
          ['straight', 'angled', 'long handled'],
          listSizes('# mm', '50 75 100'),
        ],
        unit: 'PCS',
        description: 'Removes loose paint and rust.',
      },
    ],
  },
  {
    name: 'Files, pliers and cutters',
    families: [
      {
        title: 'Engineer’s files',
        name: 'Engineer’s file',
        options: [
          ['flat', 'half round', 'round', 'square', 'triangular'],
          ['bastard', 'second cut', 'smooth'],
          ['with handle', 'without handle'],
          listSteps('# mm', 100, 400, 50),
        ],
        unit: 'PCS',
        description: 'Double cut carbon steel. The length excludes the tang.',
      },
      {
        title: 'Pliers',
        name: 'Pliers',
        options: [
          ['combination', 'long nose', 'side cutting', 'water pump'],
          ['standard', 'insulated 1000 V', 'non-sparking'],
          listSizes('# mm', '160 180 200 250'),
        ],
        unit: 'PCS',
        description: 'Forged, with hardened jaws and moulded grips.',
      },
      {
        title: 'Circlip pliers',
        name: 'Circlip pliers',
        options: [
          ['internal', 'external'],
          ['straight', 'bent'],
          listSizes('# mm', '140 180 225 320'),
        ],
        unit: 'PCS',
        description: 'For fitting and removing retaining rings.',
      },
      {
        title: 'Bolt cutters',
        name: 'Bolt cutter',
        options: [listSizes('# mm', '350 450 600 750 900 1050')],
        unit: 'PCS',
        description: 'Cuts chain, padlocks and container seals.',
      },
    ],
  },
  {
    name: 'Workshop tools',
    families: [
      {
        title: 'Bearing pullers',
        name: 'Bearing puller',
        options: [
          ['two jaws', 'three jaws'],
          listSizes('# mm spread', '75 100 150 200 250 300 375'),
        ],
        unit: 'SET',
        description: 'Draws bearings, gears and couplings off a shaft.',
      },
      {
        title: 'Bench vices',
        name: 'Bench vice',
        options: [['fixed base', 'swivel base'], listSizes('# mm jaw', '100 125 150 200')],
        unit: 'PCS',
        description: 'Parallel vice with renewable jaws.',
      },
      {
        title: 'Grease guns',
        name: 'Grease gun',
        options: [['lever', 'pistol grip'], listSizes('# ml', '200 400 500')],
        unit: 'PCS',
        description: 'With a flexible hose and hydraulic coupler.',
      },
      {
        title: 'Hydraulic jacks',
        name: 'Hydraulic jack',
        options: [listSizes('# t', '2 5 10 20 30 50')],
        unit: 'PCS',
        description: 'Bottle jack with an overload valve.',
      },
    ],
  },
];
