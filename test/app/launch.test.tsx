import { screen } from '@testing-library/react-native';

import { launchWithCatalogue, relaunchApp } from '@test/support/app';

it('reads neither the spelling vocabulary nor the search index at launch', async () => {
  const { device } = await launchWithCatalogue();
  const { openReadOnly } = device.services.sqlDriver;
  let queryRows;
  device.services.sqlDriver.openReadOnly = async filePath => {
    const connection = await openReadOnly(filePath);
    queryRows = jest.spyOn(connection, 'queryRows');
    return connection;
  };

  await relaunchApp(device);
  await screen.findByRole('heading', { name: 'Categories' });

  const executedSql = queryRows.mock.calls.map(([sql]) => sql).join('\n');
  expect(executedSql).toContain('categories');
  expect(executedSql).not.toMatch(/\b(terms|item_search)\b/);
});
