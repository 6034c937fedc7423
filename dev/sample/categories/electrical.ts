import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const CONDUCTOR_SIZES = listSizes('# mm²', '0.75 1 1.5 2.5 4 6 10 16 25 35 50 70 95 120');
const LIGHT_COLOURS = ['warm white', 'cool white', 'daylight'];

export const ELECTRICAL_SECTIONS: SectionDefinition[] = [
  {
    name: 'Lamps and torches',
    families: [
      {
        title: 'Screw cap lamps',
        name: 'Screw cap lamp',
        options: [
          ['clear', 'frosted'],
          ['E26', 'E27'],
          listSizes('# V', '24 110 120 220 240'),
          listSizes('# W', '15 25 40 60 75 100'),
        ],
        unit: 'PCS',
        description: 'Rough service light bulb with a filament that withstands vibration.',
        images: ['lamp.svg'],
      },
      {
        title: 'LED lamps',
        name: 'LED lamp',
        options: [
          LIGHT_COLOURS,
          ['E26', 'E27'],
          listSizes('# V', '12 24 110 230'),
          listSizes('# W', '3 5 7 9 12 15 18'),
        ],
        unit: 'PCS',
        description: 'Light bulb with an opal cover and screw cap. Not dimmable.',
        images: ['lamp.svg'],
      },
      {
        title: 'Fluorescent tubes',
        name: 'Fluorescent tube',
        options: [LIGHT_COLOURS, listSizes('# W', '8 10 15 18 20 30 36 40 58')],
        unit: 'PCS',
        description: 'Straight lamp with two pins at each end. Land used tubes as hazardous waste.',
        images: ['tubeLamp.svg'],
      },
      {
        title: 'Navigation lamps',
        name: 'Navigation lamp',
        options: [['P28s', 'BAY15d'], listSizes('# V', '24 110 220'), listSizes('# W', '25 40 60')],
        unit: 'PCS',
        description: 'Vertical filament bulb for masthead, side and stern lights.',
      },
      {
        title: 'Indicator lamps',
        name: 'Indicator lamp',
        options: [
          ['red', 'green', 'amber', 'blue', 'white'],
          ['BA9s', 'BA15d', 'E10', 'E12', 'E14'],
          listSizes('# V', '6 12 24 48 110 220'),
        ],
        unit: 'PCS',
        description: 'Miniature LED pilot lamp for switchboards and consoles.',
      },
      {
        title: 'LED torches',
        name: 'LED torch',
        options: [
          ['watertight', 'intrinsically safe'],
          ['hand held', 'head mounted'],
        ],
        unit: 'PCS',
        description: 'Impact resistant flashlight. Order batteries separately.',
      },
      {
        title: 'Batteries',
        name: 'Battery',
        options: [
          ['alkaline', 'rechargeable NiMH'],
          ['AAA', 'AA', 'C', 'D', '9 V'],
        ],
        unit: 'PCS',
        description: 'Dry cell for torches, clocks and instruments.',
      },
    ],
  },
  {
    name: 'Cable and accessories',
    families: [
      {
        title: 'Power cable',
        name: 'Marine power cable',
        options: [
          ['armoured', 'unarmoured', 'screened'],
          ['flame retardant', 'fire resistant'],
          listSizes('# core', '1 2 3 4 5'),
          CONDUCTOR_SIZES,
        ],
        unit: 'MTR',
        description:
          'Halogen-free shipboard cable, 0.6/1 kV, with stranded copper conductors and XLPE insulation.',
        images: ['cable.svg'],
      },
      {
        title: 'Cable lugs',
        name: 'Cable lug',
        options: [
          ['tinned copper', 'bare copper'],
          ['standard barrel', 'long barrel'],
          listSizes('# mm²', '6 10 16 25 35 50 70 95 120'),
          listSizes('M# hole', '6 8 10 12'),
        ],
        unit: 'PCS',
        description: 'Tubular crimp terminal.',
        images: ['cableLug.svg'],
      },
      {
        title: 'Cable glands',
        name: 'Cable gland',
        options: [
          ['nickel plated brass', 'nylon', 'stainless 316'],
          listSizes('M#', '12 16 20 25 32 40 50 63'),
        ],
        unit: 'PCS',
        description: 'Watertight to IP68, with a lock nut.',
      },
      {
        title: 'Cable ties',
        name: 'Cable tie',
        options: [
          ['white nylon', 'black nylon', 'stainless 316'],
          listSizes('# mm', '100 150 200 250 300 370 450'),
        ],
        unit: 'PKT',
        description: 'Self-locking. Packet of 100.',
      },
      {
        title: 'Heat shrink tube',
        name: 'Heat shrink tube',
        options: [
          ['thin wall', 'adhesive lined'],
          ['black', 'red', 'blue', 'clear'],
          listSizes('# mm', '3 4.8 6 9 12 19 25 38 50'),
        ],
        unit: 'MTR',
        description: 'Polyolefin sleeve, sized before shrinking.',
      },
      {
        title: 'Insulating tape',
        name: 'Insulating tape',
        options: [['black', 'red', 'blue', 'yellow', 'white', 'green and yellow']],
        unit: 'RLS',
        description: 'Self-adhesive PVC electrical tape, 19 mm x 20 m.',
      },
    ],
  },
  {
    name: 'Switchgear and fuses',
    families: [
      {
        title: 'Circuit breakers',
        name: 'Miniature circuit breaker',
        options: [
          listSizes('curve #', 'B C D'),
          listSizes('# kA', '6 10'),
          listSizes('# pole', '1 2 3 4'),
          listSizes('# A', '2 4 6 10 13 16 20 25 32 40 50 63'),
        ],
        unit: 'PCS',
        description: 'MCB with thermal and magnetic trips, for a 35 mm DIN rail.',
      },
      {
        title: 'Cartridge fuses',
        name: 'Cartridge fuse',
        options: [
          ['general purpose gG', 'motor rated aM'],
          ['10 x 38 mm', '14 x 51 mm', '22 x 58 mm'],
          listSizes('# A', '1 2 4 6 8 10 12 16 20 25 32'),
        ],
        unit: 'PCS',
        description: 'Ceramic body with a high breaking capacity, 500 V.',
        images: ['fuse.svg'],
      },
      {
        title: 'Glass fuses',
        name: 'Glass fuse',
        options: [
          ['quick acting', 'time delay'],
          ['5 x 20 mm', '6.3 x 32 mm'],
          listSizes('# A', '0.1 0.25 0.5 0.8 1 1.6 2 2.5 3.15 4 5 6.3 8 10'),
        ],
        unit: 'PKT',
        description: 'For instruments and control circuits, 250 V. Packet of 10.',
        images: ['fuse.svg'],
      },
      {
        title: 'Magnetic contactors',
        name: 'Magnetic contactor',
        options: [
          ['3 pole', '4 pole'],
          listSizes('# V coil', '24 110 220 440'),
          listSizes('# A', '9 12 18 25 32 40 50 65 80 95 115 150'),
        ],
        unit: 'PCS',
        description: 'For motor starters, 50/60 Hz, with auxiliary contacts.',
      },
      {
        title: 'Watertight plugs',
        name: 'Watertight plug',
        options: [
          listSizes('# V', '110 230 440'),
          listSizes('# pin', '3 4 5'),
          listSizes('# A', '16 32 63'),
        ],
        unit: 'PCS',
        description: 'Industrial pattern, IP67, for deck and reefer sockets.',
      },
    ],
  },
];
