import { cpSync, rmSync } from 'node:fs';

import { expect } from '@jest/globals';

import { IMAGE_KEY_PATTERN, type Release, type RemoteFile } from '@forepeak/domain/release';
import { getReleaseFilePath } from '@forepeak/publisher/releases/latestCatalogue';

import { installFile } from '@app/data/archives/installFile';
import { getDatabasePath } from '@app/data/catalogue/catalogueFiles';
import { selectHasAllBytes } from '@app/data/catalogue/pendingRelease';
import {
  selectCatalogueDb,
  selectInstalledRelease,
  selectPendingRelease,
} from '@app/data/catalogue/slice';
import { checkLatestRelease, startCatalogueDownload } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { countImages, getChosenPlans } from '@app/data/images/downloadPlan';
import { refreshImageInventory } from '@app/data/images/inventory';
import { selectCategoryChoice, selectImageJob } from '@app/data/images/slice';
import { startImageJob } from '@app/data/images/thunks';
import { flushWrites } from '@app/data/persistence/thunks';
import { selectCart } from '@app/data/requisitions/selectors';
import type { RootState } from '@app/store/types';
import { isDownloadRunning } from '@app/transfer/downloadStatus';
import { SHACKLE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { storeRequisitions } from '@test/support/storedRequisitions';
import { startTestBackend, type TestBackend } from '@test/support/testBackend';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';

import { createIllustratedRelease, getArchiveWithImagesPath } from '../images/imageFixtures';
import { type AppStore, type Fault, runProcess } from './faultyProcess';
import { listCatalogueFiles } from './support';

/*
 * These tests run the App's store without the screens, because they launch
 * the app thousands of times. Each download is cut once, so that resume is covered too.
 */
const CART = createTestRequisition([createLine()]);
const MAX_TAP_COUNT = 3;

interface Scenario {
  backend: TestBackend;
  initialDevice: TestDevice;
  /** What the user does to install `release`, including any Retry. */
  operateApp(store: AppStore, device: TestDevice): Promise<void>;
  release: Release;
  /** The chosen images that the device has at the end. */
  imageCount: number;
  /** No byte of it may be transferred twice. */
  downloadedFile?: RemoteFile;
  /** A call that shows that the faults reached this way of installing. */
  expectedCallName: string;
}

function waitForState(store: AppStore, isExpected: (state: RootState) => boolean) {
  return new Promise<void>(resolve => {
    const resolveIfExpected = () => isExpected(store.getState()) && resolve();
    store.subscribe(resolveIfExpected);
    resolveIfExpected();
  });
}

/** Taps Download, and Retry after the cut and after the fault. */
async function downloadRelease(store: AppStore) {
  for (let tapCount = 0; tapCount < MAX_TAP_COUNT; tapCount += 1) {
    const state = store.getState();
    if (!selectInstalledRelease(state) || selectPendingRelease(state))
      store.dispatch(startCatalogueDownload());
    else if (selectImageJob(state)) await store.dispatch(startImageJob());
    await waitForState(store, ({ downloads }) => !Object.values(downloads).some(isDownloadRunning));
  }
}

/** Picks the file, and picks it again after a failure. */
async function installPickedFile(store: AppStore, device: TestDevice) {
  const pickedDocument = await device.services.documentPicker.pickDocument();
  const attemptInstall = () => store.dispatch(installFile(pickedDocument!, async () => true));
  await attemptInstall().catch(attemptInstall);
  // On screen, a failed write of the chosen categories is shown and retried.
  await store.dispatch(flushWrites());
}

/** Launches the app offline, and returns the catalogue and the cart that it finds. */
async function inspectDevice(device: TestDevice) {
  const { fileSystem } = device.services;
  device.setIsConnected(false);
  const { result } = await runProcess(device, async store => {
    // A complete download is installed at launch, even offline.
    await waitForState(
      store,
      current =>
        !(selectHasAllBytes(current) && isDownloadRunning(selectCatalogueDownload(current))),
    );
    const state = store.getState();
    const release = selectInstalledRelease(state);
    const plans = await store.dispatch(refreshImageInventory());
    const { totalCount, missingCount } = countImages(
      getChosenPlans(plans, selectCategoryChoice(state)),
    );
    const catalogue = release && {
      version: release.version,
      sha256: await fileSystem.computeSha256(getDatabasePath(fileSystem, release)),
      itemName: (await selectCatalogueDb(state)!.getItemDetail(SHACKLE.code))?.name,
      // An image may be missing only while a job is there to download it.
      imageCount: selectImageJob(state) ? totalCount : totalCount - missingCount,
    };
    return { catalogue, cart: selectCart(state) };
  });
  device.setIsConnected(true);
  return result!;
}

function cloneDevice(original: TestDevice) {
  const device = createTestDevice(original.services.config.catalogueUrl);
  device.pickedFilePath = original.pickedFilePath;
  original.storedValues.forEach((value, key) => device.storedValues.set(key, value));
  cpSync(original.services.fileSystem.dataDirectory, device.services.fileSystem.dataDirectory, {
    recursive: true,
  });
  return device;
}

async function prepareFirstInstall(releaseOptions = {}): Promise<Scenario> {
  const backend = await startTestBackend(releaseOptions);
  const initialDevice = createTestDevice(backend.url);
  storeRequisitions(initialDevice, CART);
  const release = backend.firstRelease;
  return {
    backend,
    initialDevice,
    operateApp: downloadRelease,
    release,
    imageCount: 0,
    downloadedFile: release.archive,
    expectedCallName: 'fileTransfer.downloadToFile',
  };
}

async function prepareFileInstall(): Promise<Scenario> {
  const scenario = await prepareFirstInstall(await createIllustratedRelease());
  scenario.initialDevice.pickedFilePath = getArchiveWithImagesPath(scenario.backend);
  return {
    ...scenario,
    operateApp: installPickedFile,
    imageCount: 6,
    downloadedFile: undefined,
    expectedCallName: 'zipArchiver.extractArchive',
  };
}

async function offerUpdate({ backend, initialDevice }: Scenario, releaseOptions: object) {
  const release = await backend.publishRelease({ ...releaseOptions, version: '2027.2' });
  await runProcess(initialDevice, store => store.dispatch(checkLatestRelease()));
  return release;
}

async function prepareArchiveUpdate(): Promise<Scenario> {
  const scenario = await prepareFirstInstall();
  await runProcess(scenario.initialDevice, downloadRelease);
  // The publisher writes no patch from a missing database.
  rmSync(getReleaseFilePath(scenario.backend.releasesDirectory, scenario.release.url));
  const release = await offerUpdate(scenario, { items: [SHACKLE], notice: null, formFile: null });
  return { ...scenario, release, downloadedFile: release.archive };
}

async function preparePatchUpdate(): Promise<Scenario> {
  const scenario = await prepareFileInstall();
  await runProcess(scenario.initialDevice, installPickedFile);
  const release = await offerUpdate(
    scenario,
    await createIllustratedRelease('large.svg;added.svg'),
  );
  return {
    ...scenario,
    operateApp: downloadRelease,
    release,
    imageCount: 7,
    downloadedFile: release.patches![0],
    expectedCallName: 'fileSystem.appendBytes',
  };
}

/** A single image cannot resume, so its requests are not cut. */
function cutArchiveRequests(backend: TestBackend, device: TestDevice, failAfterBytes: number) {
  const { fileTransfer } = device.services;
  device.services.fileTransfer = {
    downloadToFile(request) {
      backend.setFaults(request.url.endsWith('.zip') ? { failAfterBytes } : {});
      return fileTransfer.downloadToFile(request);
    },
  };
}

async function countImageFiles({ services: { fileSystem } }: TestDevice) {
  const files = await fileSystem.listDirectory(`${fileSystem.dataDirectory}/images`);
  return files.filter(file => IMAGE_KEY_PATTERN.test(file.name)).length;
}

function getSentCatalogueBytes(backend: TestBackend) {
  return backend.requests
    .filter(request => request.url.endsWith('.zip'))
    .reduce((total, request) => total + request.sentBytes, 0);
}

describe.each([
  ['a first install', prepareFirstInstall],
  ['an update from the archive', prepareArchiveUpdate],
  ['an update from a patch, with a new image', preparePatchUpdate],
  ['an install from a file with images', prepareFileInstall],
])('%s', (_name, prepareScenario) => {
  it.each<Fault['kind']>(['fails', 'fails after taking effect', 'is the last before a kill'])(
    'preserves a valid catalogue and the cart, and completes on Retry, whichever call %s',
    async kind => {
      const {
        backend,
        initialDevice,
        operateApp,
        release,
        imageCount,
        downloadedFile,
        expectedCallName,
      } = await prepareScenario();
      const { version, sha256 } = release;
      const oldCatalogue = (await inspectDevice(initialDevice)).catalogue;
      const newCatalogue = { version, sha256, itemName: SHACKLE.name, imageCount };
      const fileBytes = downloadedFile?.sizeBytes ?? 0;
      const faultyCallNames = new Set<string>();
      const wastefulCallNames = new Set<string>();

      for (let callNumber = 1; ; callNumber += 1) {
        const device = cloneDevice(initialDevice);
        cutArchiveRequests(backend, device, Math.ceil(0.6 * fileBytes));
        backend.requests.length = 0;
        const { faultyCallName } = await runProcess(device, operateApp, { kind, callNumber });
        if (!faultyCallName) break;
        faultyCallNames.add(faultyCallName);

        // The call is compared too, so that a failure names it.
        const call = { faultyCallName, callNumber };
        const allowedCatalogues =
          kind === 'is the last before a kill' ? [oldCatalogue, newCatalogue] : [newCatalogue];
        expect(
          allowedCatalogues.map(catalogue => ({ call, catalogue, cart: CART })),
        ).toContainEqual({ call, ...(await inspectDevice(device)) });

        await runProcess(device, operateApp);
        expect({
          call,
          ...(await inspectDevice(device)),
          files: listCatalogueFiles(device),
          imageFileCount: await countImageFiles(device),
        }).toEqual({
          call,
          catalogue: newCatalogue,
          cart: CART,
          files: [`${sha256}.sqlite`],
          imageFileCount: imageCount,
        });
        if (getSentCatalogueBytes(backend) > fileBytes) wastefulCallNames.add(faultyCallName);
      }

      expect([...faultyCallNames]).toEqual(
        expect.arrayContaining([
          expectedCallName,
          'keyValueStorage.setItem',
          'sqlDriver.openReadOnly',
        ]),
      );
      expect([...wastefulCallNames]).toEqual([]);
    },
  );
});
