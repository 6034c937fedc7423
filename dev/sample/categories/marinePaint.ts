import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const PAINT_COLOURS = [
  'white',
  'black',
  'light grey',
  'dark grey',
  'oxide red',
  'signal red',
  'orange',
  'signal yellow',
  'buff',
  'cream',
  'deck green',
  'signal green',
  'light blue',
  'navy blue',
];
const PRIMER_COLOURS = ['oxide red', 'grey', 'buff', 'off-white'];
const CAN_SIZES = listSizes('# l', '1 2.5 5 10 20');

export const MARINE_PAINT_SECTIONS: SectionDefinition[] = [
  {
    name: 'Topcoats',
    families: [
      {
        title: 'Alkyd enamel',
        name: 'Alkyd enamel',
        options: [['gloss', 'semi-gloss', 'matt'], PAINT_COLOURS, CAN_SIZES],
        unit: 'CAN',
        description:
          'One-pack finish paint for superstructure and machinery spaces. Covers about 11 m² per litre.',
        images: ['paintCan.svg'],
      },
      {
        title: 'Polyurethane topcoat',
        name: 'Polyurethane topcoat',
        options: [['gloss', 'semi-gloss', 'matt'], PAINT_COLOURS, CAN_SIZES],
        unit: 'SET',
        description: 'Two-pack finish paint that keeps its colour in sunlight. Base and hardener.',
        images: ['paintCan.svg'],
      },
      {
        title: 'Deck paint',
        name: 'Deck paint',
        options: [
          ['alkyd', 'acrylic', 'epoxy ester'],
          ['smooth', 'non-slip'],
          PAINT_COLOURS,
          listSizes('# l', '5 10 20'),
        ],
        unit: 'CAN',
        description: 'Hard wearing coating for weather decks and walkways.',
        images: ['paintCan.svg'],
      },
      {
        title: 'Heat resistant paint',
        name: 'Heat resistant paint',
        options: [
          ['aluminium', 'black'],
          listSizes('up to # °C', '200 400 600'),
          listSizes('# l', '1 5'),
        ],
        unit: 'CAN',
        description: 'For exhaust pipes, boilers and funnels.',
        images: ['paintCan.svg'],
      },
    ],
  },
  {
    name: 'Primers and hull coatings',
    families: [
      {
        title: 'Alkyd primer',
        name: 'Alkyd primer',
        options: [PRIMER_COLOURS, CAN_SIZES],
        unit: 'CAN',
        description: 'Anti-rust zinc phosphate paint for steel above the waterline.',
        images: ['paintCan.svg'],
      },
      {
        title: 'Epoxy primer',
        name: 'Epoxy primer',
        options: [
          ['surface tolerant', 'high build', 'ballast tank'],
          ['standard', 'winter grade'],
          PRIMER_COLOURS,
          listSizes('# l', '5 10 20'),
        ],
        unit: 'SET',
        description:
          'Two-pack anticorrosive paint. Mix only what can be applied within the pot life.',
        images: ['paintCan.svg'],
      },
      {
        title: 'Antifouling',
        name: 'Antifouling',
        options: [
          ['self-polishing', 'hard matrix'],
          ['red', 'brown', 'blue', 'black'],
          listSizes('# l', '5 20'),
        ],
        unit: 'CAN',
        description: 'Tin-free paint for the underwater hull.',
        images: ['paintCan.svg'],
      },
    ],
  },
  {
    name: 'Thinners',
    families: [
      {
        title: 'Paint thinners',
        name: 'Paint thinner',
        options: [['alkyd', 'epoxy', 'polyurethane', 'acrylic', 'antifouling'], CAN_SIZES],
        unit: 'CAN',
        description: 'Thins paint of the same type and cleans tools. Flammable.',
        images: ['paintCan.svg'],
      },
    ],
  },
];
