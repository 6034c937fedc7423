import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

jest.useFakeTimers();

it('changes only after a pause of the whole delay', async () => {
  const { result, rerender } = await renderHook(text => useDebouncedValue(text, 250), {
    initialProps: '',
  });

  for (const text of ['r', 'ro']) {
    await rerender(text);
    await act(() => jest.advanceTimersByTime(249));
  }
  expect(result.current).toBe('');

  await act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe('ro');
});
