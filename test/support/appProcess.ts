import type { Services } from '@app/services/types';

/** Runs instead of an I/O call such as `fileSystem.moveFile`; `runCall` makes the real call. */
export type CallInterceptor = (
  callName: string,
  runCall: () => Promise<unknown>,
) => Promise<unknown>;

const IO_SERVICE_NAMES = [
  'fileSystem',
  'fileTransfer',
  'keyValueStorage',
  'sqlDriver',
  'zipArchiver',
] as const;
const SYNCHRONOUS_METHOD_NAMES = ['getFileUri'];

/** Returns services whose asynchronous file, network and storage calls go through `interceptCall`. */
export function interceptIoCalls(services: Services, interceptCall: CallInterceptor): Services {
  const interceptedServices = IO_SERVICE_NAMES.map(serviceName => {
    const service = new Proxy(services[serviceName], {
      get(target, memberName: string) {
        const member: unknown = Reflect.get(target, memberName);
        if (typeof member !== 'function' || SYNCHRONOUS_METHOD_NAMES.includes(memberName))
          return member;
        return (...parameters: unknown[]) =>
          interceptCall(`${serviceName}.${memberName}`, () => member.apply(target, parameters));
      },
    });
    return [serviceName, service];
  });
  return { ...services, ...Object.fromEntries(interceptedServices) };
}

export interface AppProcess {
  services: Services;
  /** Acts as a force-quit: transfers end, and no later I/O call runs or settles. */
  killProcess(): void;
}

export function startAppProcess(deviceServices: Services): AppProcess {
  const lifetime = new AbortController();
  const blockIfKilled = (): Promise<void> =>
    new Promise(resolve => !lifetime.signal.aborted && resolve());

  const abortableServices: Services = {
    ...deviceServices,
    fileTransfer: {
      downloadToFile: request =>
        deviceServices.fileTransfer.downloadToFile({
          ...request,
          signal: AbortSignal.any([request.signal, lifetime.signal]),
        }),
    },
  };

  return {
    services: interceptIoCalls(abortableServices, (_callName, runCall) =>
      lifetime.signal.aborted ? blockIfKilled() : runCall().finally(blockIfKilled),
    ),
    killProcess: () => lifetime.abort(),
  };
}
