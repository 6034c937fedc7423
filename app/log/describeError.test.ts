import fc from 'fast-check';
import { z } from 'zod';

import { describeError, LoggableError } from './describeError';

/** The prefix makes a word recognisable in the output. */
const userWordArbitrary = fc.stringMatching(/^[a-z0-9éñøж船]{0,8}$/).map(suffix => `qzx${suffix}`);
const separatorArbitrary = fc.constantFrom(' ', ', ', '/', '"', '_', '\n', '\n    at ', ':1:2\n');
const userTextArbitrary = fc
  .array(fc.tuple(userWordArbitrary, separatorArbitrary), { minLength: 1, maxLength: 60 })
  .map(pairs => pairs.flat().join(''));

function createJsonError(text: string) {
  try {
    return JSON.parse(text);
  } catch (error) {
    return error;
  }
}

/** Its stack still has the original message. */
function createRewordedError(text: string) {
  const { stack } = new Error(text);
  return Object.assign(new Error('cannot read the cell'), { stack });
}

it.each([
  ['an Error', text => new Error(`cannot read "${text}"`)],
  ['a JSON error', createJsonError],
  ['a zod error', text => z.strictObject({}).safeParse({ [text]: 1 }).error],
  ['an error whose message was replaced', createRewordedError],
  ['a native rejection', text => ({ code: 'ENOENT', message: `Requisition_${text}.xlsx` })],
  ['a thrown string', text => text],
])('omits user text that %s quotes', (_title, createError) => {
  fc.assert(
    fc.property(userTextArbitrary, text => {
      expect(describeError(createError(text))).not.toContain('qzx');
    }),
  );
});

it('keeps the type and the technical terms', () => {
  const error = new TypeError("Cannot read property 'Rotterdam' of undefined");

  expect(describeError(error)).toMatch(/^TypeError: Cannot read property … of undefined\n/);
});

it.each([
  '    at exportCart (address at index.android.bundle:1:2345)',
  '    at exportCart (address at /var/containers/Bundle/Forepeak.app/main.jsbundle:1:2345)',
])('keeps the Hermes stack frame %s', frame => {
  const error = Object.assign(new Error('failed'), { stack: `Error: failed\n${frame}` });

  expect(describeError(error)).toBe(`Error: failed\n${frame}`);
});

it('keeps the whole message of a LoggableError', () => {
  expect(describeError(new LoggableError('sizeBytes 9 exceeds 8'))).toContain(
    'sizeBytes 9 exceeds 8',
  );
});
