import { hasSharedWord } from './sharedWord';

it.each([
  ['Leather GLOVES', 'glove, cotton'],
  ['battery', 'Batteries AA'],
  ['wire brushes', 'Brush, paint'],
  ['Crème', 'creme fraiche'],
])('finds a shared word in "%s" and "%s"', (firstText, secondText) => {
  expect(hasSharedWord(firstText, secondText)).toBe(true);
});

it.each([
  ['Mop with handle', 'Bolt with nut'],
  ['Rope 10 mm', 'Drill 10 mm'],
  ['Bolt M10 x 50', 'Stud M10 x 50'],
  ['', ''],
])('finds no shared word in "%s" and "%s"', (firstText, secondText) => {
  expect(hasSharedWord(firstText, secondText)).toBe(false);
});
