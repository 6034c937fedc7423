import { NOMINAL_BORES, SCHEDULES, SECTION_METALS, WELDED_METALS } from '../sharedOptions';
import { listSizePairs, listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const PIPES_AND_TUBES_SECTIONS: SectionDefinition[] = [
  {
    name: 'Steel pipe',
    families: [
      {
        title: 'Seamless pipe',
        name: 'Seamless pipe',
        options: [WELDED_METALS, listSizes('# m long', '2 3 6'), SCHEDULES, NOMINAL_BORES],
        unit: 'LGH',
        description:
          'Pressure pipe with plain ends. The outside diameter is fixed by the nominal size, and the wall by the schedule.',
        images: ['pipe.svg'],
      },
      {
        title: 'Welded pipe',
        name: 'Welded pipe',
        options: [
          ['black steel', 'galvanised'],
          ['plain ends', 'threaded ends'],
          ['light', 'medium', 'heavy'],
          listSizes('DN#', '10 15 20 25 32 40 50 65 80 100 125 150'),
        ],
        unit: 'LGH',
        description: 'Resistance welded (ERW) pipe for water, air and handrails. Length 6 m.',
        images: ['pipe.svg'],
      },
    ],
  },
  {
    name: 'Tube',
    families: [
      {
        title: 'Precision tube',
        name: 'Precision tube',
        options: [
          ['phosphated steel', 'zinc plated', 'stainless 304', 'stainless 316'],
          listSizePairs(
            '# mm OD x # mm wall',
            '6 8 10 12 14 15 16 18 20 22 25 28 30 35 38 42',
            '1 1.5 2 2.5 3 4 5',
            [0.05, 0.25],
          ),
        ],
        unit: 'MTR',
        description:
          'Cold drawn and annealed, for hydraulic and fuel lines with compression fittings.',
        images: ['pipe.svg'],
      },
      {
        title: 'Copper tube',
        name: 'Copper tube',
        options: [
          ['soft annealed', 'half hard'],
          listSizePairs(
            '# mm OD x # mm wall',
            '4 6 8 10 12 15 16 18 22 28 35',
            '0.8 1 1.2 1.5 2',
            [0.03, 0.25],
          ),
        ],
        unit: 'MTR',
        description: 'Seamless, for control air, gauge and fresh water lines.',
        images: ['pipe.svg'],
      },
      {
        title: 'Heat exchanger tubes',
        name: 'Heat exchanger tube',
        options: [
          ['copper-nickel', 'aluminium brass', 'titanium'],
          listSizes('# m long', '2 3 4'),
          listSizePairs(
            '# mm OD x # mm wall',
            '10 12 14 16 19 25',
            '0.7 1 1.2 1.5 2',
            [0.04, 0.15],
          ),
        ],
        unit: 'LGH',
        description: 'Seamless and eddy current tested, for retubing coolers and condensers.',
        images: ['pipe.svg'],
      },
      {
        title: 'Square hollow sections',
        name: 'Square hollow section',
        options: [
          SECTION_METALS,
          listSizes('# m long', '3 6'),
          listSizePairs(
            '# mm x # mm wall',
            '20 25 30 40 50 60 80 100',
            '1.5 2 3 4 5 6',
            [0.035, 0.12],
          ),
        ],
        unit: 'LGH',
        description: 'Welded box section for racks and frames.',
        images: ['squareTube.svg'],
      },
    ],
  },
  {
    name: 'Plastic pipe and tube',
    families: [
      {
        title: 'Plastic pressure pipe',
        name: 'Plastic pressure pipe',
        options: [
          ['PVC-U', 'PVC-C', 'polyethylene', 'polypropylene'],
          listSizes('# bar', '10 16'),
          listSizes('# mm OD', '20 25 32 40 50 63 75 90 110 160'),
        ],
        unit: 'LGH',
        description: 'For sanitary and fresh water systems in the accommodation. Length 4 m.',
        images: ['pipe.svg'],
      },
      {
        title: 'Pneumatic tube',
        name: 'Pneumatic tube',
        options: [
          ['nylon', 'polyurethane'],
          ['black', 'blue', 'clear'],
          listSizes('# mm OD', '4 6 8 10 12 16'),
        ],
        unit: 'MTR',
        description: 'Flexible control air tube for push-in fittings.',
        images: ['pipe.svg'],
      },
    ],
  },
];
