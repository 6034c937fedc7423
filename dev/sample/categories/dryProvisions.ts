import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const DRY_PROVISIONS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Dry stores',
    families: [
      {
        title: 'Rice',
        name: 'Rice',
        options: [
          ['basmati', 'jasmine', 'long grain', 'short grain', 'brown'],
          listSizes('# kg', '5 10 25'),
        ],
        unit: 'BAG',
        description: 'Store dry and clear of the deck.',
      },
      {
        title: 'Flour',
        name: 'Flour',
        options: [['plain', 'bread', 'wholemeal', 'atta'], listSizes('# kg', '1 10 25')],
        unit: 'BAG',
        description: 'Milled wheat. Store cool and dry.',
      },
      {
        title: 'Pasta',
        name: 'Pasta',
        options: [
          ['spaghetti', 'penne', 'macaroni', 'fusilli', 'lasagne'],
          ['500 g', '3 kg'],
        ],
        unit: 'PKT',
        description: 'Dried durum wheat.',
      },
      {
        title: 'Sugar',
        name: 'Sugar',
        options: [['white', 'brown', 'icing'], listSizes('# kg', '1 5 25')],
        unit: 'BAG',
        description: 'Store dry.',
      },
      {
        title: 'Ground spices',
        name: 'Ground spice',
        options: [
          [
            'black pepper',
            'chilli',
            'cinnamon',
            'coriander',
            'cumin',
            'curry',
            'paprika',
            'turmeric',
          ],
          listSizes('# g', '100 500'),
        ],
        unit: 'PKT',
        description: 'In a resealable pack.',
      },
      {
        title: 'Cooking oil',
        name: 'Cooking oil',
        options: [['sunflower', 'olive', 'rapeseed', 'soya', 'sesame'], listSizes('# l', '1 5')],
        unit: 'BTL',
        description: 'Keep away from light and heat.',
      },
      {
        title: 'Coffee',
        name: 'Coffee',
        options: [['beans', 'ground', 'instant'], listSizes('# g', '200 500')],
        unit: 'PKT',
        description: 'Medium roast.',
      },
      {
        title: 'Tea bags',
        name: 'Tea bags',
        options: [['black', 'green', 'peppermint']],
        unit: 'BOX',
        description: 'Box of 100.',
      },
    ],
  },
];
