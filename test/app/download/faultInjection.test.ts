import { cpSync } from 'node:fs';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { Release } from '@forepeak/domain/release';

import { selectCart } from '@app/features/cart/selectors';
import { createCatalogueController } from '@app/features/download/catalogueController';
import { getDatabasePath } from '@app/features/download/catalogueFiles';
import { isDownloadRunning } from '@app/features/download/catalogueMeta';
import { selectCatalogueMeta, selectInstalledRelease } from '@app/features/download/slice';
import { createStore } from '@app/store/createStore';
import { SHACKLE, TEST_ITEMS } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { interceptIoCalls, startAppProcess } from '@test/support/appProcess';
import { storeRequisitions } from '@test/support/storedRequisitions';
import { startTestBackend, type TestBackend } from '@test/support/testBackend';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';

import { getArchiveBytes, getSentFileBytes, listCatalogueFiles } from './support';

/*
 * These tests run the App's store and catalogue controller without the screens, because they launch
 * the app over a thousand times. Each download is cut once, so that resume is covered too.
 */
const CART = createTestRequisition([createLine()]);
const UPDATED_ITEMS = [SHACKLE];

interface Fault {
  kind: 'fails' | 'fails after taking effect' | 'is the last before a kill';
  callNumber: number;
}

/** Launches the app's logic. Calls are counted from the moment that the user's data is loaded. */
async function launchProcess(device: TestDevice, fault?: Fault) {
  const { services, killProcess } = startAppProcess(device.services);
  let callCount = -Infinity;
  let faultyCallName: string | undefined;
  let reportKill = () => {};
  const killed = new Promise<null>(resolve => (reportKill = () => resolve(null)));

  const store = await createStore(
    interceptIoCalls(services, async (callName, runCall) => {
      callCount += 1;
      if (callCount !== fault?.callNumber) return runCall();
      faultyCallName = callName;
      if (fault.kind !== 'fails') await Promise.allSettled([runCall()]);
      if (fault.kind !== 'is the last before a kill')
        throw new Error(`injected failure of ${callName}`);
      killApp();
      return new Promise(() => {});
    }),
  );

  let reportDatabase: (database: CatalogueDb | null) => void = () => {};
  const loaded = new Promise<CatalogueDb | null>(resolve => (reportDatabase = resolve));
  const controller = store.dispatch((_dispatch, _getState, dependencies) =>
    createCatalogueController(
      { store, ...dependencies },
      {
        retryTrigger: () => () => {},
        onDatabaseChange: reportDatabase,
      },
    ),
  );
  const getMeta = () => selectCatalogueMeta(store.getState());

  function killApp() {
    killProcess();
    controller.closeController();
    reportKill();
  }

  /** Taps Download, and Retry after the cut and after the fault. Returns early on a kill. */
  async function downloadRelease() {
    for (let tapCount = 0; tapCount < 3 && getMeta().state !== 'ready'; tapCount += 1) {
      controller.startDownload();
      const stopped = new Promise(resolve =>
        store.subscribe(() => !isDownloadRunning(getMeta()) && resolve(true)),
      );
      if (!(await Promise.race([stopped, killed]))) return;
    }
    // It runs after the cleanup that follows the swap.
    await Promise.race([Promise.allSettled([controller.checkLatestRelease()]), killed]);
  }

  callCount = 0;
  controller.loadCatalogue();
  const database = await Promise.race([loaded, killed]);
  return { store, database, downloadRelease, killApp, getFaultyCallName: () => faultyCallName };
}

/** Launches the app, and returns the catalogue and the cart that it finds. */
async function inspectDevice(device: TestDevice) {
  const { store, database, killApp } = await launchProcess(device);
  const { fileSystem } = device.services;
  const release = selectInstalledRelease(store.getState());
  const items = await database?.getItems(TEST_ITEMS.map(item => item.code));
  killApp();
  const sha256 = release && (await fileSystem.computeSha256(getDatabasePath(fileSystem, release)));
  const catalogue = release && { version: release.version, sha256, itemCount: items?.length };
  return { catalogue, cart: selectCart(store.getState()) };
}

function describeCatalogue({ version, sha256 }: Release, itemCount: number) {
  return { version, sha256, itemCount };
}

function cloneDevice(original: TestDevice) {
  const device = createTestDevice(original.services.config.catalogueUrl);
  original.storedValues.forEach((value, key) => device.storedValues.set(key, value));
  cpSync(original.services.fileSystem.dataDirectory, device.services.fileSystem.dataDirectory, {
    recursive: true,
  });
  return device;
}

async function prepareFirstInstall(backend: TestBackend) {
  return {
    release: backend.firstRelease,
    oldCatalogue: null,
    newCatalogue: describeCatalogue(backend.firstRelease, TEST_ITEMS.length),
  };
}

async function prepareUpdate(backend: TestBackend, device: TestDevice) {
  const appProcess = await launchProcess(device);
  await appProcess.downloadRelease();
  appProcess.killApp();
  const release = await backend.publishRelease({ version: '2027.2', items: UPDATED_ITEMS });
  return {
    release,
    oldCatalogue: describeCatalogue(backend.firstRelease, TEST_ITEMS.length),
    newCatalogue: describeCatalogue(release, UPDATED_ITEMS.length),
  };
}

describe.each([
  ['a first install', prepareFirstInstall],
  ['an update', prepareUpdate],
])('%s', (_name, prepareScenario) => {
  it.each<Fault['kind']>(['fails', 'fails after taking effect', 'is the last before a kill'])(
    'leaves a whole catalogue and the cart, and completes on Retry, whichever call %s',
    async kind => {
      const backend = await startTestBackend();
      const initialDevice = createTestDevice(backend.url);
      storeRequisitions(initialDevice, CART);
      const { release, oldCatalogue, newCatalogue } = await prepareScenario(backend, initialDevice);
      backend.setFaults({ failAfterBytes: getArchiveBytes(release, 0.6), filesOnly: true });
      const faultyCallNames = new Set<string>();
      const wastefulCallNames = new Set<string>();

      for (let callNumber = 1; ; callNumber += 1) {
        const device = cloneDevice(initialDevice);
        backend.requests.length = 0;
        const faultyProcess = await launchProcess(device, { kind, callNumber });
        await faultyProcess.downloadRelease();
        faultyProcess.killApp();
        const callName = faultyProcess.getFaultyCallName();
        if (!callName) break;
        faultyCallNames.add(callName);

        // `callName` and `callNumber` are compared so that a failure names them.
        const call = { callName, callNumber };
        const allowedCatalogues =
          kind === 'is the last before a kill' ? [oldCatalogue, newCatalogue] : [newCatalogue];
        expect(
          allowedCatalogues.map(catalogue => ({ ...call, catalogue, cart: CART })),
        ).toContainEqual({
          ...call,
          ...(await inspectDevice(device)),
        });

        const nextProcess = await launchProcess(device);
        await nextProcess.downloadRelease();
        nextProcess.killApp();
        expect({
          ...call,
          ...(await inspectDevice(device)),
          files: listCatalogueFiles(device),
        }).toEqual({
          ...call,
          catalogue: newCatalogue,
          cart: CART,
          files: [`${release.sha256}.sqlite`],
        });
        if (getSentFileBytes(backend) > getArchiveBytes(release)) wastefulCallNames.add(callName);
      }

      expect(new Set([...faultyCallNames].map(callName => callName.split('.')[0]))).toEqual(
        new Set(['fileSystem', 'fileTransfer', 'keyValueStorage', 'sqlDriver', 'zipExtractor']),
      );
      expect([...wastefulCallNames]).toEqual([]);
    },
  );
});
