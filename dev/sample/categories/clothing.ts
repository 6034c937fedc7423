import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

const GARMENT_SIZES = listSizes('size #', 'XS S M L XL 2XL 3XL 4XL');
const WORKWEAR_COLOURS = ['orange', 'navy', 'royal blue', 'red', 'white', 'grey'];

export const CLOTHING_SECTIONS: SectionDefinition[] = [
  {
    name: 'Workwear',
    families: [
      {
        title: 'Boiler suits',
        name: 'Boiler suit',
        options: [
          ['cotton', 'polycotton', 'flame retardant', 'winter lined'],
          ['plain', 'reflective tape'],
          WORKWEAR_COLOURS,
          GARMENT_SIZES,
        ],
        unit: 'PCS',
        description: 'Long sleeved coverall with a covered two-way zip and chest pockets.',
        images: ['boilerSuit.svg'],
      },
      {
        title: 'Work jackets',
        name: 'Work jacket',
        options: [
          ['cotton', 'polycotton', 'flame retardant', 'winter lined'],
          WORKWEAR_COLOURS,
          GARMENT_SIZES,
        ],
        unit: 'PCS',
        description: 'Hip length, with a zip front and adjustable cuffs.',
      },
      {
        title: 'Work trousers',
        name: 'Work trousers',
        options: [
          ['cotton', 'polycotton', 'flame retardant'],
          WORKWEAR_COLOURS,
          listSteps('#" waist', 28, 46, 2),
        ],
        unit: 'PCS',
        description: 'With reinforced knees and a rule pocket.',
      },
      {
        title: 'Rain suits',
        name: 'Rain suit',
        options: [['PVC', 'breathable'], ['yellow', 'orange', 'navy'], GARMENT_SIZES],
        unit: 'SET',
        description: 'Hooded waterproof jacket and trousers with sealed seams.',
      },
    ],
  },
  {
    name: 'Uniforms',
    families: [
      {
        title: 'Officer’s shirts',
        name: 'Officer’s shirt',
        options: [['white', 'khaki'], ['short sleeves', 'long sleeves'], GARMENT_SIZES],
        unit: 'PCS',
        description: 'With shoulder straps for epaulettes.',
      },
      {
        title: 'Cook’s jackets',
        name: 'Cook’s jacket',
        options: [['short sleeves', 'long sleeves'], GARMENT_SIZES],
        unit: 'PCS',
        description: 'White, double breasted, and washable at 90 °C.',
      },
      {
        title: 'Epaulettes',
        name: 'Epaulettes',
        options: [
          ['deck', 'engine'],
          ['one stripe', 'two stripes', 'three stripes', 'four stripes'],
        ],
        unit: 'PRS',
        description: 'Slip-on, with gold braid.',
      },
    ],
  },
];
