import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const MEASURING_TOOLS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Gauges and thermometers',
    families: [
      {
        title: 'Pressure gauges',
        name: 'Pressure gauge',
        options: [
          ['dry', 'glycerine filled'],
          listSizes('# mm dial', '50 63 80 100 150'),
          ['1/4" BSP', '3/8" BSP', '1/2" BSP', '1/4" NPT', '1/2" NPT'],
          listSizes('0-# bar', '1 1.6 2.5 4 6 10 16 25 40 60 100 160 250 400 600'),
        ],
        unit: 'PCS',
        description:
          'Bourdon tube gauge with a stainless case and bottom connection. Work within three quarters of the scale.',
        images: ['pressureGauge.svg'],
      },
      {
        title: 'Dial thermometers',
        name: 'Dial thermometer',
        options: [
          ['bottom stem', 'back stem'],
          listSizes('# mm dial', '63 100 150'),
          listSizes('0-# °C', '60 100 120 160 200 300 500 650'),
          listSizes('# mm stem', '63 100 150 200 250 300'),
        ],
        unit: 'PCS',
        description: 'With a 1/2" BSP pocket, for cooling water, oil and exhaust gas.',
      },
      {
        title: 'Engine thermometers',
        name: 'Engine thermometer',
        options: [
          ['straight', 'angled'],
          listSizes('0-# °C', '60 100 120 160 200'),
          listSizes('# mm stem', '40 63 100 160'),
        ],
        unit: 'PCS',
        description: 'Mercury-free glass insert in a V-shaped metal case.',
      },
    ],
  },
  {
    name: 'Precision tools',
    families: [
      {
        title: 'Calipers',
        name: 'Caliper',
        options: [['vernier', 'dial', 'digital'], listSizes('# mm', '150 200 300 450 600')],
        unit: 'PCS',
        description: 'Stainless, for outside, inside and depth measurement.',
      },
      {
        title: 'Outside micrometers',
        name: 'Outside micrometer',
        options: [
          ['analogue', 'digital'],
          listSizes('# mm', '0-25 25-50 50-75 75-100 100-125 125-150'),
        ],
        unit: 'PCS',
        description: 'With carbide faces and a ratchet stop.',
      },
      {
        title: 'Feeler gauges',
        name: 'Feeler gauge',
        options: [listSizes('# blades', '13 20 32'), listSizes('# mm long', '100 150 300')],
        unit: 'SET',
        description: 'For checking valve and bearing clearances.',
      },
    ],
  },
  {
    name: 'Tapes and rules',
    families: [
      {
        title: 'Sounding tapes',
        name: 'Sounding tape',
        options: [
          ['carbon steel', 'stainless 304', 'white faced'],
          ['metric', 'metric and inch'],
          listSizes('# m', '10 15 20 30 50'),
        ],
        unit: 'PCS',
        description: 'Tank gauging tape on a winding frame, with a brass bob.',
      },
      {
        title: 'Steel rules',
        name: 'Steel rule',
        options: [listSizes('# mm', '150 300 500 600 1000')],
        unit: 'PCS',
        description: 'Stainless, with etched graduations.',
      },
      {
        title: 'Tape measures',
        name: 'Tape measure',
        options: [listSizes('# m', '3 5 8 10')],
        unit: 'PCS',
        description: 'Self-retracting, with a blade lock.',
      },
    ],
  },
];
