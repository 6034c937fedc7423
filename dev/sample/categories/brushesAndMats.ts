import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const BRUSHES_AND_MATS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Brooms and brushes',
    families: [
      {
        title: 'Deck brooms',
        name: 'Deck broom',
        options: [
          ['coir', 'bassine', 'polypropylene'],
          ['head only', 'with handle'],
          listSizes('# mm', '300 450 600'),
        ],
        unit: 'PCS',
        description: 'For sweeping decks and holds.',
      },
      {
        title: 'Hand wire brushes',
        name: 'Hand wire brush',
        options: [['steel', 'stainless 304', 'brass'], listSizes('# rows', '2 3 4 5 6')],
        unit: 'PCS',
        description: 'Wooden handle, for removing rust and weld slag.',
      },
      {
        title: 'Tube brushes',
        name: 'Tube brush',
        options: [
          ['steel', 'stainless 304', 'brass', 'nylon'],
          listSizes('# mm', '6 8 10 12 14 16 18 20 22 25 28 32 38 45 50'),
        ],
        unit: 'PCS',
        description: 'For cleaning cooler and boiler tubes.',
      },
    ],
  },
  {
    name: 'Mats',
    families: [
      {
        title: 'Door mats',
        name: 'Door mat',
        options: [
          ['coir', 'rubber ring', 'vinyl loop'],
          ['40 x 60 cm', '60 x 90 cm', '90 x 150 cm'],
        ],
        unit: 'PCS',
        description: 'Non-slip, for accommodation entrances.',
      },
      {
        title: 'Switchboard matting',
        name: 'Switchboard matting',
        options: [listSizes('# mm thick', '3 4.5 6'), listSizes('# m wide', '1 1.2')],
        unit: 'MTR',
        description: 'Ribbed, electrically insulating rubber.',
      },
    ],
  },
];
