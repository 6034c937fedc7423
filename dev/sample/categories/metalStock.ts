import { SECTION_METALS } from '../sharedOptions';
import { listSizePairs, listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const STOCK_METALS = [
  'mild steel',
  'stainless 304',
  'stainless 316',
  'aluminium',
  'brass',
  'copper',
];

export const METAL_STOCK_SECTIONS: SectionDefinition[] = [
  {
    name: 'Plate and sheet',
    families: [
      {
        title: 'Metal sheet',
        name: 'Metal sheet',
        options: [
          [
            'mild steel',
            'galvanised',
            'stainless 304',
            'stainless 316',
            'aluminium',
            'brass',
            'copper',
          ],
          [
            '1000 mm wide x 2000 mm',
            '1219 mm wide x 2438 mm',
            '1250 mm wide x 2500 mm',
            '1500 mm wide x 3000 mm',
          ],
          listSizes('# mm thick', '0.4 0.5 0.6 0.8 1 1.2 1.5 2 2.5 3 4'),
        ],
        unit: 'SHT',
        description: 'Flat rolled sheet for cladding, guards and ducts.',
        images: ['plate.svg'],
      },
      {
        title: 'Hull plate',
        name: 'Hull plate',
        options: [
          ['grade A', 'grade D', 'grade AH36'],
          [
            '1000 mm wide x 2000 mm',
            '1219 mm wide x 2438 mm',
            '1500 mm wide x 3000 mm',
            '2000 mm wide x 6000 mm',
          ],
          listSizes('# mm thick', '5 6 7 8 9 10 11 12 14 15 16 18 20 22 25'),
        ],
        unit: 'SHT',
        description:
          'Hot rolled shipbuilding steel, blasted and shop primed, with a mill certificate.',
        images: ['plate.svg'],
      },
      {
        title: 'Chequered plate',
        name: 'Chequered plate',
        options: [
          ['mild steel', 'galvanised', 'aluminium'],
          ['1000 x 2000 mm', '1219 x 2438 mm'],
          listSizes('# mm thick', '3 4.5 6 8'),
        ],
        unit: 'SHT',
        description: 'Raised non-slip pattern, for engine room floors and platforms.',
      },
      {
        title: 'Shim stock',
        name: 'Shim stock',
        options: [
          ['brass', 'stainless 304'],
          listSizes('# mm thick', '0.05 0.1 0.15 0.2 0.25 0.3 0.5'),
        ],
        unit: 'RLS',
        description: 'For aligning motors and pumps. Roll of 150 mm x 2.5 m.',
      },
    ],
  },
  {
    name: 'Bars and sections',
    families: [
      {
        title: 'Round bars',
        name: 'Round bar',
        options: [
          [
            'mild steel',
            'carbon steel C45',
            'stainless 304',
            'stainless 316',
            'aluminium',
            'brass',
            'bronze',
            'copper',
          ],
          listSizes('# m long', '1 2 3'),
          listSizes(
            '# mm dia',
            '6 8 10 12 14 16 18 20 22 25 28 30 32 35 40 45 50 55 60 65 70 75 80 90 100 120',
          ),
        ],
        unit: 'LGH',
        description: 'Solid rod for turning shafts, pins and bushes.',
        images: ['roundBar.svg'],
      },
      {
        title: 'Hexagon bars',
        name: 'Hexagon bar',
        options: [
          STOCK_METALS,
          listSizes('# m long', '1 2 3'),
          listSizes('# mm AF', '8 10 12 13 14 17 19 22 24 27 30 32 36 41 46 50'),
        ],
        unit: 'LGH',
        description:
          'Bright drawn bar for making nuts, plugs and adaptors. The size is across flats.',
        images: ['hexBar.svg'],
      },
      {
        title: 'Square bars',
        name: 'Square bar',
        options: [
          STOCK_METALS,
          listSizes('# m long', '1 2 3'),
          listSizes('# mm', '6 8 10 12 14 16 20 22 25 30 32 40 50 60'),
        ],
        unit: 'LGH',
        description: 'Solid square section for keys, rungs and brackets.',
        images: ['squareBar.svg'],
      },
      {
        title: 'Flat bars',
        name: 'Flat bar',
        options: [
          STOCK_METALS,
          listSizes('# m long', '3 6'),
          listSizePairs(
            '# mm x # mm',
            '20 25 30 40 50 60 65 75 80 100 125 150',
            '3 4 5 6 8 10 12 15 20 25',
            [0.05, 0.5],
          ),
        ],
        unit: 'LGH',
        description: 'Rectangular section, sized by width and thickness.',
        images: ['flatBar.svg'],
      },
      {
        title: 'Equal angles',
        name: 'Equal angle',
        options: [
          SECTION_METALS,
          listSizes('# m long', '3 6'),
          listSizePairs(
            '# mm leg x # mm',
            '20 25 30 40 50 60 65 75 80 90 100',
            '3 4 5 6 8 10 12',
            [0.07, 0.2],
          ),
        ],
        unit: 'LGH',
        description: 'Angle bar for frames, supports and stiffeners.',
        images: ['angleBar.svg'],
      },
      {
        title: 'Hollow bars',
        name: 'Hollow bar',
        options: [
          ['bronze', 'aluminium bronze', 'stainless 316'],
          listSizes('# m long', '0.5 1'),
          listSizePairs(
            '# mm OD x # mm ID',
            '30 40 50 60 70 80 90 100 120 150',
            '15 20 25 30 40 50 60 70 80 100 120',
            [0.4, 0.8],
          ),
        ],
        unit: 'LGH',
        description: 'Thick walled stock for turning bushes and wear rings.',
        images: ['pipe.svg'],
      },
    ],
  },
];
