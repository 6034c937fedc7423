import { createTextFilter } from './textFilter';

it.each([
  ['batteries', 'Battery, alkaline'],
  ['battery', 'Spare batteries'],
  ['knives', 'Galley knife'],
  ['m6', 'Bolt M6x20'],
  ['10 mm bol', 'Bolt 10MM'],
  ['cafe', 'Café filter'],
  ['23 04', 'Shackle'],
  ['230410 shackle', 'Shackle'],
  [' ', 'Shackle'],
])('matches %j to "%s"', (query, text) => {
  expect(createTextFilter(query)('230410', text)).toBe(true);
});

it.each([
  ['m6', 'Manila rope 16mm'],
  ['ring', 'Mooring rope'],
  ['pins', 'Pink soap'],
  ['0410', 'Shackle'],
])('does not match %j to "%s"', (query, text) => {
  expect(createTextFilter(query)('230410', text)).toBe(false);
});
