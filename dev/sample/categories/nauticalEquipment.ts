import { listSizes } from '../sizeLists';
import type { SectionDefinition } from '../types';

const FLAG_SIZES = ['60 x 90 cm', '90 x 135 cm', '120 x 180 cm'];

export const NAUTICAL_EQUIPMENT_SECTIONS: SectionDefinition[] = [
  {
    name: 'Flags and shapes',
    families: [
      {
        title: 'Signal flags',
        name: 'Signal flag',
        options: [
          FLAG_SIZES,
          listSizes(
            '#',
            'Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu',
          ),
        ],
        unit: 'PCS',
        description: 'International Code of Signals flag in polyester bunting, roped and toggled.',
      },
      {
        title: 'National flags',
        name: 'National flag',
        options: [
          FLAG_SIZES,
          listSizes(
            '#',
            'Algeria Angola Argentina Australia Bahamas Bangladesh Belgium Brazil Canada Chile China Colombia Croatia Cyprus Denmark Ecuador Egypt Estonia Finland France Germany Ghana Greece India Indonesia Ireland Italy Japan Kenya Kuwait Latvia Liberia Malaysia Malta Mexico Morocco Netherlands Nigeria Norway Oman Pakistan Panama Peru Philippines Poland Portugal Qatar Romania Singapore Spain Sweden Thailand Türkiye UAE UK Ukraine Uruguay USA Vietnam',
          ),
        ],
        unit: 'PCS',
        description: 'Courtesy flag or ensign in polyester bunting.',
      },
      {
        title: 'Day shapes',
        name: 'Day shape',
        options: [['ball', 'cone', 'cylinder', 'diamond']],
        unit: 'PCS',
        description: 'Black, folding, 600 mm.',
      },
    ],
  },
  {
    name: 'Bridge equipment',
    families: [
      {
        title: 'Binoculars',
        name: 'Binoculars',
        options: [
          ['7 x 50', '10 x 50'],
          ['plain', 'with compass'],
        ],
        unit: 'PCS',
        description: 'Waterproof, with a case and strap.',
      },
      {
        title: 'Parallel rules',
        name: 'Parallel rule',
        options: [listSizes('# mm', '300 380 450 600')],
        unit: 'PCS',
        description: 'Clear acrylic with a protractor scale, for chart work.',
      },
      {
        title: 'Chart dividers',
        name: 'Chart dividers',
        options: [['straight', 'one-handed'], listSizes('# mm', '180 200')],
        unit: 'PCS',
        description: 'Brass with stainless points.',
      },
      {
        title: 'Bulkhead instruments',
        name: 'Bulkhead instrument',
        options: [
          ['clock', 'barometer', 'hygrometer', 'clinometer'],
          ['brass', 'chrome'],
        ],
        unit: 'PCS',
        description: 'With a 150 mm dial.',
      },
    ],
  },
];
