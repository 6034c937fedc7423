import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const SLOP_CHEST_SECTIONS: SectionDefinition[] = [
  {
    name: 'Drinks and snacks',
    families: [
      {
        title: 'Soft drinks',
        name: 'Soft drink',
        options: [
          ['cola', 'lemon and lime', 'orange', 'ginger ale', 'tonic'],
          ['regular', 'sugar free'],
          ['24 x 330 ml', '12 x 1.5 l'],
        ],
        unit: 'C/S',
        description: 'Carbonated, for sale to the crew.',
      },
      {
        title: 'Mineral water',
        name: 'Mineral water',
        options: [
          ['still', 'sparkling'],
          ['24 x 500 ml', '12 x 1.5 l'],
        ],
        unit: 'C/S',
        description: 'Bottled drinking water.',
      },
      {
        title: 'Chocolate bars',
        name: 'Chocolate bar',
        options: [['milk', 'dark', 'white', 'hazelnut'], listSizes('# g', '50 100')],
        unit: 'BOX',
        description: 'Box of 24. Store below 20 °C.',
      },
      {
        title: 'Potato crisps',
        name: 'Potato crisps',
        options: [['salted', 'paprika', 'cheese and onion']],
        unit: 'CTN',
        description: 'Carton of 20 bags.',
      },
    ],
  },
  {
    name: 'Toiletries',
    families: [
      {
        title: 'Shampoo',
        name: 'Shampoo',
        options: [['normal hair', 'dry hair', 'anti-dandruff'], listSizes('# ml', '250 400')],
        unit: 'BTL',
        description: 'For daily use.',
      },
      {
        title: 'Toothbrushes',
        name: 'Toothbrush',
        options: [['soft', 'medium', 'hard']],
        unit: 'PCS',
        description: 'Individually packed.',
      },
      {
        title: 'Toothpaste',
        name: 'Toothpaste',
        options: [['mint', 'sensitive', 'whitening']],
        unit: 'TUB',
        description: 'With fluoride, 100 ml.',
      },
      {
        title: 'Disposable razors',
        name: 'Disposable razor',
        options: [['twin blade', 'triple blade']],
        unit: 'PKT',
        description: 'Packet of 10.',
      },
    ],
  },
];
