import { cpSync } from 'node:fs';

import type { Release } from '@forepeak/domain/release';

import { getDatabasePath } from '@app/data/catalogue/catalogueFiles';
import { selectCatalogueDb, selectInstalledRelease } from '@app/data/catalogue/slice';
import { closeCatalogue, loadCatalogue, startCatalogueDownload } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { selectCart } from '@app/data/requisitions/selectors';
import { createStore } from '@app/store/createStore';
import { isDownloadRunning } from '@app/transfer/downloadStatus';
import { SHACKLE, TEST_ITEMS } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { interceptIoCalls, startAppProcess } from '@test/support/appProcess';
import { storeRequisitions } from '@test/support/storedRequisitions';
import { startTestBackend, type TestBackend } from '@test/support/testBackend';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';

import { getArchiveBytes, getSentFileBytes, listCatalogueFiles } from './support';

/*
 * These tests run the App's store without the screens, because they launch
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

  const { store } = await createStore(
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

  const getStatus = () => selectCatalogueDownload(store.getState());

  function killApp() {
    killProcess();
    store.dispatch(closeCatalogue());
    reportKill();
  }

  /** Taps Download, and Retry after the cut and after the fault. Returns early on a kill. */
  async function downloadRelease() {
    for (let tapCount = 0; tapCount < 3 && getStatus().state !== 'ready'; tapCount += 1) {
      store.dispatch(startCatalogueDownload());
      const stopped = new Promise(resolve =>
        store.subscribe(() => !isDownloadRunning(getStatus()) && resolve(true)),
      );
      if (!(await Promise.race([stopped, killed]))) return;
    }
  }

  callCount = 0;
  await Promise.race([store.dispatch(loadCatalogue()), killed]);
  const database = selectCatalogueDb(store.getState());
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
    'preserves a valid catalogue and the cart, and completes on Retry, whichever call %s',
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
        new Set(['fileSystem', 'fileTransfer', 'keyValueStorage', 'sqlDriver', 'zipArchiver']),
      );
      expect([...wastefulCallNames]).toEqual([]);
    },
  );
});
