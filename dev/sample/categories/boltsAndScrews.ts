import { FASTENER_METALS } from '../sharedOptions';
import { listSizePairs, listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const BOLT_SIZES = listSizePairs(
  'M# x # mm',
  '5 6 8 10 12 14 16 18 20 22 24 27 30',
  '10 12 16 20 25 30 35 40 45 50 55 60 65 70 80 90 100 110 120 130 140 150 160 180 200',
  [1.9, 8.5],
);
const SOCKET_SCREW_SIZES = listSizePairs(
  'M# x # mm',
  '3 4 5 6 8 10 12 16 20',
  '6 8 10 12 16 20 25 30 35 40 45 50 60 70 80 90 100 120',
  [1.5, 9],
);
const SMALL_SCREW_SIZES = listSizePairs(
  'M# x # mm',
  '2 2.5 3 4 5 6 8',
  '5 6 8 10 12 16 20 25 30 35 40 50 60',
  [1.5, 10],
);

export const BOLTS_AND_SCREWS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Bolts',
    families: [
      {
        title: 'Hexagon head bolts',
        name: 'Hexagon head bolt',
        options: [
          [
            'zinc plated 8.8',
            'black steel 10.9',
            'galvanised',
            'stainless A2',
            'stainless A4',
            'brass',
          ],
          BOLT_SIZES,
        ],
        unit: 'PCS',
        description:
          'Metric coarse thread, right hand. The length is measured from under the head. Order nuts and washers separately.',
        images: ['hexBolt.svg', 'metricThread.png'],
      },
      {
        title: 'Hexagon bolts with nuts',
        name: 'Hexagon bolt with nut',
        options: [['zinc plated 8.8', 'galvanised', 'stainless A2', 'stainless A4'], BOLT_SIZES],
        unit: 'SET',
        description:
          'One bolt and one matching nut with metric coarse thread, for pipe flanges and general assembly.',
        images: ['hexBolt.svg', 'hexNut.svg', 'metricThread.png'],
      },
      {
        title: 'Inch hexagon bolts',
        name: 'Inch hexagon bolt',
        options: [
          ['zinc plated grade 5', 'black steel grade 8', 'stainless A4'],
          ['UNC', 'UNF'],
          listSizes('#" dia', '1/4 5/16 3/8 7/16 1/2 5/8 3/4'),
          listSizes('#" long', '1 1-1/4 1-1/2 1-3/4 2 2-1/2 3 3-1/2 4 5'),
        ],
        unit: 'PCS',
        description:
          'Unified thread, for machinery built to inch standards. Not interchangeable with metric bolts.',
        images: ['hexBolt.svg'],
      },
      {
        title: 'Stud bolts',
        name: 'Stud bolt',
        options: [
          ['alloy steel B7', 'zinc plated 8.8', 'stainless A4'],
          listSizePairs(
            'M# x # mm',
            '10 12 16 20 22 24 27 30',
            '50 60 70 80 90 100 110 120 130 140 150 160 180 200 220',
            [3.5, 11],
          ),
        ],
        unit: 'PCS',
        description:
          'Threaded at both ends, for flanges, covers and casings. The length is overall.',
        images: ['studBolt.svg', 'metricThread.png'],
      },
      {
        title: 'Carriage bolts',
        name: 'Carriage bolt',
        options: [
          ['zinc plated', 'galvanised', 'stainless A4'],
          listSizePairs(
            'M# x # mm',
            '6 8 10 12 16',
            '20 25 30 40 50 60 70 80 100 120 150',
            [2.5, 14],
          ),
        ],
        unit: 'PCS',
        description: 'Cup head with a square neck that locks in timber.',
      },
      {
        title: 'Fine thread hexagon bolts',
        name: 'Fine thread hexagon bolt',
        options: [
          ['zinc plated 8.8', 'black steel 10.9', 'stainless A4'],
          listSizePairs(
            'M# x # mm',
            '8 10 12 14 16 18 20 24',
            '20 25 30 35 40 45 50 60 70 80 90 100 120 140 160',
            [1.9, 8.5],
          ),
        ],
        unit: 'PCS',
        description:
          'Metric fine thread, for engines and couplings. Check the pitch with a thread gauge.',
        images: ['hexBolt.svg', 'metricThread.png'],
      },
    ],
  },
  {
    name: 'Screws',
    families: [
      {
        title: 'Socket head cap screws',
        name: 'Socket head cap screw',
        options: [
          ['black steel 12.9', 'zinc plated 8.8', 'stainless A2', 'stainless A4'],
          SOCKET_SCREW_SIZES,
        ],
        unit: 'PCS',
        description: 'Cylindrical head with a hexagon socket, to ISO 4762. Metric coarse thread.',
        images: ['socketScrew.svg', 'metricThread.png'],
      },
      {
        title: 'Countersunk socket screws',
        name: 'Countersunk socket screw',
        options: [
          ['black steel 10.9', 'zinc plated 8.8', 'stainless A2', 'stainless A4'],
          SOCKET_SCREW_SIZES,
        ],
        unit: 'PCS',
        description:
          'Flush 90° head with a hexagon socket, for floor plates and guards. The length includes the head.',
        images: ['countersunkScrew.svg', 'metricThread.png'],
      },
      {
        title: 'Socket set screws',
        name: 'Socket set screw',
        options: [
          ['black steel', 'stainless A2', 'stainless A4'],
          listSizePairs(
            'M# x # mm',
            '3 4 5 6 8 10 12 16',
            '4 5 6 8 10 12 16 20 25 30 35 40 50',
            [0.8, 7],
          ),
        ],
        unit: 'PCS',
        description:
          'Headless grub screw with a flat point, for locking pulleys and couplings on a shaft.',
        images: ['setScrew.svg'],
      },
      {
        title: 'Pan head machine screws',
        name: 'Pan head machine screw',
        options: [FASTENER_METALS, SMALL_SCREW_SIZES],
        unit: 'PKT',
        description: 'Slotted head, fully threaded, for panels and terminal boxes. Packet of 100.',
        images: ['panScrew.svg', 'metricThread.png'],
      },
      {
        title: 'Self-tapping screws',
        name: 'Self-tapping screw',
        options: [
          ['zinc plated', 'stainless A2'],
          ['pan head', 'countersunk'],
          listSizePairs(
            '# mm x # mm',
            '2.9 3.5 4.2 4.8 5.5 6.3',
            '9.5 13 16 19 25 32 38 50',
            [2.2, 10],
          ),
        ],
        unit: 'BOX',
        description: 'Cross recessed, for sheet metal and linings. Box of 200.',
      },
      {
        title: 'Wood screws',
        name: 'Wood screw',
        options: [
          ['zinc plated', 'stainless A2', 'brass'],
          ['round head', 'countersunk'],
          listSizePairs('# mm x # mm', '3 3.5 4 4.5 5 6', '16 20 25 30 40 50 60 70 80', [4, 14]),
        ],
        unit: 'BOX',
        description: 'Cross recessed, for joinery. Drill a pilot hole in hardwood. Box of 200.',
      },
      {
        title: 'Button head socket screws',
        name: 'Button head socket screw',
        options: [
          ['black steel 10.9', 'zinc plated 8.8', 'stainless A2', 'stainless A4'],
          listSizePairs(
            'M# x # mm',
            '3 4 5 6 8 10 12',
            '6 8 10 12 16 20 25 30 35 40 45 50 60 70 80',
            [1.5, 9],
          ),
        ],
        unit: 'PCS',
        description: 'Low domed head with a hexagon socket, for covers and guards.',
        images: ['buttonScrew.svg', 'metricThread.png'],
      },
    ],
  },
];
