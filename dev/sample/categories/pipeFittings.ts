import {
  FLANGE_RATINGS,
  NOMINAL_BORES,
  SCHEDULES,
  SMALL_PIPE_THREADS,
  THREAD_FORMS,
  WELDED_METALS,
} from '../sharedOptions';
import { listSizePairs, listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const PIPE_THREADS = listSizes('#"', '1/8 1/4 3/8 1/2 3/4 1 1-1/4 1-1/2 2 2-1/2 3 4');
const THREADED_METALS = ['black iron', 'galvanised', 'stainless 316', 'bronze'];
const REDUCED_BORES = listSizePairs(
  'DN# x DN#',
  '25 32 40 50 65 80 100 125 150 200 250 300',
  '15 20 25 32 40 50 65 80 100 125 150 200 250',
  [0.4, 0.9],
);
const TUBE_DIAMETERS = listSizes('# mm tube', '4 6 8 10 12 14 15 16 18 20 22 25 28 30 35 38 42');
const COMPRESSION_METALS = ['zinc plated', 'brass', 'stainless 316'];

export const PIPE_FITTINGS_SECTIONS: SectionDefinition[] = [
  {
    name: 'Threaded fittings',
    families: [
      {
        title: 'Threaded elbows 90°',
        name: 'Threaded elbow 90°',
        options: [THREADED_METALS, THREAD_FORMS, PIPE_THREADS],
        unit: 'PCS',
        description: 'Banded, with a female thread at both ends, for water, air and oil lines.',
        images: ['threadedElbow.svg'],
      },
      {
        title: 'Threaded tees',
        name: 'Threaded tee',
        options: [THREADED_METALS, THREAD_FORMS, PIPE_THREADS],
        unit: 'PCS',
        description: 'Equal tee with three female threads.',
      },
      {
        title: 'Threaded sockets',
        name: 'Threaded socket',
        options: [THREADED_METALS, THREAD_FORMS, PIPE_THREADS],
        unit: 'PCS',
        description: 'Straight coupling that joins two male threads.',
        images: ['threadedSocket.svg'],
      },
      {
        title: 'Threaded unions',
        name: 'Threaded union',
        options: [THREADED_METALS, THREAD_FORMS, PIPE_THREADS],
        unit: 'PCS',
        description:
          'Three-piece union with a cone seat. It opens a line without turning the pipe.',
      },
      {
        title: 'Hexagon nipples',
        name: 'Hexagon nipple',
        options: [THREADED_METALS, THREAD_FORMS, PIPE_THREADS],
        unit: 'PCS',
        description: 'Male taper thread at both ends.',
        images: ['hexNipple.svg'],
      },
      {
        title: 'Square head plugs',
        name: 'Square head plug',
        options: [THREADED_METALS, THREAD_FORMS, PIPE_THREADS],
        unit: 'PCS',
        description: 'Closes a female thread.',
      },
      {
        title: 'Threaded caps',
        name: 'Threaded cap',
        options: [THREADED_METALS, THREAD_FORMS, PIPE_THREADS],
        unit: 'PCS',
        description: 'Closes the end of a threaded pipe.',
      },
      {
        title: 'Barrel nipples',
        name: 'Barrel nipple',
        options: [
          THREADED_METALS,
          THREAD_FORMS,
          listSizes('# mm long', '60 80 100 150 200 250 300'),
          SMALL_PIPE_THREADS,
        ],
        unit: 'PCS',
        description: 'Short pipe with a male taper thread at both ends.',
        images: ['barrelNipple.svg'],
      },
    ],
  },
  {
    name: 'Butt weld fittings',
    families: [
      {
        title: 'Butt weld elbows 90°',
        name: 'Butt weld elbow 90°',
        options: [WELDED_METALS, SCHEDULES, NOMINAL_BORES],
        unit: 'PCS',
        description: 'Long radius bend with bevelled ends. Match the schedule to the pipe.',
        images: ['weldElbow.svg'],
      },
      {
        title: 'Butt weld tees',
        name: 'Butt weld tee',
        options: [WELDED_METALS, SCHEDULES, NOMINAL_BORES],
        unit: 'PCS',
        description: 'Seamless equal tee with bevelled ends.',
        images: ['weldTee.svg'],
      },
      {
        title: 'Concentric reducers',
        name: 'Concentric reducer',
        options: [WELDED_METALS, listSizes('Sch #', '40 80'), REDUCED_BORES],
        unit: 'PCS',
        description: 'Butt weld reducer that joins two pipe sizes on one centre line.',
        images: ['reducer.svg'],
      },
      {
        title: 'Eccentric reducers',
        name: 'Eccentric reducer',
        options: [WELDED_METALS, listSizes('Sch #', '40 80'), REDUCED_BORES],
        unit: 'PCS',
        description:
          'Butt weld reducer with one flat side, which avoids air pockets at a pump suction.',
        images: ['eccentricReducer.svg'],
      },
      {
        title: 'Butt weld elbows 45°',
        name: 'Butt weld elbow 45°',
        options: [WELDED_METALS, SCHEDULES, NOMINAL_BORES],
        unit: 'PCS',
        description: 'Long radius bend with bevelled ends, for offsets.',
      },
      {
        title: 'Butt weld caps',
        name: 'Butt weld cap',
        options: [WELDED_METALS, SCHEDULES, NOMINAL_BORES],
        unit: 'PCS',
        description: 'Dished end that closes a pipe permanently.',
        images: ['weldCap.svg'],
      },
      {
        title: 'Reducing tees',
        name: 'Reducing tee',
        options: [WELDED_METALS, listSizes('Sch #', '40 80'), REDUCED_BORES],
        unit: 'PCS',
        description: 'Butt weld tee, sized by the run and then the branch.',
        images: ['reducingTee.svg'],
      },
    ],
  },
  {
    name: 'Flanges',
    families: [
      {
        title: 'Flat face slip-on flanges',
        name: 'Slip-on flange',
        options: [WELDED_METALS, ['flat face'], FLANGE_RATINGS, NOMINAL_BORES],
        unit: 'PCS',
        description:
          'Slides over the pipe and is fillet welded on both sides. Check the pitch circle and number of bolt holes before ordering.',
        images: ['flatFlange.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Raised face slip-on flanges',
        name: 'Slip-on flange',
        options: [WELDED_METALS, ['raised face'], FLANGE_RATINGS, NOMINAL_BORES],
        unit: 'PCS',
        description:
          'Slides over the pipe and is fillet welded on both sides. Check the pitch circle and number of bolt holes before ordering.',
        images: ['flange.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Flat face blind flanges',
        name: 'Blind flange',
        options: [WELDED_METALS, ['flat face'], FLANGE_RATINGS, NOMINAL_BORES],
        unit: 'PCS',
        description: 'Blank flange that closes a pipe end or manifold.',
        images: ['flatBlindFlange.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Raised face blind flanges',
        name: 'Blind flange',
        options: [WELDED_METALS, ['raised face'], FLANGE_RATINGS, NOMINAL_BORES],
        unit: 'PCS',
        description: 'Blank flange that closes a pipe end or manifold.',
        images: ['blindFlange.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Weld neck flanges',
        name: 'Weld neck flange',
        options: [
          ['carbon steel', 'stainless 304', 'stainless 316'],
          FLANGE_RATINGS,
          NOMINAL_BORES,
        ],
        unit: 'PCS',
        description: 'Tapered hub for butt welding, for steam, fuel and lines that vibrate.',
        images: ['weldNeckFlange.svg', 'flangeDrilling.png'],
      },
      {
        title: 'Spectacle blinds',
        name: 'Spectacle blind',
        options: [
          ['carbon steel', 'stainless 304', 'stainless 316'],
          FLANGE_RATINGS,
          NOMINAL_BORES,
        ],
        unit: 'PCS',
        description: 'Figure-of-eight plate that is swung between two flanges to isolate a line.',
        images: ['spectacleBlind.svg'],
      },
      {
        title: 'Rubber expansion joints',
        name: 'Rubber expansion joint',
        options: [
          ['NBR', 'EPDM'],
          ['JIS 5K', 'JIS 10K', 'PN10', 'PN16', 'ANSI 150'],
          listSizes('DN#', '32 40 50 65 80 100 125 150 200 250 300'),
        ],
        unit: 'PCS',
        description: 'Flanged bellows that absorbs vibration and thermal movement.',
      },
    ],
  },
  {
    name: 'Compression fittings and supports',
    families: [
      {
        title: 'Compression unions',
        name: 'Compression union',
        options: [COMPRESSION_METALS, ['straight', 'elbow', 'tee', 'bulkhead'], TUBE_DIAMETERS],
        unit: 'PCS',
        description:
          'Bite type fitting, complete with nuts and cutting rings. Order by the outside diameter of the tube.',
      },
      {
        title: 'Male stud couplings',
        name: 'Male stud coupling',
        options: [
          COMPRESSION_METALS,
          THREAD_FORMS,
          listSizes('#"', '1/4 3/8 1/2'),
          listSizes('# mm tube', '6 8 10 12 14 15 16'),
        ],
        unit: 'PCS',
        description: 'Connects a tube to a threaded port, with nut and cutting ring.',
      },
      {
        title: 'Pipe U-bolts',
        name: 'Pipe U-bolt',
        options: [['zinc plated', 'galvanised', 'stainless 316'], NOMINAL_BORES],
        unit: 'SET',
        description: 'Round pipe clamp with two nuts.',
        images: ['uBolt.svg'],
      },
    ],
  },
];
