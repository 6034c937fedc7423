import { STRIKING_METALS } from '../sharedOptions';
import { listSizePairs, listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

const TOOL_FINISHES = ['chrome vanadium', 'black finish', 'stainless steel', 'non-sparking'];
const SPANNER_SIZES = listSizes(
  '# mm',
  '6 7 8 9 10 11 12 13 14 15 16 17 18 19 20 21 22 23 24 25 26 27 28 29 30 32 34 36 38 41 46 50',
);
const INCH_SPANNER_SIZES = listSizes(
  '#"',
  '1/4 5/16 3/8 7/16 1/2 9/16 5/8 11/16 3/4 13/16 7/8 15/16 1 1-1/16 1-1/8 1-1/4 1-5/16 1-3/8 1-1/2',
);
const SOCKET_TYPES = ['chrome vanadium', 'impact grade', 'non-sparking'];

export const SPANNERS_AND_DRIVERS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Spanners and wrenches',
    families: [
      {
        title: 'Open end spanners',
        name: 'Open end spanner',
        options: [TOOL_FINISHES, SPANNER_SIZES],
        unit: 'PCS',
        description:
          'Drop forged single ended wrench, with the jaw set at 15°. The size is across flats.',
        images: ['openSpanner.svg'],
      },
      {
        title: 'Combination spanners',
        name: 'Combination spanner',
        options: [TOOL_FINISHES, ['short', 'standard', 'long'], SPANNER_SIZES],
        unit: 'PCS',
        description: 'Wrench with an open jaw and a 12-point ring of the same size.',
        images: ['combinationSpanner.svg'],
      },
      {
        title: 'Inch combination spanners',
        name: 'Inch combination spanner',
        options: [TOOL_FINISHES, ['short', 'standard', 'long'], INCH_SPANNER_SIZES],
        unit: 'PCS',
        description: 'Open jaw and 12-point ring, for unified nuts and bolts.',
        images: ['combinationSpanner.svg'],
      },
      {
        title: 'Slogging spanners',
        name: 'Slogging spanner',
        options: [
          STRIKING_METALS,
          ['ring', 'open end'],
          listSizes(
            '# mm',
            '24 27 30 32 36 41 46 50 55 60 65 70 75 80 85 90 95 100 105 110 115 120',
          ),
        ],
        unit: 'PCS',
        description: 'Striking wrench that is hit with a hammer to free large nuts.',
      },
      {
        title: 'Adjustable wrenches',
        name: 'Adjustable wrench',
        options: [TOOL_FINISHES, listSizes('# mm', '100 150 200 250 300 375 450 600')],
        unit: 'PCS',
        description: 'Shifting spanner with a scale on the jaw. The size is the overall length.',
      },
      {
        title: 'Pipe wrenches',
        name: 'Pipe wrench',
        options: [
          ['forged steel', 'aluminium handle', 'non-sparking'],
          listSizes('# mm', '200 250 300 350 450 600 900 1200'),
        ],
        unit: 'PCS',
        description: 'Straight pattern with self-gripping toothed jaws.',
      },
      {
        title: 'Valve wheel keys',
        name: 'Valve wheel key',
        options: [STRIKING_METALS, listSizes('# mm', '250 350 450 600')],
        unit: 'PCS',
        description: 'F-type spanner that gives leverage on a handwheel.',
      },
    ],
  },
  {
    name: 'Sockets and drive tools',
    families: [
      {
        title: 'Sockets 1/2" drive',
        name: 'Socket 1/2" drive',
        options: [SOCKET_TYPES, ['standard', 'deep'], listSteps('# mm', 8, 36)],
        unit: 'PCS',
        description: 'Six-point socket. The size is across flats.',
        images: ['socket.svg'],
      },
      {
        title: 'Sockets 3/8" drive',
        name: 'Socket 3/8" drive',
        options: [SOCKET_TYPES, ['standard', 'deep'], listSteps('# mm', 6, 24)],
        unit: 'PCS',
        description: 'Six-point socket for confined spaces.',
        images: ['socket.svg'],
      },
      {
        title: 'Heavy duty sockets',
        name: 'Heavy duty socket',
        options: [
          SOCKET_TYPES,
          listSizes('#" drive', '3/4 1'),
          ['standard', 'deep'],
          listSizes('# mm', '19 21 22 24 27 30 32 33 34 36 38 41 46 50 55 60 65 70 75 80'),
        ],
        unit: 'PCS',
        description: 'Six-point socket for engine and deck machinery overhauls.',
        images: ['socket.svg'],
      },
      {
        title: 'Socket handles',
        name: 'Socket handle',
        options: [
          ['ratchet', 'sliding T', 'breaker bar'],
          listSizes('#" drive', '1/4 3/8 1/2 3/4 1'),
        ],
        unit: 'PCS',
        description: 'Chrome vanadium, with a square drive.',
      },
      {
        title: 'Torque wrenches',
        name: 'Torque wrench',
        options: [
          ['click type', 'dial type'],
          listSizes('# Nm', '5-25 20-100 40-200 60-340 150-750'),
        ],
        unit: 'PCS',
        description: 'With a calibration certificate. Store it at the lowest setting.',
      },
    ],
  },
  {
    name: 'Screwdrivers and keys',
    families: [
      {
        title: 'Hexagon keys',
        name: 'Hexagon key',
        options: [
          TOOL_FINISHES,
          ['short arm', 'long arm', 'extra long arm'],
          listSizes('# mm', '1.5 2 2.5 3 4 5 6 7 8 9 10 12 14 17 19 22 24 27'),
        ],
        unit: 'PCS',
        description: 'L-shaped wrench for socket screws.',
        images: ['hexKey.svg'],
      },
      {
        title: 'Slotted screwdrivers',
        name: 'Slotted screwdriver',
        options: [
          ['standard', 'insulated 1000 V', 'non-sparking'],
          listSizePairs('# mm x # mm', '3 4 5.5 6.5 8 10', '75 100 125 150 200 250 300', [15, 40]),
        ],
        unit: 'PCS',
        description: 'Flat tip, sized by tip width and blade length.',
        images: ['screwdriver.svg'],
      },
      {
        title: 'Cross head screwdrivers',
        name: 'Cross head screwdriver',
        options: [
          ['standard', 'insulated 1000 V'],
          ['PH0', 'PH1', 'PH2', 'PH3', 'PZ1', 'PZ2'],
          listSizes('# mm', '75 100 150 200'),
        ],
        unit: 'PCS',
        description: 'Hardened tip and oil resistant handle.',
      },
    ],
  },
];
