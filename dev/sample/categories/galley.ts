import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const GALLEY_SECTIONS: SectionDefinition[] = [
  {
    name: 'Tableware',
    families: [
      {
        title: 'Plates',
        name: 'Plate',
        options: [
          ['porcelain', 'melamine'],
          ['flat', 'deep'],
          listSizes('# cm', '16 19 21 23 25 27'),
        ],
        unit: 'DOZ',
        description: 'White, stackable and dishwasher safe.',
      },
      {
        title: 'Bowls',
        name: 'Bowl',
        options: [
          ['porcelain', 'melamine'],
          ['rice', 'soup', 'noodle', 'salad'],
        ],
        unit: 'DOZ',
        description: 'White, stackable and dishwasher safe.',
      },
      {
        title: 'Mugs',
        name: 'Mug',
        options: [['porcelain', 'melamine', 'stainless steel'], listSizes('# ml', '250 300 400')],
        unit: 'PCS',
        description: 'With a wide, stable base.',
      },
      {
        title: 'Cutlery',
        name: 'Cutlery',
        options: [
          ['table knife', 'table fork', 'table spoon', 'soup spoon', 'teaspoon', 'steak knife'],
        ],
        unit: 'DOZ',
        description: 'Plain pattern, 18/10 stainless steel.',
      },
    ],
  },
  {
    name: 'Cookware',
    families: [
      {
        title: 'Stock pots',
        name: 'Stock pot',
        options: [['stainless steel', 'aluminium'], listSizes('# l', '6 10 15 20 25 36 50')],
        unit: 'PCS',
        description: 'With a lid, two handles and a thick base.',
        images: ['stockPot.svg'],
      },
      {
        title: 'Frying pans',
        name: 'Frying pan',
        options: [['non-stick', 'carbon steel', 'stainless steel'], listSteps('# cm', 20, 40, 4)],
        unit: 'PCS',
        description: 'Flat base for an electric range.',
      },
      {
        title: 'Gastronorm pans',
        name: 'Gastronorm pan',
        options: [
          ['solid', 'perforated'],
          listSizes('GN #', '1/1 2/3 1/2 1/3 1/4'),
          listSizes('# mm deep', '40 65 100 150 200'),
        ],
        unit: 'PCS',
        description: 'Stainless container for the oven, bain-marie and cold room.',
      },
    ],
  },
  {
    name: 'Knives and utensils',
    families: [
      {
        title: 'Galley knives',
        name: 'Galley knife',
        options: [
          ['cook’s', 'boning', 'bread', 'carving', 'filleting'],
          listSizes('# cm', '15 20 25'),
        ],
        unit: 'PCS',
        description: 'Stainless blade with a non-slip handle.',
      },
      {
        title: 'Chopping boards',
        name: 'Chopping board',
        options: [
          ['white', 'red', 'blue', 'green', 'yellow', 'brown'],
          ['45 x 30 cm', '60 x 40 cm'],
        ],
        unit: 'PCS',
        description: 'Polyethylene, colour coded to keep raw and cooked food apart.',
      },
      {
        title: 'Ladles',
        name: 'Ladle',
        options: [listSizes('# ml', '60 120 250 500')],
        unit: 'PCS',
        description: 'One-piece stainless steel with a hooked handle.',
      },
    ],
  },
];
