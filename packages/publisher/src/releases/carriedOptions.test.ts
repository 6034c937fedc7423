import { rmSync } from 'node:fs';
import path from 'node:path';

import { createTestPublisher, SHACKLE } from '@test/support/testPublisher';

const NOTICE = 'Licensed to Example Shipping';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

it.each([
  ['keeps the notice if the option is omitted', undefined, NOTICE],
  ['replaces the notice', 'Licence renewed', 'Licence renewed'],
  ['removes the notice if the option is null', null, null],
])('%s', async (_behaviour, notice, expectedNotice) => {
  await publisher.publishRows([SHACKLE], { notice: NOTICE });

  await publisher.publishRows([SHACKLE], { version: '2', notice });

  expect(await publisher.readNotice()).toBe(expectedNotice);
});

it('does not restore a notice that an earlier release removed', async () => {
  await publisher.publishRows([SHACKLE], { notice: NOTICE });
  await publisher.publishRows([SHACKLE], { version: '2', notice: null });

  await publisher.publishRows([SHACKLE], { version: '3' });

  expect(await publisher.readNotice()).toBeNull();
});

it('keeps the notice after the manifest was deleted', async () => {
  await publisher.publishRows([SHACKLE], { notice: NOTICE });
  rmSync(path.join(publisher.releasesDirectory, 'latest.json'));

  await publisher.publishRows([SHACKLE], { version: '2' });

  expect(await publisher.readNotice()).toBe(NOTICE);
});

it('requires the option if the previous database is missing', async () => {
  const { release } = await publisher.publishRows([SHACKLE], { notice: NOTICE });
  rmSync(publisher.getFilePath(release));

  await expect(
    publisher.publishRows([SHACKLE], { version: '2', allowRemovals: true }),
  ).rejects.toThrow('pass --notice or --no-notice');
});

it.each(['', ' '])('rejects the empty notice %j', async notice => {
  await expect(publisher.publishRows([SHACKLE], { notice })).rejects.toThrow('--notice is empty');
});

it('rejects a notice over the length limit of a print footer', async () => {
  await expect(publisher.publishRows([SHACKLE], { notice: 'a'.repeat(201) })).rejects.toThrow(
    'the limit is 200',
  );
});
