import { readdir } from 'node:fs/promises';
import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';

import { REQUISITION_LIMITS } from '@forepeak/domain/table/limits';

import { createSheetJsFile } from '@test/factories/spreadsheets';
import { doubleTap, pressButton } from '@test/support/interactions';
import type { TestDevice } from '@test/support/testDevice';

import {
  chooseCartCommand,
  goBack,
  HEADINGS,
  launchOnCart,
  pickFile,
  setPickedFile,
} from './importFlows';

const VALID_FILE = `${HEADINGS}\n230410,Shackle,PCS,4`;
const XLS_FILE = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1);
const OVERSIZED_FILE = new Uint8Array(REQUISITION_LIMITS.fileBytes + 1);

function overridePickedDocument({ services: { documentPicker } }: TestDevice, fields: object) {
  const { pickDocument } = documentPicker;
  documentPicker.pickDocument = async () => ({ ...(await pickDocument())!, ...fields });
}

it.each([
  ['an empty file', '', /is empty\. Save or download it again/],
  ['a corrupt .xls file', XLS_FILE, /is damaged.*save it as "Excel Workbook/],
  ['a table without items', HEADINGS, /No items were found\. Write one item a line/],
])('shows the cause and the next step when it rejects %s', async (_, content, expectedMessage) => {
  await pickFile(await launchOnCart(), content);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('rejects an oversized file without copying it', async () => {
  const device = await launchOnCart();
  const copyToCache = jest.fn();
  overridePickedDocument(device, { copyToCache });

  await pickFile(device, OVERSIZED_FILE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 10 MB/);
  expect(copyToCache).not.toHaveBeenCalled();
});

it('rejects an oversized file of unreported size without reading it', async () => {
  const device = await launchOnCart();
  const readBytes = jest.spyOn(device.services.fileSystem, 'readBytes');
  overridePickedDocument(device, { sizeBytes: null });

  await pickFile(device, OVERSIZED_FILE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 10 MB/);
  expect(readBytes).not.toHaveBeenCalled();
});

it('names no cause when copying the file fails', async () => {
  const device = await launchOnCart();
  overridePickedDocument(device, { copyToCache: () => Promise.reject(new Error('ENOSPC')) });

  await pickFile(device, VALID_FILE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/send the error log/);
});

it.each([
  ['read', VALID_FILE, 'stores.csv'],
  ['rejected', XLS_FILE, 'This file could not be read'],
])('removes the copy of a file that was %s', async (_, content, expectedText) => {
  const device = await launchOnCart();

  await pickFile(device, content);
  await screen.findByText(expectedText);

  expect(await readdir(device.services.fileSystem.cacheDirectory)).toEqual([]);
});

it('removes the copy when reading it fails', async () => {
  const device = await launchOnCart();
  jest.spyOn(device.services.fileSystem, 'readBytes').mockRejectedValue(new Error('EIO'));

  await pickFile(device, VALID_FILE);
  await screen.findByRole('alert');

  expect(await readdir(device.services.fileSystem.cacheDirectory)).toEqual([]);
});

it('checks another file after a rejected one', async () => {
  const device = await launchOnCart();
  await pickFile(device, XLS_FILE);
  await screen.findByRole('alert');

  await setPickedFile(device, VALID_FILE);
  await pressButton('Choose file');

  expect(await screen.findByRole('heading', { name: '1 line, nothing to fix' })).toBeOnTheScreen();
});

it('shows no error when the picker is cancelled', async () => {
  await launchOnCart();
  await chooseCartCommand('Import or check a file');

  await pressButton('Choose file');

  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeEnabled();
  expect(screen.queryAllByRole('alert').length).toBe(0);
});

it('opens one picker for a double tap', async () => {
  const { services } = await launchOnCart();
  const pickDocument = jest
    .spyOn(services.documentPicker, 'pickDocument')
    .mockReturnValue(new Promise(() => {}));
  await chooseCartCommand('Import or check a file');

  await doubleTap('Choose file');

  expect(pickDocument).toHaveBeenCalledTimes(1);
});

it('opens no report if the user goes back while the file is read', async () => {
  const device = await launchOnCart();
  let finishReading!: (bytes: Uint8Array) => void;
  jest
    .spyOn(device.services.fileSystem, 'readBytes')
    .mockReturnValue(new Promise(resolve => (finishReading = resolve)));
  jest.spyOn(device.services.fileSystem, 'removePath').mockResolvedValue();
  await pickFile(device, VALID_FILE);

  await goBack();
  await act(async () => {
    finishReading(Buffer.from(VALID_FILE));
    // The check that follows the read waits for one frame, and does no other asynchronous I/O.
    await waitForPendingPromises();
    await new Promise(resolve => requestAnimationFrame(resolve));
    await waitForPendingPromises();
  });

  expect(screen.getByText('The cart is empty')).toBeOnTheScreen();
});

describe('text that is not UTF-8', () => {
  /** "Скоба" in windows-1251. */
  const CYRILLIC_FILE = Buffer.from(`${HEADINGS}\n230410,\xd1\xea\xee\xe1\xe0,PCS,4`, 'latin1');

  it('is previewed in each encoding', async () => {
    await pickFile(await launchOnCart(), CYRILLIC_FILE);

    expect(
      await screen.findByRole('button', { name: 'Cyrillic, 230410,Скоба,PCS,4' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Western European, 230410,Ñêîáà,PCS,4' }),
    ).toBeOnTheScreen();
  });

  it('is read in the chosen encoding', async () => {
    await pickFile(await launchOnCart(), CYRILLIC_FILE);

    await pressButton(/^Cyrillic/);

    expect(await screen.findByLabelText(/^Row 2, /)).toHaveTextContent(/230410 · Скоба/);
  });
});

it.each(['xlsx', 'xlsm', 'xls', 'ods'] as const)('checks an .%s workbook', async bookType => {
  const rows = VALID_FILE.split('\n').map(row => row.split(','));

  await pickFile(await launchOnCart(), createSheetJsFile(bookType, rows));

  expect(await screen.findByRole('heading', { name: '1 line, nothing to fix' })).toBeOnTheScreen();
});

it('says that a text file cannot show hidden or struck-through rows', async () => {
  await pickFile(await launchOnCart(), VALID_FILE);

  expect(await screen.findByText(/cannot show hidden or struck-through rows/)).toBeOnTheScreen();
});
