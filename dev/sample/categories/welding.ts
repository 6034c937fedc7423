import { listSizes, listSteps } from '../sizeLists';
import type { SectionDefinition } from '../types';

export const WELDING_SECTIONS: SectionDefinition[] = [
  {
    name: 'Arc welding',
    families: [
      {
        title: 'Welding electrodes',
        name: 'Welding electrode',
        options: [
          listSizes(
            '#',
            'E6010 E6011 E6013 E7016 E7018 E7024 E308L-16 E309L-16 E312-16 E316L-16 ENi-CI ENiFe-CI',
          ),
          listSizes('# mm', '2.5 3.2 4 5'),
          listSizes('# kg', '2 5'),
        ],
        unit: 'PKT',
        description: 'Coated rod for manual metal arc welding, by AWS class. Keep it dry.',
        images: ['electrode.svg'],
      },
      {
        title: 'TIG filler rods',
        name: 'TIG filler rod',
        options: [
          ['mild steel', 'stainless 316', 'aluminium', 'copper-nickel'],
          listSizes('# mm', '1.6 2 2.4 3.2'),
        ],
        unit: 'KG',
        description: 'Bare rod in 1 m lengths.',
      },
      {
        title: 'Electrode holders',
        name: 'Electrode holder',
        options: [listSizes('# A', '200 300 400 500')],
        unit: 'PCS',
        description: 'Fully insulated.',
      },
      {
        title: 'Welding cable',
        name: 'Welding cable',
        options: [listSizes('# mm²', '16 25 35 50 70 95')],
        unit: 'MTR',
        description: 'Extra flexible copper in an oil resistant rubber sheath.',
      },
      {
        title: 'Welding filter glass',
        name: 'Welding filter glass',
        options: [listSteps('shade #', 8, 13)],
        unit: 'PCS',
        description: 'For helmets and hand shields, 51 x 108 mm.',
      },
    ],
  },
  {
    name: 'Gas welding and cutting',
    families: [
      {
        title: 'Cutting nozzles',
        name: 'Cutting nozzle',
        options: [['acetylene', 'propane'], listSizes('# mm plate', '3-10 10-25 25-50 50-100')],
        unit: 'PCS',
        description: 'Copper nozzle for an oxy-fuel torch.',
      },
      {
        title: 'Gas regulators',
        name: 'Gas regulator',
        options: [
          ['oxygen', 'acetylene', 'argon', 'nitrogen'],
          ['single stage', 'two stage'],
        ],
        unit: 'PCS',
        description: 'With cylinder and outlet gauges. Keep it free of oil.',
      },
      {
        title: 'Flashback arrestors',
        name: 'Flashback arrestor',
        options: [
          ['oxygen', 'fuel gas'],
          ['torch mounted', 'regulator mounted'],
        ],
        unit: 'PCS',
        description: 'With a flame trap and non-return valve.',
      },
      {
        title: 'Brazing rods',
        name: 'Brazing rod',
        options: [['brass', 'silver 45%', 'copper phosphorus'], listSizes('# mm', '1.5 2 3')],
        unit: 'KG',
        description: 'For joining copper and its alloys.',
      },
    ],
  },
];
