import { INCH_THREADS, SMALL_PIPE_THREADS } from '../sharedOptions';
import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

const TOOL_STEELS = ['HSS', 'cobalt HSS', 'TiN coated HSS'];
const TAP_STYLES = ['taper', 'second', 'bottoming', 'spiral point', 'spiral flute'];
const THREAD_PITCHES = listSizes(
  'M#',
  '3x0.5 4x0.7 5x0.8 6x1 8x1 8x1.25 10x1 10x1.25 10x1.5 12x1.25 12x1.5 12x1.75 14x1.5 14x2 16x1.5 16x2 18x1.5 18x2.5 20x1.5 20x2.5 22x1.5 22x2.5 24x2 24x3 27x2 27x3 30x2 30x3.5 33x3.5 36x4',
);

export const CUTTING_TOOLS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Drills and reamers',
    families: [
      {
        title: 'Twist drills',
        name: 'Straight shank twist drill',
        options: [TOOL_STEELS, ['stub', 'jobber', 'long series'], listSteps('# mm', 1, 16, 0.1)],
        unit: 'PCS',
        description: 'Ground right-hand flutes and a 118° point. Use cutting oil on steel.',
        images: ['twistDrill.svg'],
      },
      {
        title: 'Taper shank drills',
        name: 'Taper shank drill',
        options: [TOOL_STEELS, ['standard', 'long series'], listSteps('# mm', 8, 55, 0.5)],
        unit: 'PCS',
        description: 'Morse taper twist drill for the pillar drill or lathe tailstock.',
        images: ['taperDrill.svg'],
      },
      {
        title: 'Reamers',
        name: 'Reamer',
        options: [['HSS', 'cobalt HSS'], ['hand', 'machine'], listSteps('# mm', 3, 40, 0.5)],
        unit: 'PCS',
        description: 'Finishes a drilled hole to H7 tolerance. Never turn it backwards.',
      },
      {
        title: 'Hole saws',
        name: 'Hole saw',
        options: [
          ['bi-metal', 'carbide tipped'],
          listSizes(
            '# mm',
            '16 19 20 22 25 27 29 32 35 38 40 44 48 51 54 57 60 64 68 70 76 83 89 92 102 114 127 152',
          ),
        ],
        unit: 'PCS',
        description: 'Cuts sheet metal, plastic and wood. Order the arbor separately.',
      },
      {
        title: 'Centre drills',
        name: 'Centre drill',
        options: [TOOL_STEELS, listSizes('# mm', '1 1.6 2 2.5 3.15 4 5 6.3')],
        unit: 'PCS',
        description: 'Double ended, with a 60° countersink for lathe centres.',
      },
    ],
  },
  {
    name: 'Taps and dies',
    families: [
      {
        title: 'Metric taps',
        name: 'Metric tap',
        options: [TOOL_STEELS, TAP_STYLES, THREAD_PITCHES],
        unit: 'PCS',
        description:
          'Cuts a right-hand internal thread. The tapping drill is the diameter minus the pitch.',
        images: ['threadTap.svg', 'metricThread.png'],
      },
      {
        title: 'Inch taps',
        name: 'Inch tap',
        options: [TOOL_STEELS, ['UNC', 'UNF', 'Whitworth'], TAP_STYLES, INCH_THREADS],
        unit: 'PCS',
        description: 'Cuts a right-hand internal thread. Square drive for a tap wrench.',
        images: ['threadTap.svg'],
      },
      {
        title: 'Pipe taps',
        name: 'Pipe tap',
        options: [TOOL_STEELS, ['BSPP', 'BSPT', 'NPT'], SMALL_PIPE_THREADS],
        unit: 'PCS',
        description: 'Cuts or cleans an internal pipe thread.',
      },
      {
        title: 'Round dies',
        name: 'Round die',
        options: [TOOL_STEELS, ['right hand', 'left hand'], THREAD_PITCHES],
        unit: 'PCS',
        description: 'Cuts or restores an external metric thread. Use it in a die stock.',
        images: ['roundDie.svg', 'metricThread.png'],
      },
    ],
  },
  {
    name: 'Milling and turning',
    families: [
      {
        title: 'End mills',
        name: 'End mill',
        options: [
          ['HSS', 'cobalt HSS', 'TiN coated HSS', 'solid carbide'],
          ['standard', 'long series'],
          listSizes('# flutes', '2 3 4'),
          listSteps('# mm', 2, 25),
        ],
        unit: 'PCS',
        description: 'Centre cutting, with a straight shank, for slots and keyways.',
        images: ['endMill.svg'],
      },
      {
        title: 'Brazed lathe tools',
        name: 'Brazed lathe tool',
        options: [
          ['roughing', 'facing', 'parting', 'threading', 'boring'],
          ['P30 for steel', 'K20 for cast iron'],
          listSizes('# mm shank', '10 12 16 20 25'),
        ],
        unit: 'PCS',
        description: 'Carbide tipped, right hand, with a square shank.',
      },
    ],
  },
  {
    name: 'Saw blades and abrasives',
    families: [
      {
        title: 'Hacksaw blades',
        name: 'Hacksaw blade',
        options: [
          ['HSS', 'bi-metal'],
          listSizes('# mm', '250 300'),
          listSizes('# TPI', '14 18 24 32'),
        ],
        unit: 'DOZ',
        description: 'Choose a pitch that keeps three teeth in the cut.',
      },
      {
        title: 'Cutting discs',
        name: 'Cutting disc',
        options: [
          ['for steel', 'for stainless steel'],
          listSizes('# mm', '100 115 125 180 230'),
          listSizes('# mm thick', '1.6 2 2.5 3'),
        ],
        unit: 'PCS',
        description:
          'Reinforced cut-off wheel for an angle grinder. Check the speed rating and expiry date.',
      },
      {
        title: 'Flap discs',
        name: 'Flap disc',
        options: [
          ['aluminium oxide', 'zirconia', 'ceramic'],
          listSizes('# mm', '100 115 125 180'),
          listSizes('grit #', '40 60 80 120'),
        ],
        unit: 'PCS',
        description: 'Blends welds and removes rust with an angle grinder.',
      },
      {
        title: 'Abrasive sheets',
        name: 'Abrasive sheet',
        options: [
          ['emery cloth', 'waterproof paper', 'sandpaper'],
          listSizes('grit #', '40 60 80 100 120 150 180 240 320 400 600'),
        ],
        unit: 'SHT',
        description: 'For hand sanding. Size 230 x 280 mm.',
      },
    ],
  },
];
