import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

const SHOE_SIZES = listSteps('size #', 36, 48);

export const PROTECTIVE_GEAR_SECTIONS: SectionDefinition[] = [
  {
    name: 'Hand and foot protection',
    families: [
      {
        title: 'Work gloves',
        name: 'Work gloves',
        options: [
          [
            'cotton',
            'leather',
            'nitrile coated',
            'latex coated',
            'PVC dotted',
            'cut resistant',
            'impact resistant',
          ],
          ['unlined', 'thermal lined'],
          listSteps('size #', 7, 12),
        ],
        unit: 'PRS',
        description: 'Five-finger gloves for deck and engine room work.',
        images: ['glove.svg'],
      },
      {
        title: 'Chemical gloves',
        name: 'Chemical gloves',
        options: [
          ['nitrile', 'neoprene', 'butyl', 'PVC'],
          listSizes('# cm', '30 35 45'),
          listSteps('size #', 7, 11),
        ],
        unit: 'PRS',
        description: 'Liquid-tight gauntlets. Check the safety data sheet for the right material.',
      },
      {
        title: 'Safety boots',
        name: 'Safety boots',
        options: [
          ['black leather', 'brown leather'],
          ['steel toe', 'composite toe'],
          ['unlined', 'winter lined', 'waterproof lined'],
          SHOE_SIZES,
        ],
        unit: 'PRS',
        description:
          'Lace-up ankle boots with an antistatic, oil and slip resistant sole. European sizes.',
        images: ['safetyBoot.svg'],
      },
      {
        title: 'Safety shoes',
        name: 'Safety shoes',
        options: [['lace-up', 'slip-on'], ['steel toe', 'composite toe'], SHOE_SIZES],
        unit: 'PRS',
        description: 'Low cut leather shoes with a slip resistant sole. European sizes.',
      },
      {
        title: 'Rubber boots',
        name: 'Rubber boots',
        options: [['plain toe', 'steel toe'], SHOE_SIZES],
        unit: 'PRS',
        description: 'Knee length wellingtons for washing down and tank cleaning.',
      },
    ],
  },
  {
    name: 'Head, eye and ear protection',
    families: [
      {
        title: 'Safety helmets',
        name: 'Safety helmet',
        options: [
          ['vented', 'unvented'],
          ['white', 'yellow', 'orange', 'red', 'blue', 'green'],
        ],
        unit: 'PCS',
        description: 'Hard hat with a ratchet headband and chin strap.',
        images: ['helmet.svg'],
      },
      {
        title: 'Safety goggles',
        name: 'Safety goggles',
        options: [
          ['clear', 'smoke', 'amber'],
          ['direct vent', 'indirect vent'],
        ],
        unit: 'PCS',
        description: 'Anti-fog polycarbonate, for chipping and grinding.',
      },
      {
        title: 'Ear defenders',
        name: 'Ear defenders',
        options: [['headband', 'helmet mounted'], listSizes('SNR # dB', '27 31 35')],
        unit: 'PCS',
        description: 'Ear muffs for machinery spaces.',
      },
      {
        title: 'Ear plugs',
        name: 'Ear plugs',
        options: [['corded', 'uncorded']],
        unit: 'BOX',
        description: 'Disposable foam. Box of 200 pairs.',
      },
    ],
  },
  {
    name: 'Breathing and fall protection',
    families: [
      {
        title: 'Dust masks',
        name: 'Dust mask',
        options: [
          ['FFP1', 'FFP2', 'FFP3'],
          ['with valve', 'without valve'],
        ],
        unit: 'BOX',
        description: 'Disposable respirator. Box of 20.',
      },
      {
        title: 'Respirator filters',
        name: 'Respirator filter',
        options: [['A1', 'A2', 'A2P3', 'ABEK1', 'P3']],
        unit: 'PRS',
        description: 'Not for enclosed spaces or air that lacks oxygen.',
      },
      {
        title: 'Safety harnesses',
        name: 'Safety harness',
        options: [['one point', 'two point', 'rescue'], listSizes('size #', 'S M L XL')],
        unit: 'SET',
        description: 'Full body fall arrest harness for work aloft and overside.',
      },
    ],
  },
];
