import { setImmediate } from 'node:timers/promises';

import { netInfoModule } from '@test/native/fakeNativeModules';

import { createConnectivity } from './connectivity';

async function readConnectionState(nativeState) {
  netInfoModule.getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  await setImmediate();
  unsubscribe();
  return listener.mock.lastCall[0];
}

it.each([
  [{ type: 'wifi', isConnected: true }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: false }, true],
])('reports the native state %j as %s', async (nativeState, expected) => {
  expect(await readConnectionState(nativeState)).toBe(expected);
});

it('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await readConnectionState({ type: 'wifi', isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});
