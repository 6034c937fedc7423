import { setImmediate } from 'node:timers/promises';

import { sqliteModule } from '@test/native/fakeNativeModules';

import { sqlDriver } from './sqlDriver';

async function openConnection() {
  const database = { execute: jest.fn(), close: jest.fn() };
  sqliteModule.open.mockReturnValue(database);
  return { database, connection: await sqlDriver.openReadOnly('/app/data/catalogue.sqlite') };
}

it('opens the file read-only at its absolute location', async () => {
  await openConnection();

  expect(sqliteModule.open).toHaveBeenCalledWith({
    location: '/app/data',
    name: 'catalogue.sqlite',
    readOnly: true,
  });
});

it('rejects when the native open throws', async () => {
  sqliteModule.open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqlDriver.openReadOnly('/missing.sqlite')).rejects.toThrow('unable to open');
});

it('returns the rows of a query with parameters', async () => {
  const { database, connection } = await openConnection();
  database.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ code: 101 }] });

  expect(await connection.queryRows('SELECT ? AS code', [101])).toEqual([{ code: 101 }]);
  expect(database.execute).toHaveBeenCalledWith('SELECT ? AS code', [101]);
});

it('closes only after a running query has finished', async () => {
  const { database, connection } = await openConnection();
  const events = [];
  database.execute.mockImplementation(async () => {
    await setImmediate();
    events.push('query');
    return { rowsAffected: 0, rows: [] };
  });
  database.close.mockImplementation(() => events.push('close'));

  await Promise.all([connection.queryRows('SELECT 1'), connection.close()]);

  expect(events).toEqual(['query', 'close']);
});

it('rejects a failed query', async () => {
  const { database, connection } = await openConnection();
  database.execute.mockRejectedValue(new Error('file is not a database'));

  await expect(connection.queryRows('PRAGMA user_version')).rejects.toThrow('not a database');
});

it('closes after a failed query', async () => {
  const { database, connection } = await openConnection();
  database.execute.mockRejectedValue(new Error('file is not a database'));
  await Promise.allSettled([connection.queryRows('PRAGMA user_version')]);

  await connection.close();

  expect(database.close).toHaveBeenCalled();
});
