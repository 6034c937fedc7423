import { FLANGE_RATINGS, NOMINAL_BORES } from '../sharedOptions';
import { listSizePairs, listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const GASKET_MATERIALS = ['aramid fibre', 'reinforced graphite', 'PTFE', 'NBR', 'EPDM'];

export const PACKING_AND_JOINTING_SECTIONS: SectionDefinition[] = [
  {
    name: 'Gaskets',
    families: [
      {
        title: 'Ring gaskets',
        name: 'Ring gasket',
        options: [
          GASKET_MATERIALS,
          listSizes('# mm thick', '1.5 2 3'),
          FLANGE_RATINGS,
          NOMINAL_BORES,
        ],
        unit: 'PCS',
        description:
          'Asbestos-free cut joint that sits inside the bolt circle of a raised face flange.',
        images: ['ringGasket.svg'],
      },
      {
        title: 'Full face gaskets',
        name: 'Full face gasket',
        options: [
          GASKET_MATERIALS,
          listSizes('# mm thick', '1.5 3'),
          FLANGE_RATINGS,
          NOMINAL_BORES,
        ],
        unit: 'PCS',
        description:
          'Asbestos-free cut joint with bolt holes, for flat face flanges. The number of holes follows the flange standard.',
        images: ['fullFaceGasket.svg'],
      },
      {
        title: 'Spiral wound gaskets',
        name: 'Spiral wound gasket',
        options: [
          ['graphite filled', 'PTFE filled'],
          ['JIS 10K', 'JIS 16K', 'PN16', 'PN40', 'ANSI 150', 'ANSI 300'],
          NOMINAL_BORES,
        ],
        unit: 'PCS',
        description:
          'Stainless winding with a steel centring ring, for steam, thermal oil and exhaust lines.',
        images: ['spiralGasket.svg'],
      },
      {
        title: 'Sealing washers',
        name: 'Sealing washer',
        options: [
          ['annealed copper', 'aluminium', 'red fibre'],
          listSizePairs(
            '# mm x # mm',
            '6 8 10 12 14 16 18 20 22 24 26 27 30 33',
            '10 12 14 16 18 20 22 24 27 30 32 36 39 42',
            [1.17, 1.67],
          ),
        ],
        unit: 'PKT',
        description:
          'Flat ring for drain plugs and banjo bolts, sized by inside and outside diameter. Packet of 25.',
        images: ['washer.svg'],
      },
    ],
  },
  {
    name: 'Seals',
    families: [
      {
        title: 'O-rings',
        name: 'O-ring',
        options: [
          ['NBR', 'FKM', 'EPDM', 'silicone'],
          listSizes('# mm section', '1.5 2 2.5 3 3.5 4 5 6'),
          listSizes(
            '# mm ID',
            '8 10 12 14 15 16 18 20 22 24 25 26 28 30 32 34 35 36 38 40 42 45 48 50 55 60 65 70 75 80 85 90 95 100 110 120 130 140 150 160',
          ),
        ],
        unit: 'PCS',
        description:
          'Moulded ring, 70 Shore A. Measure the groove, because a used ring has stretched.',
        images: ['oRing.svg'],
      },
      {
        title: 'Rotary shaft seals',
        name: 'Rotary shaft seal',
        options: [
          ['NBR', 'FKM'],
          ['single lip', 'with dust lip'],
          listSizePairs(
            '# mm shaft x # mm OD',
            '15 17 20 22 25 28 30 32 35 40 45 50 55 60 65 70 75 80 90 100',
            '26 30 32 35 40 42 47 52 55 62 68 72 80 85 90 100 110 120 130',
            [1.28, 1.8],
          ),
        ],
        unit: 'PCS',
        description:
          'Rubber covered oil seal with a garter spring. Fit with the spring towards the oil.',
        images: ['oilSeal.svg'],
      },
    ],
  },
  {
    name: 'Packing and sheet',
    families: [
      {
        title: 'Gland packing',
        name: 'Gland packing',
        options: [
          ['graphite', 'PTFE', 'graphited PTFE', 'aramid', 'greased cotton', 'ramie'],
          listSizes('# mm square', '4 5 6.5 8 9.5 11 12.5 14.5 16 19 22 25'),
        ],
        unit: 'MTR',
        description:
          'Square braided packing for pump and valve stuffing boxes. Stagger the joints of the rings by 90°.',
        images: ['glandPacking.svg'],
      },
      {
        title: 'Jointing sheets',
        name: 'Jointing sheet',
        options: [
          GASKET_MATERIALS,
          ['1000 x 1000 mm', '1500 x 1500 mm'],
          listSizes('# mm thick', '0.5 0.8 1 1.5 2 3 4 5'),
        ],
        unit: 'SHT',
        description: 'Asbestos-free sheet for cutting gaskets on board.',
        images: ['plate.svg'],
      },
      {
        title: 'Hatch cover packing',
        name: 'Hatch cover packing',
        options: [
          ['solid rubber', 'sponge core'],
          ['40 x 20 mm', '50 x 30 mm', '60 x 30 mm', '71 x 32 mm', '71 x 40 mm', '90 x 45 mm'],
        ],
        unit: 'MTR',
        description: 'Weathertight seal for the retaining channel of a hatch cover.',
      },
      {
        title: 'O-ring cord',
        name: 'O-ring cord',
        options: [
          ['NBR', 'FKM', 'EPDM', 'silicone'],
          listSizes('# mm', '2 2.5 3 3.5 4 5 5.7 6 7 8 10 12'),
        ],
        unit: 'MTR',
        description: 'Round cord for making large static seals. Join with instant adhesive.',
      },
    ],
  },
];
