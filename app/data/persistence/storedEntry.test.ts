import { z } from 'zod';

import { parseValue } from './storedEntry';

const ENTRY = {
  key: 'codes',
  formatVersion: 3,
  schema: z.object({ codes: z.array(z.string()) }),
  migrations: { 1: code => [code], 2: codes => ({ codes }) },
};

it.each([
  [1, '000140'],
  [2, ['000140']],
  [3, { codes: ['000140'] }],
])('migrates format version %d to the current one', (formatVersion, value) => {
  expect(parseValue(ENTRY, JSON.stringify({ formatVersion, value }))).toEqual({
    codes: ['000140'],
  });
});

it('validates a migrated value', () => {
  expect(() => parseValue(ENTRY, '{"formatVersion":1,"value":140}')).toThrow('expected string');
});

it('rejects a later format version', () => {
  expect(() => parseValue(ENTRY, '{"formatVersion":4,"value":{"codes":[]}}')).toThrow(
    'codes has unknown formatVersion 4',
  );
});
