import { writeFileSync } from 'node:fs';

import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { ROPE, SHACKLE } from '@test/factories/items';
import { launchApp, relaunchApp } from '@test/support/app';
import { createTemporaryDirectory } from '@test/support/cleanup';
import { openTab, pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';
import { addItem, exportCart, matchRow, openItem } from '@test/support/userFlows';

import { launchOnSettings, openSettings } from './support';

const DIAGRAM =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><path d="M0 0h9v9z"/></svg>';

it('contacts only the backend during a full session, and sends only the app version', async () => {
  const imagesDirectory = createTemporaryDirectory();
  writeFileSync(`${imagesDirectory}/shackle.svg`, DIAGRAM);
  const backend = await startTestBackend();
  const device = createTestDevice(backend.url);
  const downloadToFile = jest.spyOn(device.services.fileTransfer, 'downloadToFile');
  const globalFetch = jest.spyOn(globalThis, 'fetch');

  await launchApp(device);
  await screen.findByRole('heading', { name: /^Catalogue 2027\.1/ });
  await pressButton('Download');
  await addItem(ROPE, '50');
  await openTab('Cart');
  await exportCart(device);
  const items = [{ ...SHACKLE, image: 'shackle.svg' }];
  const update = await backend.publishRelease({ version: '2027.2', items, imagesDirectory });
  await openSettings();
  await pressButton('Check for update');
  await pressButton(matchRow('Download update'));
  await screen.findByText('2027.2');
  await openItem(SHACKLE);
  await waitFor(() => expect(backend.requests.at(-1)!.url).toMatch(/^\/images\//));

  expect(downloadToFile.mock.calls.map(([{ url }]) => url.replace(backend.url, ''))).toEqual([
    '/catalogue/latest?appVersion=1.2.3',
    '/catalogue/latest?appVersion=1.2.3',
    `/catalogue/${backend.firstRelease.archive!.url}`,
    '/catalogue/latest?appVersion=1.2.3',
    '/catalogue/latest?appVersion=1.2.3',
    `/catalogue/${update.patches![0]!.url}`,
    expect.stringMatching(/^\/images\/[0-9a-f]+\.svg$/),
  ]);
  expect(globalFetch).not.toHaveBeenCalled();
  for (const request of backend.requests) {
    const { connection, host, range, ...otherHeaders } = request.headers;
    expect({ method: request.method, ...otherHeaders }).toEqual({
      method: 'GET',
      'user-agent': 'Forepeak',
      'accept-language': '*',
      'accept-encoding': 'identity',
    });
  }
});

it('sends nothing after a launch with a ready catalogue, even with a pending update', async () => {
  const { backend, device } = await launchOnSettings();
  await backend.publishRelease({ version: '2027.2', items: [SHACKLE] });
  await pressButton('Check for update');
  await screen.findByText('Download update');
  const downloadToFile = jest.spyOn(device.services.fileTransfer, 'downloadToFile');

  await relaunchApp(device);
  await addItem(SHACKLE, '2');
  await openSettings();
  await screen.findByText('Download update');

  expect(downloadToFile).not.toHaveBeenCalled();
});
