import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

const HAWSER_DIAMETERS = listSizes('# mm dia', '40 44 48 52 56 60 64 68 72 80 88 96');

export const ROPE_AND_HAWSERS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Fibre rope',
    families: [
      {
        title: 'Three-strand rope',
        name: 'Three-strand rope',
        options: [
          ['manila', 'sisal', 'polypropylene', 'polyethylene', 'polyester', 'nylon'],
          listSizes('# m coil', '100 200 220'),
          listSizes('# mm dia', '6 8 10 12 14 16 18 20 22 24 26 28 30 32 36 40'),
        ],
        unit: 'C/L',
        description:
          'Right-hand hawser laid rope for lashings, gantlines and general deck work. Easy to splice.',
        images: ['laidRope.svg'],
      },
      {
        title: 'Double braided rope',
        name: 'Double braided rope',
        options: [
          ['polyester', 'nylon'],
          ['white', 'blue', 'black'],
          listSizes('# m coil', '100 200'),
          listSizes('# mm dia', '6 8 10 12 14 16 18 20 22 24'),
        ],
        unit: 'C/L',
        description:
          'Braided core in a braided cover. It runs freely through blocks and does not kink.',
        images: ['braidedRope.svg'],
      },
    ],
  },
  {
    name: 'Mooring lines',
    families: [
      {
        title: 'Mooring ropes',
        name: 'Eight-strand mooring rope',
        options: [
          ['polypropylene', 'polyester', 'nylon', 'mixed polyolefin and polyester'],
          ['eye at one end', 'eyes at both ends'],
          listSizes('# m coil', '110 200 220'),
          HAWSER_DIAMETERS,
        ],
        unit: 'C/L',
        description:
          'Torque-free plaited hawser with protected 1.8 m eyes and a test certificate. State the ship design MBL when ordering.',
        images: ['braidedRope.svg', 'ropeEye.svg'],
      },
      {
        title: 'HMPE mooring lines',
        name: 'HMPE mooring line',
        options: [
          ['jacketed', 'unjacketed'],
          listSizes('# m coil', '200 220 250'),
          listSteps('# mm dia', 20, 44, 2),
        ],
        unit: 'C/L',
        description:
          'Twelve-strand high modulus polyethylene with low stretch. Use it with a mooring tail.',
        images: ['braidedRope.svg', 'ropeEye.svg'],
      },
      {
        title: 'Mooring tails',
        name: 'Mooring tail',
        options: [
          ['nylon', 'polyester', 'mixed polyolefin and polyester'],
          listSizes('# m long', '11 22'),
          HAWSER_DIAMETERS,
        ],
        unit: 'PCS',
        description: 'Adds elasticity to a wire or HMPE line. Protected eye at each end.',
        images: ['ropeEye.svg'],
      },
    ],
  },
  {
    name: 'Wire rope',
    families: [
      {
        title: 'Wire rope 6x19',
        name: 'Wire rope',
        options: [
          ['6x19'],
          ['galvanised', 'ungalvanised'],
          ['fibre core', 'steel core'],
          listSizes('# m coil', '100 200 220 300'),
          listSizes('# mm dia', '8 9 10 11 12 13 14 16 18 19 20 22 24 26 28 30 32 36 38 40'),
        ],
        unit: 'C/L',
        description:
          'Six strands, right-hand ordinary lay, grade 1770, with a test certificate. Measure the diameter over the crowns of opposite strands.',
        images: ['wireRope6x19.svg'],
      },
      {
        title: 'Wire rope 6x36',
        name: 'Wire rope',
        options: [
          ['6x36'],
          ['galvanised', 'ungalvanised'],
          ['fibre core', 'steel core'],
          listSizes('# m coil', '100 200 220 300'),
          listSizes('# mm dia', '8 9 10 11 12 13 14 16 18 19 20 22 24 26 28 30 32 36 38 40'),
        ],
        unit: 'C/L',
        description:
          'Six strands, right-hand ordinary lay, grade 1770, with a test certificate. Measure the diameter over the crowns of opposite strands.',
        images: ['wireRope6x36.svg'],
      },
      {
        title: 'Rotation-resistant wire rope',
        name: 'Rotation-resistant wire rope',
        options: [
          ['19x7', '35x7'],
          ['galvanised', 'ungalvanised'],
          listSizes('# m coil', '100 200 300'),
          listSteps('# mm dia', 10, 32, 2),
        ],
        unit: 'C/L',
        description:
          'Multi-strand rope for crane hoists and lifeboat falls, with a test certificate.',
      },
      {
        title: 'Wire rope slings',
        name: 'Wire rope sling',
        options: [
          ['galvanised', 'ungalvanised'],
          ['fibre core', 'steel core'],
          listSteps('# mm dia', 8, 26, 2),
          listSizes('# m long', '1 1.5 2 3 4 5 6 8 10'),
        ],
        unit: 'PCS',
        description:
          'Single leg with soft eyes and pressed ferrules, tagged with its working load limit.',
        images: ['wireSling.svg'],
      },
    ],
  },
  {
    name: 'Small cordage',
    families: [
      {
        title: 'Heaving lines',
        name: 'Heaving line',
        options: [
          ['polypropylene', 'nylon'],
          listSizes('# mm dia', '8 10 12'),
          listSizes('# m long', '30 40 50'),
        ],
        unit: 'PCS',
        description: 'With a soft, unweighted throwing knot.',
      },
      {
        title: 'Flag halyards',
        name: 'Flag halyard',
        options: [['polyester', 'cotton'], listSizes('# mm dia', '4 5 6 8')],
        unit: 'MTR',
        description: 'Braided, low stretch signal line.',
        images: ['braidedRope.svg'],
      },
      {
        title: 'Whipping twine',
        name: 'Whipping twine',
        options: [['waxed polyester', 'tarred hemp'], listSizes('# mm dia', '0.8 1 1.5 2')],
        unit: 'SPL',
        description: 'For whipping, seizing and canvas work.',
      },
    ],
  },
];
