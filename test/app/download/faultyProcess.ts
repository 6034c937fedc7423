import { removeStaleArchives } from '@app/data/archives/archiveDirectories';
import { closeCatalogue, loadCatalogue } from '@app/data/catalogue/thunks';
import { type AppData, createStore } from '@app/store/createStore';
import { interceptIoCalls, startAppProcess } from '@test/support/appProcess';
import type { TestDevice } from '@test/support/testDevice';

export interface Fault {
  kind: 'fails' | 'fails after taking effect' | 'is the last before a kill';
  callNumber: number;
}

export type AppStore = AppData['store'];

/**
 * Launches the app's logic, runs `operateApp` until it ends or `fault` kills the process, and then kills
 * it. Calls are counted from the moment that the user's data is loaded.
 */
export async function runProcess<Result>(
  device: TestDevice,
  operateApp: (store: AppStore, device: TestDevice) => Promise<Result>,
  fault?: Fault,
): Promise<{ result: Result | undefined; faultyCallName: string | undefined }> {
  const { services, killProcess } = startAppProcess(device.services);
  let callCount = -Infinity;
  let faultyCallName: string | undefined;
  let reportKill = (): void => {};
  const killed = new Promise<undefined>(resolve => (reportKill = () => resolve(undefined)));

  const { store, imageServices } = await createStore(
    interceptIoCalls(services, async (callName, runCall) => {
      callCount += 1;
      if (callCount !== fault?.callNumber) return runCall();
      faultyCallName = callName;
      if (fault.kind !== 'fails') await Promise.allSettled([runCall()]);
      if (fault.kind !== 'is the last before a kill')
        throw new Error(`injected failure of ${callName}`);
      killProcess();
      reportKill();
      return new Promise(() => {});
    }),
  );

  async function launchAndOperate(): Promise<Result> {
    await store.dispatch(loadCatalogue());
    await store.dispatch(removeStaleArchives());
    return operateApp(store, device);
  }

  callCount = 0;
  const result = await Promise.race([launchAndOperate(), killed]);
  callCount = -Infinity;
  killProcess();
  // Neither can reach the disk any more. They stop the process's timers.
  void store.dispatch(closeCatalogue());
  void imageServices.cache.flushIndex();
  return { result, faultyCallName };
}
