import { checkRows, getCheckCatalogue } from '@test/support/checkRows';

import { findItemMatches, findLineMatches } from './itemMatches';

it.each([
  ['bow shackle 22mm', '230411'],
  ['white hard hats', '310810'],
  ['leather gloves', '190210'],
])('is sure that %j is %s', async (description, code) => {
  const { candidates, isSure } = await findItemMatches({ description }, await getCheckCatalogue());

  expect([candidates[0].code, isSure]).toEqual([code, true]);
});

it.each(['bow shackle', 'bow shackle 32 mm', 'hard hat', 'red hard hat', 'latch'])(
  'has only candidates for %j',
  async description => {
    const { candidates, isSure } = await findItemMatches(
      { description },
      await getCheckCatalogue(),
    );

    expect([candidates.length > 0, isSure]).toEqual([true, false]);
  },
);

it('searches only for the lines that lack a fitting item', async () => {
  const { lines } = await checkRows('red onions 5 kg', '230410 bow shackle x 2');

  const matches = await findLineMatches(lines, await getCheckCatalogue());

  expect([...matches.keys()]).toEqual(['red onions']);
});

it('runs no search after an abort', async () => {
  const { lines } = await checkRows('red onions 5 kg');

  const matches = await findLineMatches(lines, await getCheckCatalogue(), {
    signal: AbortSignal.abort(),
  });

  expect(matches.size).toBe(0);
});
