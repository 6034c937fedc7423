import { FASTENER_METALS, INCH_THREADS } from '../sharedOptions';
import { listSizePairs, listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const METRIC_THREADS = listSizes('M#', '3 4 5 6 8 10 12 14 16 18 20 22 24 27 30 33 36');

export const NUTS_AND_WASHERS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Nuts',
    families: [
      {
        title: 'Hexagon nuts',
        name: 'Hexagon nut',
        options: [
          ['zinc plated', 'black steel', 'stainless A2', 'stainless A4', 'brass'],
          METRIC_THREADS,
        ],
        unit: 'PCS',
        description: 'Full nut to ISO 4032, chamfered on both faces. Metric coarse thread.',
        images: ['hexNut.svg', 'metricThread.png'],
      },
      {
        title: 'Inch hexagon nuts',
        name: 'Inch hexagon nut',
        options: [FASTENER_METALS, ['UNC', 'UNF'], INCH_THREADS],
        unit: 'PCS',
        description: 'Full nut with unified thread.',
        images: ['hexNut.svg'],
      },
      {
        title: 'Self-locking nuts',
        name: 'Self-locking nut',
        options: [['zinc plated', 'stainless A2', 'stainless A4'], METRIC_THREADS],
        unit: 'PCS',
        description: 'A nylon insert resists vibration up to 120 °C. Replace after removal.',
      },
      {
        title: 'Wing nuts',
        name: 'Wing nut',
        options: [FASTENER_METALS, listSizes('M#', '4 5 6 8 10 12 16 20')],
        unit: 'PCS',
        description: 'Tightened by hand, for vent covers and inspection lids.',
      },
      {
        title: 'Domed cap nuts',
        name: 'Domed cap nut',
        options: [FASTENER_METALS, listSizes('M#', '4 5 6 8 10 12 16 20')],
        unit: 'PCS',
        description: 'The closed end protects the thread.',
      },
    ],
  },
  {
    name: 'Washers, pins and rod',
    families: [
      {
        title: 'Plain washers',
        name: 'Plain washer',
        options: [FASTENER_METALS, ['standard', 'large diameter', 'extra thick'], METRIC_THREADS],
        unit: 'PCS',
        description: 'Flat washer that spreads the load under a head or nut. Order by bolt size.',
        images: ['washer.svg'],
      },
      {
        title: 'Spring washers',
        name: 'Spring washer',
        options: [['zinc plated', 'stainless A2', 'stainless A4'], METRIC_THREADS],
        unit: 'PCS',
        description: 'Single coil split lock washer. Order by bolt size.',
      },
      {
        title: 'Split pins',
        name: 'Split pin',
        options: [
          FASTENER_METALS,
          listSizePairs(
            '# mm x # mm',
            '1.6 2 2.5 3.2 4 5 6.3 8 10',
            '16 20 25 32 40 50 63 71 80 100 125',
            [5, 22],
          ),
        ],
        unit: 'PKT',
        description: 'Cotter pin to ISO 1234, for castle nuts and shackle bolts. Packet of 50.',
        images: ['splitPin.svg'],
      },
      {
        title: 'Threaded rods',
        name: 'Threaded rod',
        options: [FASTENER_METALS, listSizes('# m long', '1 2 3'), METRIC_THREADS],
        unit: 'LGH',
        description: 'Studding with metric coarse thread over the whole length.',
        images: ['threadedRod.svg', 'metricThread.png'],
      },
      {
        title: 'Spring pins',
        name: 'Spring pin',
        options: [
          ['spring steel', 'stainless A2'],
          ['slotted', 'coiled'],
          listSizePairs(
            '# mm x # mm',
            '2 3 4 5 6 8 10 12',
            '10 12 16 20 24 30 36 40 50 60 70 80 100',
            [2.5, 13],
          ),
        ],
        unit: 'PKT',
        description: 'Roll pin that grips a plain drilled hole. Packet of 25.',
      },
      {
        title: 'Blind rivets',
        name: 'Blind rivet',
        options: [
          ['aluminium', 'zinc plated', 'stainless A2'],
          ['dome head', 'countersunk'],
          listSizePairs('# mm x # mm', '2.4 3.2 4 4.8 6.4', '6 8 10 12 16 20 25', [1.8, 5.5]),
        ],
        unit: 'BOX',
        description: 'Pop rivet that is set from one side. Box of 250.',
      },
    ],
  },
];
