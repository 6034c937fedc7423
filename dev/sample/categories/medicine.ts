import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const MEDICINE_SECTIONS: SectionDefinition[] = [
  {
    name: 'Dressings',
    families: [
      {
        title: 'Bandages',
        name: 'Bandage',
        options: [['crepe', 'elastic', 'gauze', 'tubular'], listSizes('# cm', '5 7.5 10 15')],
        unit: 'RLS',
        description: 'Individually wrapped.',
      },
      {
        title: 'Sterile gauze swabs',
        name: 'Sterile gauze swab',
        options: [['5 x 5 cm', '7.5 x 7.5 cm', '10 x 10 cm']],
        unit: 'PKT',
        description: 'Packet of 25.',
      },
      {
        title: 'Adhesive plasters',
        name: 'Adhesive plaster',
        options: [['fabric', 'waterproof', 'blue detectable']],
        unit: 'BOX',
        description: 'Box of 100 in assorted sizes.',
      },
    ],
  },
  {
    name: 'Medicine chest',
    families: [
      {
        title: 'Tablets',
        name: 'Tablets',
        options: [
          [
            'paracetamol 500 mg',
            'ibuprofen 400 mg',
            'aspirin 300 mg',
            'cetirizine 10 mg',
            'loperamide 2 mg',
            'seasickness',
            'antacid',
          ],
        ],
        unit: 'BOX',
        description: 'Issue as the ship’s medical guide or radio medical advice directs.',
      },
      {
        title: 'Disposable syringes',
        name: 'Disposable syringe',
        options: [listSizes('# ml', '1 2 5 10 20')],
        unit: 'BOX',
        description: 'Sterile, without needles. Box of 100.',
      },
      {
        title: 'Examination gloves',
        name: 'Examination gloves',
        options: [['nitrile', 'latex', 'vinyl'], listSizes('size #', 'S M L XL')],
        unit: 'BOX',
        description: 'Powder free. Box of 100.',
      },
      {
        title: 'First aid kits',
        name: 'First aid kit',
        options: [['galley', 'engine room', 'bridge', 'lifeboat']],
        unit: 'KIT',
        description: 'In a waterproof case with a contents list.',
      },
    ],
  },
];
