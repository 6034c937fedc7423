import { formatCode } from '@forepeak/domain/codes';

import { buildCatalogueContent } from './buildCatalogueContent';

it.each([
  ['Brass hexagon bar', ['BRASS HEXAGON 8MM', 'Hexagon Brass, 10 mm']],
  ['Copper sheet and brass sheet', ['COPPER SHEET 1MM', 'SHEET BRASS 1MM']],
  [
    'Sign: hazard, do not enter and no smoking',
    ['HAZARD SIGN VINYL', 'DO NOT ENTER 100X300MM', 'NO SMOKING 100 X 300MM'],
  ],
  ['Dish washing detergent', ['DISH WASHING DETERGENT 1LTR', 'DISH WASHING DETERGENT 5LTR']],
  ['Sausage and pork bacon', ['SAUSAGE PORK', 'BEEF SAUSAGE', 'PORK BACON']],
  ['Deck tile', ['Deck tile, 500 mm, Example (UK) Ltd', 'Deck tile, 900 mm, Example (UK) Ltd']],
])('derives the section name %j', (expectedName, itemNames) => {
  const items = itemNames.map((name, index) => ({
    code: formatCode(230101 + index),
    name,
    unit: 'PCS',
    description: '',
    imageKeys: [],
  }));

  expect(buildCatalogueContent(items, null).sections).toMatchObject([{ name: expectedName }]);
});
