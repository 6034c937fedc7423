import { getSingular, listInflections } from './words';

const UNAMBIGUOUS_PAIRS = [
  ['hose', 'hoses'],
  ['box', 'boxes'],
  ['brush', 'brushes'],
  ['glass', 'glasses'],
  ['battery', 'batteries'],
  ['cookie', 'cookies'],
  ['knife', 'knives'],
];
const PAIRS = [...UNAMBIGUOUS_PAIRS, ['gas', 'gases'], ['mango', 'mangoes'], ['menu', 'menus']];

it.each(UNAMBIGUOUS_PAIRS)('returns %s as the singular of %s', (singular, plural) => {
  expect(getSingular(plural)).toBe(singular);
});

it.each([...PAIRS, ...PAIRS.map(([singular, plural]) => [plural, singular])])(
  'inflects %s as %s',
  (word, expectedForm) => {
    expect(listInflections(word)).toContain(expectedForm);
  },
);
