import { z } from 'zod';

import { createMemoryStorage } from '@test/fakes/memoryStorage';

import { createPersistence } from './persistence';
import { serializeValue } from './storedEntry';

const ENTRY = { key: 'count', formatVersion: 1, schema: z.number() };

function createFixture(initialValues = {}) {
  const storedValues = new Map(Object.entries(initialValues));
  const storage = createMemoryStorage(storedValues);
  const onFlush = jest.fn();
  return {
    storedValues,
    onFlush,
    setItem: jest.spyOn(storage, 'setItem'),
    persistence: createPersistence(storage, onFlush),
  };
}

it('stores the latest of several queued values with its format version', async () => {
  const { persistence, storedValues } = createFixture();

  persistence.enqueueWrite(ENTRY, 1);
  persistence.enqueueWrite(ENTRY, 2);
  await persistence.flushWrites();

  expect(storedValues.get('count')).toBe('{"formatVersion":1,"value":2}');
});

it('stores a value that is queued while an earlier one is being written', async () => {
  const { persistence, storedValues, setItem } = createFixture();
  setItem.mockImplementationOnce(async () => persistence.enqueueWrite(ENTRY, 2));

  persistence.enqueueWrite(ENTRY, 1);
  await persistence.flushWrites();

  expect(storedValues.get('count')).toBe(serializeValue(ENTRY, 2));
});

it('reports a failed write, and completes it at the next flush', async () => {
  const { persistence, storedValues, setItem, onFlush } = createFixture();
  setItem.mockRejectedValueOnce(new Error('disk full'));

  persistence.enqueueWrite(ENTRY, 1);
  await persistence.flushWrites();

  expect(onFlush.mock.calls).toEqual([[true], [false]]);
  expect(storedValues.get('count')).toBe(serializeValue(ENTRY, 1));
});

it('loads a queued value whose write has failed', async () => {
  const { persistence, setItem } = createFixture({ count: serializeValue(ENTRY, 1) });
  setItem.mockRejectedValue(new Error('disk full'));

  persistence.enqueueWrite(ENTRY, 2);
  await persistence.flushWrites();

  expect(await persistence.loadValue(ENTRY)).toEqual({ status: 'loaded', value: 2 });
});

it.each(['{"formatVer', '{"formatVersion":2,"value":1}', '{"formatVersion":1,"value":"one"}'])(
  'keeps a copy of the invalid value %s before reusing its key',
  async invalidText => {
    const { persistence, storedValues } = createFixture({ count: invalidText });

    const { status } = await persistence.loadValue(ENTRY);
    await persistence.writeValue(ENTRY, 1);

    expect(status).toBe('invalid');
    expect([...storedValues]).toEqual([
      ['count', serializeValue(ENTRY, 1)],
      [expect.stringMatching(/^unreadable\/count\//), invalidText],
    ]);
  },
);

it('reports an invalid value as a failed write, and keeps the stored one', async () => {
  const { persistence, storedValues, onFlush } = createFixture({ count: serializeValue(ENTRY, 1) });

  persistence.enqueueWrite(ENTRY, NaN);
  await persistence.flushWrites();

  expect(onFlush).toHaveBeenLastCalledWith(true);
  expect(storedValues.get('count')).toBe(serializeValue(ENTRY, 1));
});

it('writes other keys while an invalid value is queued', async () => {
  const { persistence, storedValues } = createFixture();

  persistence.enqueueWrite(ENTRY, NaN);
  persistence.enqueueWrite({ ...ENTRY, key: 'other' }, 2);
  await persistence.flushWrites();

  expect([...storedValues.keys()]).toEqual(['other']);
});
