import { FLANGE_RATINGS, NOMINAL_BORES, SMALL_PIPE_THREADS, THREAD_FORMS } from '../sharedOptions';
import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const VALVE_BODIES = ['cast iron', 'ductile iron', 'cast steel', 'bronze', 'stainless 316'];
const VALVE_RATINGS = ['JIS 5K', 'JIS 10K', 'JIS 16K', 'PN10', 'PN16', 'ANSI 150'];
const LARGE_BORES = listSizes('DN#', '50 65 80 100 125 150 200 250 300 350 400 450 500');
const SMALL_VALVE_BODIES = ['brass', 'bronze', 'stainless 316'];

export const VALVES_SECTIONS: SectionDefinition[] = [
  {
    name: 'Flanged valves',
    families: [
      {
        title: 'Globe valves',
        name: 'Flanged globe valve',
        options: [
          VALVE_BODIES,
          ['stop type', 'screw-down non-return'],
          VALVE_RATINGS,
          NOMINAL_BORES,
        ],
        unit: 'PCS',
        description:
          'Straight pattern with bolted bonnet, rising stem and handwheel. State the face-to-face length when replacing a valve.',
        images: ['globeValve.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Angle valves',
        name: 'Flanged angle valve',
        options: [
          ['cast iron', 'ductile iron', 'cast steel', 'bronze'],
          ['stop type', 'screw-down non-return'],
          VALVE_RATINGS,
          NOMINAL_BORES,
        ],
        unit: 'PCS',
        description:
          'Globe valve with the inlet below and the outlet at 90°, for tank suctions and manifolds.',
        images: ['angleValve.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Gate valves',
        name: 'Flanged gate valve',
        options: [
          VALVE_BODIES,
          ['works certificate', 'class certificate'],
          VALVE_RATINGS,
          LARGE_BORES,
        ],
        unit: 'PCS',
        description:
          'Full bore sluice valve with a solid wedge, for ballast and cargo lines. Not for throttling.',
        images: ['gateValve.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Ball valves',
        name: 'Flanged ball valve',
        options: [
          ['cast steel', 'bronze', 'stainless 316'],
          ['full bore', 'reduced bore'],
          FLANGE_RATINGS,
          listSizes('DN#', '15 20 25 32 40 50 65 80 100 125 150'),
        ],
        unit: 'PCS',
        description: 'Quarter turn with lever and PTFE seats.',
        images: ['ballValve.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Butterfly valves',
        name: 'Wafer butterfly valve',
        options: [
          ['aluminium bronze disc', 'stainless disc'],
          ['NBR', 'EPDM', 'FKM'],
          ['lever operated', 'gear operated'],
          VALVE_RATINGS,
          listSizes('DN#', '50 65 80 100 125 150 200 250'),
        ],
        unit: 'PCS',
        description:
          'Ductile iron body with a renewable rubber liner. It is clamped between two flanges and needs no gaskets.',
        images: ['butterflyValve.svg'],
      },
      {
        title: 'Swing check valves',
        name: 'Swing check valve',
        options: [VALVE_BODIES, VALVE_RATINGS, LARGE_BORES],
        unit: 'PCS',
        description:
          'Flanged non-return valve with a hinged disc and bolted cover. Fit with the arrow in the direction of flow.',
        images: ['checkValve.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Quick-closing valves',
        name: 'Quick-closing valve',
        options: [
          ['ductile iron', 'cast steel'],
          ['wire release', 'pneumatic release', 'hydraulic release'],
          ['JIS 5K', 'JIS 10K', 'PN10', 'PN16'],
          listSizes('DN#', '25 32 40 50 65 80 100 125 150 200'),
        ],
        unit: 'PCS',
        description:
          'Spring loaded outlet valve for fuel and lubricating oil tanks, tripped from outside the space.',
      },
      {
        title: 'Y-strainers',
        name: 'Flanged Y-strainer',
        options: [VALVE_BODIES, VALVE_RATINGS, NOMINAL_BORES],
        unit: 'PCS',
        description: 'A removable stainless screen protects pumps and control valves.',
        images: ['yStrainer.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Wafer check valves',
        name: 'Wafer check valve',
        options: [VALVE_BODIES, VALVE_RATINGS, LARGE_BORES],
        unit: 'PCS',
        description: 'Spring loaded dual plate non-return valve, clamped between two flanges.',
      },
      {
        title: 'Storm valves',
        name: 'Storm valve',
        options: [
          ['cast steel', 'bronze'],
          ['straight', 'angle'],
          ['JIS 5K', 'JIS 10K', 'PN10'],
          listSizes('DN#', '50 65 80 100 125 150'),
        ],
        unit: 'PCS',
        description: 'Ship-side flap valve with a closing device, for sanitary discharges.',
      },
    ],
  },
  {
    name: 'Threaded valves',
    families: [
      {
        title: 'Threaded ball valves',
        name: 'Threaded ball valve',
        options: [SMALL_VALVE_BODIES, ['two-way', 'three-way'], THREAD_FORMS, SMALL_PIPE_THREADS],
        unit: 'PCS',
        description: 'Female ends, lever handle and PTFE seats, for water, oil and air.',
      },
      {
        title: 'Threaded gate valves',
        name: 'Threaded gate valve',
        options: [SMALL_VALVE_BODIES, THREAD_FORMS, SMALL_PIPE_THREADS],
        unit: 'PCS',
        description: 'Female ends, screwed bonnet and non-rising stem.',
      },
      {
        title: 'Safety relief valves',
        name: 'Safety relief valve',
        options: [
          ['bronze', 'stainless 316'],
          listSizes('#" BSP', '1/2 3/4 1 1-1/4 1-1/2 2'),
          listSizes('set at # bar', '2 3 4 5 6 7 8 10 12 16 25 30'),
        ],
        unit: 'PCS',
        description: 'Spring loaded, set and sealed, with a test certificate.',
      },
    ],
  },
  {
    name: 'Cocks and needle valves',
    families: [
      {
        title: 'Needle valves',
        name: 'Needle valve',
        options: [
          ['carbon steel', 'brass', 'stainless 316'],
          THREAD_FORMS,
          listSizes('#"', '1/8 1/4 3/8 1/2 3/4'),
        ],
        unit: 'PCS',
        description: 'Fine control for gauge and sampling lines.',
      },
      {
        title: 'Drain cocks',
        name: 'Drain cock',
        options: [['brass', 'bronze'], listSizes('#" BSP', '1/8 1/4 3/8 1/2 3/4')],
        unit: 'PCS',
        description: 'Taper plug cock with a hose tail.',
      },
      {
        title: 'Self-closing sounding cocks',
        name: 'Self-closing sounding cock',
        options: [['bronze'], listSizes('DN#', '32 40 50 65')],
        unit: 'PCS',
        description: 'Weighted lever, for the sounding pipes of double bottom tanks.',
      },
    ],
  },
];
