import { readdirSync, rmSync, writeFileSync } from 'node:fs';

import { openLatestCatalogue } from '@forepeak/publisher/releases/latestCatalogue';

import { loadCategoryImages } from '@app/data/images/categoryImages';
import { downloadCategories } from '@app/data/images/downloadCategories';
import { planCategory } from '@app/data/images/downloadPlan';
import { createImageServices } from '@app/data/images/imageServices';
import type { Services } from '@app/services/types';
import type { Faults } from '@dev/backend/faults';
import { interceptIoCalls } from '@test/support/appProcess';
import { addCleanupTask } from '@test/support/cleanup';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';

import { createIllustratedRelease, getArchiveRequests, getImageRequests } from './imageFixtures';

const CLOTHING_ID = '19';
const ROPE_ID = '21';
const RIGGING_ID = '23';

interface DeviceOptions {
  services?: Services;
  capacityBytes?: number;
  hasArchiveList?: boolean;
}

async function startBackend() {
  const backend = await startTestBackend(await createIllustratedRelease());
  const database = await openLatestCatalogue(backend.releasesDirectory);
  addCleanupTask(() => database.close());
  const archives = backend.firstRelease.imageArchives!;

  function openDevice({
    services = createTestDevice(backend.url).services,
    capacityBytes,
    hasArchiveList = true,
  }: DeviceOptions = {}) {
    const imageServices = createImageServices(services, capacityBytes);
    addCleanupTask(() => imageServices.cache.flushIndex());
    const chosenIds: string[] = [];

    async function downloadCategory(categoryId: string, signal = new AbortController().signal) {
      const categories = await loadCategoryImages(
        imageServices,
        database,
        hasArchiveList ? archives : [],
      );
      chosenIds.push(categoryId);
      const onProgress = () => undefined;
      await downloadCategories(imageServices, {
        plans: categories.map(category => planCategory(category, imageServices.cache)),
        choice: chosenIds,
        signal,
        onProgress,
      });
    }

    const listMissingKeys = async (categoryId: string) =>
      (await database.listImageKeys(categoryId)).filter(key => !imageServices.cache.hasImage(key));
    return { ...imageServices, downloadCategory, listMissingKeys };
  }

  const riggingKeys = await database.listImageKeys(RIGGING_ID);
  const diagramKeys = riggingKeys.filter(key => key.endsWith('.svg')) as [string, string, string];
  const riggingArchive = archives.find(archive => archive.categoryId === RIGGING_ID)!;
  return { backend, openDevice, diagramKeys, riggingArchive };
}

describe('a single image', () => {
  it('is downloaded once for concurrent requests', async () => {
    const { backend, openDevice, diagramKeys } = await startBackend();
    const { loadImage } = openDevice();

    await Promise.all([loadImage(diagramKeys[0]), loadImage(diagramKeys[0])]);

    expect(getImageRequests(backend)).toHaveLength(1);
  });

  it.each<[string, Faults]>([
    ['a truncated response', { failAfterBytes: 500 }],
    ['a login page', { loginPage: true }],
    ['an error page', { errorStatus: 500 }],
  ])('leaves no file after %s', async (_description, faults) => {
    const { backend, openDevice, diagramKeys } = await startBackend();
    const { loadImage, cache, services } = openDevice();
    backend.setFaults(faults);

    await expect(loadImage(diagramKeys[0])).rejects.toMatchObject({ name: 'TransferError' });

    expect(cache.getImageCount()).toBe(0);
    expect(readdirSync(services.fileSystem.dataDirectory)).not.toContain('images');
  });

  it('is not cached if its content does not match its key', async () => {
    const { backend, openDevice, diagramKeys } = await startBackend();
    const { loadImage, cache } = openDevice();
    writeFileSync(`${backend.releasesDirectory}/images/${diagramKeys[0]}`, '<svg/>');

    await expect(loadImage(diagramKeys[0])).rejects.toThrow('does not hash to');

    expect(cache.getImageCount()).toBe(0);
  });
});

describe('a category', () => {
  it('downloads only its missing images if the archive would repeat cached ones', async () => {
    const { backend, openDevice, diagramKeys } = await startBackend();
    const { loadImage, downloadCategory } = openDevice();
    await loadImage(diagramKeys[0]);

    await downloadCategory(RIGGING_ID);

    expect(getArchiveRequests(backend)).toEqual([]);
    expect(getImageRequests(backend)).toHaveLength(4);
  });

  it('downloads single images if the backend no longer has the archive', async () => {
    const { backend, openDevice, riggingArchive } = await startBackend();
    const { downloadCategory, listMissingKeys } = openDevice();
    rmSync(`${backend.releasesDirectory}/catalogue/${riggingArchive.url}`);

    await downloadCategory(RIGGING_ID);

    expect(await listMissingKeys(RIGGING_ID)).toEqual([]);
  });

  it('downloads its other images before it reports one that the backend lacks', async () => {
    const { backend, openDevice, diagramKeys } = await startBackend();
    const { downloadCategory, listMissingKeys } = openDevice({ hasArchiveList: false });
    rmSync(`${backend.releasesDirectory}/images/${diagramKeys[0]}`);

    await expect(downloadCategory(RIGGING_ID)).rejects.toThrow('status 404');

    expect(await listMissingKeys(RIGGING_ID)).toEqual([diagramKeys[0]]);
  });

  it('evicts a browsed image before an older one of a chosen category', async () => {
    const { openDevice, diagramKeys, backend } = await startBackend();
    const ropeArchive = backend.firstRelease.imageArchives!.find(
      archive => archive.categoryId === ROPE_ID,
    )!;
    const device = openDevice({ capacityBytes: 2 * ropeArchive.extractedBytes });
    await device.downloadCategory(ROPE_ID);
    await device.loadImage(diagramKeys[0]);

    await device.downloadCategory(CLOTHING_ID);

    expect(await device.listMissingKeys(ROPE_ID)).toEqual([]);
    expect(device.cache.hasImage(diagramKeys[0])).toBe(false);
  });

  it('stops once images of unknown size exceed the cache', async () => {
    const { openDevice } = await startBackend();
    const { downloadCategory } = openDevice({ hasArchiveList: false, capacityBytes: 20_000 });

    await expect(downloadCategory(RIGGING_ID)).rejects.toMatchObject({
      failure: { reason: 'cacheFull' },
    });
  });

  it('stops on abort without waiting for stalled requests', async () => {
    const { backend, openDevice } = await startBackend();
    const controller = new AbortController();
    const services = interceptIoCalls(
      createTestDevice(backend.url).services,
      (callName, runCall) => {
        if (callName === 'fileTransfer.downloadToFile') controller.abort(new Error('cancelled'));
        return runCall();
      },
    );
    backend.setFaults({ stallConnection: true });

    const download = openDevice({ services, hasArchiveList: false }).downloadCategory(
      ROPE_ID,
      controller.signal,
    );

    await expect(download).rejects.toThrow('cancelled');
  });

  it('completes after a restart, whichever I/O call failed', async () => {
    const { backend, openDevice } = await startBackend();

    for (let failingCallIndex = 0, hasFailed = true; hasFailed; failingCallIndex++) {
      const { services } = createTestDevice(backend.url);
      let callCount = 0;
      const faultyServices = interceptIoCalls(services, (callName, runCall) =>
        callCount++ === failingCallIndex
          ? Promise.reject(new Error(`${callName} failed`))
          : runCall(),
      );
      await Promise.allSettled([
        openDevice({ services: faultyServices }).downloadCategory(RIGGING_ID),
      ]);
      hasFailed = callCount > failingCallIndex;

      const restartedDevice = openDevice({ services });
      await restartedDevice.downloadCategory(RIGGING_ID);

      expect(await restartedDevice.listMissingKeys(RIGGING_ID)).toEqual([]);
    }
    expect(getImageRequests(backend)).toEqual([]);
  });
});
