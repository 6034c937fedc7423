import { columnChoicesSlice, saveColumnChoices } from './columnChoices';

const CHOICE = { code: 0, description: null, unit: null, quantity: 1 };

function listKeysAfterSaving(headingsKeys: string[]): string[] {
  const state = headingsKeys
    .map(headingsKey => saveColumnChoices({ [headingsKey]: CHOICE }))
    .reduce(columnChoicesSlice.reducer, {});
  return Object.keys(state);
}

const HEADINGS_KEYS = Array.from({ length: 51 }, (_, index) => `form ${index}\tqty`);

it('keeps the 50 newest choices', () => {
  expect(listKeysAfterSaving(HEADINGS_KEYS)).toEqual(HEADINGS_KEYS.slice(1));
});

it('counts a repeated choice as the newest', () => {
  expect(listKeysAfterSaving(['a\tb', 'c\td', 'a\tb'])).toEqual(['c\td', 'a\tb']);
});
