import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { readErrorLog } from '@app/log/errorLog';
import { GLOVES, ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import { launchApp, setIsConnected } from '@test/support/app';
import { chooseAction, openTab, pressButton } from '@test/support/interactions';
import { readWorkbookRows } from '@test/support/readWorkbook';
import {
  listItemRowLabels,
  listVisibleCodes,
  matchRow,
  openItem,
  searchCatalogue,
} from '@test/support/userFlows';
import { createVersion1Device, VERSION_1_RELEASES_DIRECTORY } from '@test/support/version1Device';

import { expectHomeScreen, getFileRequests, openSettings } from './download/support';
import { openOfflineImages } from './images/imageFlows';

async function launchWithVersion1Data() {
  const session = await createVersion1Device();
  await launchApp(session.device);
  await expectHomeScreen();
  return session;
}

function listRanges(backend, urlPrefix) {
  return getFileRequests(backend)
    .filter(request => request.url.startsWith(urlPrefix))
    .map(request => request.headers.range);
}

describe('offline', () => {
  it('parses every stored value', async () => {
    await launchWithVersion1Data();

    await openOfflineImages();

    expect(await readErrorLog()).not.toMatch(/Z (parse|readImageIndex) /);
  });

  it('opens the installed catalogue', async () => {
    await launchWithVersion1Data();

    expect(await screen.findByText(/^Version 2027\.1 .* 5 items$/)).toBeOnTheScreen();
    expect(screen.getByText('Test items, not for ordering')).toBeOnTheScreen();
  });

  it('searches the installed catalogue', async () => {
    await launchWithVersion1Data();

    await searchCatalogue('shackle 16');

    await waitFor(() => expect(listVisibleCodes()[0]).toBe(SHACKLE.code));
  });

  it('opens the lines of the cart', async () => {
    await launchWithVersion1Data();

    await openTab('Cart');

    expect(listItemRowLabels()).toEqual([
      `${ROPE.name}, 210330, 220.5 MTR, On board: 0 MTR · Blue`,
      `${ONIONS.name}, 000140, 12 KG`,
      'Pump seal kit, No IMPA code, 2 SET, Example Pumps · P/N 77-104',
    ]);
  });

  it('opens the header and the export status of the cart', async () => {
    await launchWithVersion1Data();

    await openTab('Cart');

    expect(screen.getByLabelText('Vessel, MV Example')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reference, 001/2027')).toBeOnTheScreen();
    expect(screen.getByText(/Deliver alongside/)).toBeOnTheScreen();
    expect(
      screen.getByText(
        /Urgent · IMO 1234567 · Delivery at Rotterdam · Required by 15 Mar 2027 · Requested by Bosun · Approved by Master/,
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Exported \d Jan 2027/)).toBeOnTheScreen();
  });

  it('opens the other requisition', async () => {
    await launchWithVersion1Data();
    await openTab('Cart');
    await pressButton('Requisitions');

    await pressButton(matchRow('002/2027'));

    await waitFor(() => expect(listItemRowLabels()).toEqual([`${GLOVES.name}, 190210, 24 PRS`]));
  });

  it('lists the recently viewed, favourite and exported items', async () => {
    const viewedCodes = [ROPE.code, GLOVES.code];
    const favouriteCodes = [GLOVES.code];
    const exportedCodes = [ROPE.code, ONIONS.code];
    await launchWithVersion1Data();

    await openTab('Search');

    await waitFor(() =>
      expect(listVisibleCodes()).toEqual([...viewedCodes, ...favouriteCodes, ...exportedCodes]),
    );
  });

  it('shows the default vessel', async () => {
    await launchWithVersion1Data();

    await openSettings();

    expect(screen.getByLabelText(/^Default vessel, MV Example.*1234567/)).toBeOnTheScreen();
  });

  it('shares the exported workbook', async () => {
    const { device } = await launchWithVersion1Data();
    await openTab('Cart');
    await pressButton('Exported files');
    await pressButton(matchRow('001-2027'));

    await chooseAction('Share again');

    const rows = await readWorkbookRows(readFileSync(device.sharedFiles[0]!.filePath));
    expect(rows.flat()).toEqual(expect.arrayContaining(['001/2027', ROPE.code, 220.5]));
  });

  it.each([
    ['diagram', ROPE],
    ['cached-image', GLOVES],
  ])('shows the %s from the cache', async (testId, item) => {
    await launchWithVersion1Data();

    await openItem(item);

    expect(await screen.findByTestId(testId)).toBeOnTheScreen();
  });

  it('shows the progress of the partial update', async () => {
    await launchWithVersion1Data();

    await openSettings();

    expect(await screen.findByText('40%')).toBeOnTheScreen();
  });

  it('shows the progress of the partial image archive', async () => {
    await launchWithVersion1Data();

    await openOfflineImages();

    expect(await screen.findByText('8 KB of 20 KB')).toBeOnTheScreen();
  });

  it('installs a release of version 1.0.0 from its file', async () => {
    const { device } = await launchWithVersion1Data();
    device.pickedFilePath = `${VERSION_1_RELEASES_DIRECTORY}/catalogue/forepeak-2027.2-6ff62a89fed34cc2.zip`;
    await openSettings();

    await pressButton('Install from file');

    expect(await screen.findByText('Catalogue 2027.2 installed')).toBeOnTheScreen();
  });
});

describe('online', () => {
  it('resumes the partial update at its byte offset', async () => {
    const { device, backend } = await createVersion1Device();
    device.setIsConnected(true);

    await launchApp(device);

    expect(await screen.findByText(/^Version 2027\.2 .* 6 items$/)).toBeOnTheScreen();
    expect(listRanges(backend, '/catalogue/forepeak-')).toEqual(['bytes=1159-']);
  });

  it('resumes the partial image archive at its byte offset', async () => {
    const { device, backend } = await launchWithVersion1Data();
    // Otherwise the update would replace the catalogue meanwhile.
    await openSettings();
    await pressButton('Cancel');
    await setIsConnected(device, true);
    await pressButton(/^Offline images/);
    await screen.findByText('8 KB of 20 KB');

    await pressButton('Resume');

    expect(await screen.findByText('4 images saved')).toBeOnTheScreen();
    expect(listRanges(backend, '/catalogue/images-')).toEqual(['bytes=8000-']);
  });
});
