import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { addCleanupTask } from '@test/support/cleanup';

import { readDeliveredBytes, watchForStall } from './stalledConnections';

const MINUTE_MS = 60_000;

describe('watchForStall', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  function startWatcher(readProgress) {
    const watcher = { readProgress, onStall: jest.fn(), onError: jest.fn() };
    return { ...watcher, stopWatcher: watchForStall(watcher) };
  }

  it('reports a stall within ten minutes', async () => {
    const { onStall } = startWatcher(async () => 1000);

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(onStall).toHaveBeenCalledTimes(1);
  });

  it('reports no stall in ten hours at one byte a minute', async () => {
    const { onStall } = startWatcher(async () => Date.now() / MINUTE_MS);

    await jest.advanceTimersByTimeAsync(600 * MINUTE_MS);

    expect(onStall).not.toHaveBeenCalled();
  });

  it('reports no stall after it is stopped', async () => {
    const { onStall, stopWatcher } = startWatcher(async () => 1000);

    stopWatcher();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(onStall).not.toHaveBeenCalled();
  });

  it('reports a failure to read the progress', async () => {
    const error = new Error('too many open files');
    const { onError } = startWatcher(() => Promise.reject(error));

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

const describeOnLinux = process.platform === 'linux' ? describe : describe.skip;

describeOnLinux('readDeliveredBytes', () => {
  it('excludes the bytes in the send queue of the kernel', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    addCleanupTask(() => server.close());
    await once(server, 'listening');
    const client = connect(server.address().port, '127.0.0.1');
    const [socket] = await once(server, 'connection');
    addCleanupTask(() => [socket, client].forEach(endpoint => endpoint.destroy()));

    socket.write(Buffer.alloc(20_000_000));

    expect(await readDeliveredBytes(socket)).toBeLessThan(20_000_000);
  });
});
