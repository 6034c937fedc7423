import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const HOSE_BORES = listSizes('# mm bore', '6 8 10 13 16 19 25 32 38 50');
const LARGE_HOSE_BORES = listSizes('# mm bore', '25 32 38 50 63 75 100 125 150');
const HOSE_LENGTHS = listSizes('# m', '10 15 20 30 40 50 100');

export const HOSE_AND_COUPLINGS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Hose',
    families: [
      {
        title: 'Air hose',
        name: 'Air hose',
        options: [['rubber', 'PVC'], listSizes('# bar', '10 20'), HOSE_BORES, HOSE_LENGTHS],
        unit: 'RLS',
        description: 'Textile reinforced, for pneumatic tools. Supplied without couplings.',
        images: ['hose.svg'],
      },
      {
        title: 'Water hose',
        name: 'Water hose',
        options: [['rubber', 'PVC'], listSizes('# bar', '10 20'), HOSE_BORES, HOSE_LENGTHS],
        unit: 'RLS',
        description: 'Weather resistant deck wash hose, for fresh or sea water.',
        images: ['hose.svg'],
      },
      {
        title: 'Suction and delivery hose',
        name: 'Suction and delivery hose',
        options: [
          ['fuel oil', 'chemical', 'bilge water', 'drinking water'],
          LARGE_HOSE_BORES,
          listSizes('# m', '3 5 6 10 15 20 30'),
        ],
        unit: 'LGH',
        description: 'A steel helix keeps it open under vacuum. Working pressure 10 bar.',
        images: ['hose.svg'],
      },
      {
        title: 'Hydraulic hose assemblies',
        name: 'Hydraulic hose assembly',
        options: [
          ['one wire braid', 'two wire braids', 'four wire spirals'],
          ['BSP ends', 'JIC ends', 'metric ends'],
          listSizes('#" bore', '1/4 3/8 1/2 5/8 3/4 1 1-1/4'),
          listSizes('# m', '0.3 0.5 0.75 1 1.25 1.5 2 2.5 3 4 5 6 8 10'),
        ],
        unit: 'PCS',
        description:
          'Straight female swivels crimped on both ends. Pressure tested, flushed and capped.',
        images: ['hoseAssembly.svg', 'hose.svg'],
      },
      {
        title: 'Steam hose',
        name: 'Steam hose',
        options: [listSizes('# mm bore', '13 19 25 32 38 50')],
        unit: 'MTR',
        description: 'Wire reinforced, for saturated steam. Use bolted safety clamps.',
        images: ['hose.svg'],
      },
      {
        title: 'Fire hoses',
        name: 'Fire hose',
        options: [
          ['uncoupled', 'Storz', 'Nakajima', 'Machino', 'instantaneous'],
          listSizes('# mm bore', '40 50 65'),
          listSizes('# m', '15 20 25 30'),
        ],
        unit: 'LGH',
        description: 'Lay-flat polyester jacket with a rubber lining.',
      },
    ],
  },
  {
    name: 'Couplings and clamps',
    families: [
      {
        title: 'Cam and groove couplings',
        name: 'Cam and groove coupling',
        options: [
          ['aluminium', 'brass', 'stainless 316', 'polypropylene'],
          listSizes('type #', 'A B C D E F DC DP'),
          listSizes('#"', '1/2 3/4 1 1-1/4 1-1/2 2 2-1/2 3 4'),
        ],
        unit: 'PCS',
        description: 'Camlock quick coupling for liquids. Not for steam or compressed air.',
      },
      {
        title: 'Hose clamps',
        name: 'Worm drive hose clamp',
        options: [
          ['zinc plated', 'stainless 304', 'stainless 316'],
          listSizes('# mm band', '9 12'),
          listSizes(
            '# mm',
            '8-12 10-16 12-22 16-27 20-32 25-40 32-50 40-60 50-70 60-80 70-90 80-100 100-120 120-140 140-160',
          ),
        ],
        unit: 'PCS',
        description: 'Hose clip with rolled edges. Order by the outside diameter of the hose.',
        images: ['hoseClamp.svg'],
      },
      {
        title: 'Air quick couplers',
        name: 'Air quick coupler',
        options: [
          ['steel', 'brass', 'stainless 304'],
          ['socket', 'plug'],
          ['hose tail', 'male thread', 'female thread'],
          listSizes('#"', '1/4 3/8 1/2 3/4 1'),
        ],
        unit: 'PCS',
        description: 'Push to connect. The socket shuts off the air when uncoupled.',
      },
      {
        title: 'Fire hose nozzles',
        name: 'Fire hose nozzle',
        options: [['Storz', 'Nakajima', 'Machino', 'instantaneous'], listSizes('# mm', '40 50 65')],
        unit: 'PCS',
        description: 'Brass, with jet, spray and shut-off.',
      },
      {
        title: 'Hose menders',
        name: 'Hose mender',
        options: [['brass', 'stainless 316'], HOSE_BORES],
        unit: 'PCS',
        description: 'Barbed at both ends, for joining a cut hose.',
      },
    ],
  },
];
