import { writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { expect } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createForm, HEADING_ROW, LINE_ROW } from '@test/factories/forms';
import { ONIONS } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { launchWithCatalogue, relaunchApp } from '@test/support/app';
import { createTemporaryDirectory } from '@test/support/cleanup';
import {
  chooseAction,
  openTab,
  pressButton,
  readActionSheetText,
} from '@test/support/interactions';
import { readWorkbookRows } from '@test/support/readWorkbook';
import { launchReleaseWithCart } from '@test/support/storedRequisitions';
import { exportCart } from '@test/support/userFlows';

import { loadStoredCart } from '../import/importFlows';

const FORM_ROWS = [['Form PUR-1 for {{vesselName}}'], HEADING_ROW, LINE_ROW];

async function launchWithForm(header = {}, lineFields = {}) {
  const formFile = `${createTemporaryDirectory()}/PUR-1.xlsx`;
  writeFileSync(formFile, await createForm(FORM_ROWS));
  const lines = [createLine(ONIONS, { quantity: 2.5, ...lineFields })];
  const cart = createTestRequisition(lines, { vesselName: 'MV Example', ...header });
  return (await launchReleaseWithCart({ formFile }, cart)).device;
}

async function chooseStandardLayout() {
  await openTab('Catalogue');
  await pressButton('Settings');
  await fireEvent.press(await screen.findByRole('radio', { name: /^Standard layout/ }));
}

async function readSharedRows(device) {
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return readWorkbookRows(await readFile(device.sharedFiles[0].filePath));
}

it('exports on the form with one tap', async () => {
  const device = await launchWithForm();

  const rows = await exportCart(device);

  expect(rows[0][0]).toBe('Form PUR-1 for MV Example');
  expect(rows[2]).toEqual([ONIONS.name, 'KG', 2.5, '000140']);
});

it('appends a remark that has no column to the description', async () => {
  const device = await launchWithForm({}, { remark: 'Small ones' });

  expect((await exportCart(device))[2][0]).toBe(`${ONIONS.name}\nRemark: Small ones`);
});

it('keeps the choice of the standard layout after a restart', async () => {
  const device = await launchWithForm();
  await chooseStandardLayout();

  await relaunchApp(device);
  await openTab('Cart');

  expect((await exportCart(device))[0][0]).toBe('Vessel name');
});

it('offers no choice of layout without a form', async () => {
  await launchWithCatalogue();

  await pressButton('Settings');

  await screen.findByText('Installed catalogue');
  expect(screen.queryByRole('radio')).toBeNull();
});

describe('a header value that the form has no placeholder for', () => {
  async function startExport() {
    const device = await launchWithForm({ deliveryPort: 'Santos' });
    await pressButton('Export to Excel');
    return device;
  }

  it('is named before anything is shared', async () => {
    const device = await startExport();

    expect(await readActionSheetText()).toContain('It has no place for: Delivery port.');
    expect(device.sharedFiles).toEqual([]);
  });

  it.each([
    ['Export without them', false],
    ['Use the standard layout', true],
  ])('after "%s" is in the file: %s', async (answer, isExpected) => {
    const device = await startExport();

    await chooseAction(answer);

    expect((await readSharedRows(device)).flat().includes('Santos')).toBe(isExpected);
  });

  it('leaves the requisition a draft on Cancel', async () => {
    const device = await startExport();

    await chooseAction('Cancel');

    expect((await loadStoredCart(device)).exportedAt).toBeNull();
  });
});
