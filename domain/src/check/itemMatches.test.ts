import { checkRows, getCheckCatalogue } from '@test/support/checkRows';

import { findItemMatches, findLineMatches, listSureMatchChanges } from './itemMatches';
import { fixLines } from './reportChanges';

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

it('accepts only the sure matches of lines without an item', async () => {
  const report = await checkRows(
    'red onions 5 kg',
    'bow shackle 2 pcs',
    '230410 leather gloves x 2',
  );
  const matches = await findLineMatches(report.lines, await getCheckCatalogue());

  const { lines } = fixLines(report, listSureMatchChanges(report.lines, matches));

  expect(lines.map(line => line.code)).toEqual(['000140', null, '230410']);
});
