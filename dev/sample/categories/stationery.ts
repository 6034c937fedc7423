import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const STATIONERY_SECTIONS: SectionDefinition[] = [
  {
    name: 'Paper and log books',
    families: [
      {
        title: 'Copy paper',
        name: 'Copy paper',
        options: [
          ['A4', 'A3', 'Letter'],
          ['white', 'yellow', 'blue', 'green'],
        ],
        unit: 'RM',
        description: '500 sheets, 80 g/m².',
      },
      {
        title: 'Log books',
        name: 'Log book',
        options: [
          [
            'deck',
            'engine',
            'radio',
            'bell',
            'night orders',
            'oil record',
            'garbage record',
            'ballast water record',
          ],
        ],
        unit: 'VOL',
        description: 'Hard bound, with numbered pages.',
      },
      {
        title: 'Envelopes',
        name: 'Envelope',
        options: [
          ['white', 'manila'],
          ['DL', 'C5', 'C4'],
        ],
        unit: 'PKT',
        description: 'Self-sealing. Packet of 50.',
      },
    ],
  },
  {
    name: 'Office supplies',
    families: [
      {
        title: 'Pens',
        name: 'Pen',
        options: [
          ['ballpoint', 'gel', 'permanent marker', 'whiteboard marker', 'paint marker'],
          ['black', 'blue', 'red', 'green'],
          ['fine', 'medium'],
        ],
        unit: 'DOZ',
        description: 'With quick drying ink.',
      },
      {
        title: 'Lever arch files',
        name: 'Lever arch file',
        options: [['black', 'blue', 'red', 'green'], listSizes('# mm spine', '50 75')],
        unit: 'PCS',
        description: 'A4 binder with a label holder.',
      },
      {
        title: 'Adhesive tape',
        name: 'Adhesive tape',
        options: [['clear', 'brown', 'double sided', 'duct'], listSizes('# mm', '19 25 50')],
        unit: 'RLS',
        description: 'For office use and packing.',
      },
    ],
  },
];
