import { act, renderHook } from '@testing-library/react-native';

import { useAsyncResult } from './useAsyncResult';

it('ignores a result that arrives after a newer one', async () => {
  let resolveFirstLoad;
  const { result, rerender } = await renderHook(({ loadData }) => useAsyncResult(loadData), {
    initialProps: { loadData: () => new Promise(resolve => (resolveFirstLoad = resolve)) },
  });

  await rerender({ loadData: async () => 'newer' });
  await act(async () => resolveFirstLoad('older'));

  expect(result.current.data).toBe('newer');
});

function renderFailedLoad() {
  const loadData = jest
    .fn()
    .mockRejectedValueOnce(new Error('read failed'))
    .mockResolvedValue('data');
  return renderHook(() => useAsyncResult(loadData));
}

it('reports a failure', async () => {
  const { result } = await renderFailedLoad();

  expect(result.current.hasFailed).toBe(true);
});

it('recovers from a failure on reload', async () => {
  const { result } = await renderFailedLoad();

  await act(async () => result.current.reloadData());

  expect(result.current).toMatchObject({ data: 'data', hasFailed: false });
});
