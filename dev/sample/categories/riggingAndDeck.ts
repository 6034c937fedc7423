import { listSizePairs, listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

const SHACKLE_LOADS = listSizes(
  '# t WLL',
  '0.5 0.75 1 1.5 2 3.25 4.75 6.5 8.5 9.5 12 13.5 17 25 35 55',
);
const RIGGING_METALS = ['galvanised', 'self colour', 'stainless 316'];
const WIRE_SIZES = listSizes('# mm wire', '3 4 5 6 8 10 12 14 16 18 20 22 24 26 28 32 36 40');

export const RIGGING_AND_DECK_SECTIONS: SectionDefinition[] = [
  {
    name: 'Shackles and rigging fittings',
    families: [
      {
        title: 'Bow shackles with screw pin',
        name: 'Bow shackle',
        options: [RIGGING_METALS, ['screw pin'], SHACKLE_LOADS],
        unit: 'PCS',
        description:
          'Forged anchor shackle, marked with its working load limit. The wide bow takes several sling legs.',
        images: ['bowShackle.svg'],
      },
      {
        title: 'Bow shackles with safety bolt',
        name: 'Bow shackle',
        options: [RIGGING_METALS, ['safety bolt'], SHACKLE_LOADS],
        unit: 'PCS',
        description:
          'Forged anchor shackle, marked with its working load limit. The wide bow takes several sling legs.',
        images: ['bowShackleWithBolt.svg'],
      },
      {
        title: 'Dee shackles with screw pin',
        name: 'Dee shackle',
        options: [RIGGING_METALS, ['screw pin'], SHACKLE_LOADS],
        unit: 'PCS',
        description:
          'Forged chain shackle for a straight pull, marked with its working load limit.',
        images: ['deeShackle.svg'],
      },
      {
        title: 'Dee shackles with safety bolt',
        name: 'Dee shackle',
        options: [RIGGING_METALS, ['safety bolt'], SHACKLE_LOADS],
        unit: 'PCS',
        description:
          'Forged chain shackle for a straight pull, marked with its working load limit.',
        images: ['deeShackleWithBolt.svg'],
      },
      {
        title: 'Wire rope thimbles',
        name: 'Wire rope thimble',
        options: [['galvanised', 'stainless 316'], ['standard', 'heavy duty'], WIRE_SIZES],
        unit: 'PCS',
        description: 'Protects the inside of an eye from chafe and crushing.',
        images: ['thimble.svg'],
      },
      {
        title: 'Wire rope grips',
        name: 'Wire rope grip',
        options: [RIGGING_METALS, WIRE_SIZES],
        unit: 'PCS',
        description: 'Bulldog clip. Fit the saddle on the loaded part of the wire.',
      },
      {
        title: 'Turnbuckles',
        name: 'Turnbuckle',
        options: [
          RIGGING_METALS,
          ['eye and eye'],
          listSizes('M#', '6 8 10 12 14 16 20 22 24 30 36'),
        ],
        unit: 'PCS',
        description: 'Open body rigging screw with right and left-hand threads.',
        images: ['turnbuckle.svg'],
      },
    ],
  },
  {
    name: 'Chain and slings',
    families: [
      {
        title: 'Link chain',
        name: 'Link chain',
        options: [
          RIGGING_METALS,
          ['short link', 'medium link', 'long link'],
          listSizes('# mm', '4 5 6 7 8 10 13 16 19 22 26'),
        ],
        unit: 'MTR',
        description: 'Welded chain for guard rails and securing. Not for lifting.',
        images: ['chain.svg'],
      },
      {
        title: 'Webbing slings',
        name: 'Webbing sling',
        options: [
          ['two ply', 'four ply'],
          listSizes('# t WLL', '1 2 3 4 5 6 8 10'),
          listSizes('# m', '1 1.5 2 2.5 3 4 5 6 8 10 12'),
        ],
        unit: 'PCS',
        description: 'Flat polyester lifting belt with reinforced eyes, colour coded by load.',
        images: ['webbingSling.svg'],
      },
      {
        title: 'Round slings',
        name: 'Round sling',
        options: [
          listSizes('# t WLL', '1 2 3 4 5 6 8 10 12 15 20'),
          listSizes('# m', '1 1.5 2 3 4 5 6 8 10'),
        ],
        unit: 'PCS',
        description: 'Endless polyester core in a woven sleeve.',
      },
      {
        title: 'Chain slings',
        name: 'Chain sling',
        options: [
          ['one leg', 'two legs', 'four legs'],
          ['latch hooks', 'self-locking hooks'],
          listSizes('# mm chain', '6 8 10 13 16 20'),
          listSizes('# m', '1 1.5 2 3 4 5 6'),
        ],
        unit: 'SET',
        description: 'Grade 80 alloy chain with a master link, tag and test certificate.',
      },
    ],
  },
  {
    name: 'Blocks and hoists',
    families: [
      {
        title: 'Chain hoists',
        name: 'Chain hoist',
        options: [
          ['standard', 'spark resistant'],
          listSizes('# t', '0.5 1 1.5 2 3 5 10'),
          listSizes('# m lift', '3 5 6 8 10 12'),
        ],
        unit: 'SET',
        description: 'Hand chain block with an automatic load brake and latched hooks.',
      },
      {
        title: 'Lever hoists',
        name: 'Lever hoist',
        options: [listSizes('# t', '0.75 1.5 3 6 9'), listSizes('# m lift', '1.5 3 6')],
        unit: 'SET',
        description: 'Ratchet puller that works in any position.',
      },
      {
        title: 'Steel blocks',
        name: 'Steel block',
        options: [
          ['single sheave', 'double sheave', 'triple sheave', 'snatch'],
          ['swivel hook', 'swivel eye'],
          listSizes('# mm', '100 125 150 200 250 300'),
        ],
        unit: 'PCS',
        description: 'Pulley block for wire rope, sized by sheave diameter.',
      },
    ],
  },
  {
    name: 'Deck stores',
    families: [
      {
        title: 'Tarpaulins',
        name: 'Tarpaulin',
        options: [
          ['polyethylene', 'PVC coated', 'canvas'],
          listSizePairs('# m x # m', '2 3 4 5 6 8 10', '3 4 5 6 8 10 12', [1, 2]),
        ],
        unit: 'SHT',
        description: 'Waterproof cover with a roped hem and eyelets.',
      },
      {
        title: 'Ratchet lashing straps',
        name: 'Ratchet lashing strap',
        options: [listSizes('# mm wide', '25 35 50 75'), listSizes('# m', '4 6 8 10 12')],
        unit: 'SET',
        description: 'Polyester cargo strap with hooks. Not for lifting.',
      },
      {
        title: 'Pilot ladders',
        name: 'Pilot ladder',
        options: [listSteps('# m', 6, 21, 3)],
        unit: 'SET',
        description: 'Hardwood steps and spreaders on manila side ropes, with a certificate.',
      },
      {
        title: 'Rat guards',
        name: 'Rat guard',
        options: [['galvanised', 'aluminium'], listSizes('# mm', '600 900')],
        unit: 'PCS',
        description: 'Hinged disc for mooring lines.',
      },
      {
        title: 'Scupper plugs',
        name: 'Scupper plug',
        options: [listSizes('# mm', '45-65 65-85 85-110 110-135 135-160')],
        unit: 'PCS',
        description: 'Expanding rubber plug that keeps spills on deck during bunkering.',
      },
    ],
  },
];
