import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

jest.useFakeTimers();

it.each([
  [249, ''],
  [250, 'ro'],
])('%d ms after the last change, returns "%s"', async (elapsedMs, expectedText) => {
  const { result, rerender } = await renderHook(text => useDebouncedValue(text, 250), {
    initialProps: '',
  });
  await rerender('r');
  await act(() => jest.advanceTimersByTime(249));
  await rerender('ro');

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedText);
});
