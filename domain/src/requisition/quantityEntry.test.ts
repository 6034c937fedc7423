import { readQuantityEntry } from './quantityEntry';

it.each([
  ['required', '12', { status: 'valid', value: 12 }],
  ['required', '', { status: 'invalid', message: 'Enter a quantity.' }],
  ['required', '0', { status: 'removal' }],
  ['optional', '', { status: 'valid', value: null }],
  ['optional', '0', { status: 'valid', value: null }],
  ['received', '', { status: 'valid', value: null }],
  ['received', '0', { status: 'valid', value: 0 }],
  ['received', '1.5', { status: 'invalid', message: 'PCS needs a whole number.' }],
  ['stock', '1,5', { status: 'valid', value: 1.5 }],
] as const)('reads a %s field of PCS with text %j as %j', (kind, text, expectedEntry) => {
  expect(readQuantityEntry(text, kind, 'PCS', '.')).toEqual(expectedEntry);
});
