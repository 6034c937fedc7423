import { listBearings, listSizePairs } from '../sizeLists';
import type { SectionDefinition } from '../types';

const CLEARANCES = ['normal clearance', 'C3 clearance'];

export const BEARINGS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Rolling bearings',
    families: [
      {
        title: 'Ball bearings',
        name: 'Deep groove ball bearing',
        options: [
          ['open', 'one shield Z', 'one seal RS'],
          CLEARANCES,
          ['60', '62', '63', '68', '69'].flatMap(series => listBearings(series, 110)),
        ],
        unit: 'PCS',
        description:
          'Single row, chrome steel, for electric motors, pumps and fans. The number is stamped on the face of the ring.',
        images: ['ballBearing.svg'],
      },
      {
        title: 'Closed ball bearings',
        name: 'Deep groove ball bearing',
        options: [
          ['shielded ZZ', 'sealed 2RS'],
          CLEARANCES,
          ['60', '62', '63', '68', '69'].flatMap(series => listBearings(series, 110)),
        ],
        unit: 'PCS',
        description:
          'Single row, chrome steel, for electric motors, pumps and fans. The number is stamped on the face of the ring.',
        images: ['closedBearing.svg'],
      },
      {
        title: 'Open stainless ball bearings',
        name: 'Stainless ball bearing',
        options: [
          ['open'],
          ['60', '62', '63', '68', '69'].flatMap(series => listBearings(series, 60)),
        ],
        unit: 'PCS',
        description:
          'Single row deep groove bearing in hardened stainless steel, for galley and deck equipment.',
        images: ['ballBearing.svg'],
      },
      {
        title: 'Closed stainless ball bearings',
        name: 'Stainless ball bearing',
        options: [
          ['shielded ZZ', 'sealed 2RS'],
          ['60', '62', '63', '68', '69'].flatMap(series => listBearings(series, 60)),
        ],
        unit: 'PCS',
        description:
          'Single row deep groove bearing in hardened stainless steel, for galley and deck equipment.',
        images: ['closedBearing.svg'],
      },
      {
        title: 'Angular contact ball bearings',
        name: 'Angular contact ball bearing',
        options: [
          ['steel cage', 'brass cage', 'polyamide cage'],
          ['70', '72', '73'].flatMap(series => listBearings(series, 110)),
        ],
        unit: 'PCS',
        description:
          'Takes radial load and thrust in one direction. Usually mounted in pairs on pump shafts.',
      },
      {
        title: 'Self-aligning ball bearings',
        name: 'Self-aligning ball bearing',
        options: [
          ['cylindrical bore', 'tapered bore'],
          ['12', '13', '22', '23'].flatMap(series => listBearings(series, 100)),
        ],
        unit: 'PCS',
        description: 'Two rows of balls in a spherical raceway tolerate shaft misalignment.',
      },
      {
        title: 'Cylindrical roller bearings',
        name: 'Cylindrical roller bearing',
        options: [
          ['steel cage', 'brass cage', 'polyamide cage'],
          CLEARANCES,
          ['NU2', 'NU3', 'NU4', 'NU22', 'NU23'].flatMap(series => listBearings(series, 110)),
        ],
        unit: 'PCS',
        description:
          'Single row with a separable inner ring, for heavy radial load. The shaft is free to move axially.',
        images: ['rollerBearing.svg'],
      },
      {
        title: 'Tapered roller bearings',
        name: 'Tapered roller bearing',
        options: [['302', '303', '320', '322', '323'].flatMap(series => listBearings(series, 110))],
        unit: 'SET',
        description: 'Cup and cone for combined radial and axial load, as in winch gearboxes.',
        images: ['taperedBearing.svg'],
      },
      {
        title: 'Spherical roller bearings',
        name: 'Spherical roller bearing',
        options: [
          ['cylindrical bore', 'tapered bore'],
          CLEARANCES,
          ['213', '222'].flatMap(series => listBearings(series, 110).slice(1)),
        ],
        unit: 'PCS',
        description: 'Double row and self-aligning, with a lubrication groove, for deck machinery.',
      },
      {
        title: 'Thrust ball bearings',
        name: 'Thrust ball bearing',
        options: [['511', '512', '513'].flatMap(series => listBearings(series, 90))],
        unit: 'PCS',
        description: 'Single direction, for axial load only.',
      },
      {
        title: 'Locating roller bearings',
        name: 'Locating roller bearing',
        options: [
          ['steel cage', 'brass cage', 'polyamide cage'],
          CLEARANCES,
          ['NJ2', 'NJ3', 'NJ22', 'NJ23'].flatMap(series => listBearings(series, 110)),
        ],
        unit: 'PCS',
        description:
          'Cylindrical rollers and one rib on the inner ring, which locates the shaft in one direction.',
      },
    ],
  },
  {
    name: 'Housed units and bushes',
    families: [
      {
        title: 'Pillow block units',
        name: 'Pillow block unit',
        options: [
          ['cast iron', 'stainless 304'],
          ['UCP2', 'UCP3'].flatMap(series => listBearings(series, 90).slice(1)),
        ],
        unit: 'PCS',
        description: 'Two-bolt plummer block with a self-aligning insert and grease nipple.',
        images: ['pillowBlock.svg'],
      },
      {
        title: 'Plain bearing bushes',
        name: 'Plain bearing bush',
        options: [
          ['bronze', 'sintered bronze', 'PTFE lined steel', 'nylon'],
          listSizePairs(
            '# mm bore x # mm',
            '10 12 16 20 25 30 35 40 45 50 60 70 80',
            '10 15 20 25 30 40 50 60 80 100',
            [0.5, 2],
          ),
        ],
        unit: 'PCS',
        description:
          'Cylindrical sleeve for a press fit in the housing. Check the bore after fitting.',
        images: ['bush.svg'],
      },
    ],
  },
];
