import { expect, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestItem } from '@test/factories/items';

import { enterText, pressButton } from './interactions';
import type { TestDevice } from './testDevice';

/** Focuses a field of a quantity sheet, and types `text` over its value, one key at a time. */
export async function typeQuantity(
  fieldLabel: 'Order' | 'On board' | 'Received',
  { name }: Pick<TestItem, 'name'>,
  text: string,
): Promise<void> {
  const label = `${fieldLabel}: ${name}`;
  await fireEvent(await screen.findByLabelText(label), 'focus');
  for (let length = Math.min(1, text.length); length <= text.length; length++) {
    await enterText(label, text.slice(0, length));
  }
}

export async function finishSheet(): Promise<void> {
  await pressButton('Done');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Done' }).length).toBe(0));
}

/** Makes every storage write fail. Returns the function that ends the failure. */
export function failStorageWrites(device: TestDevice): () => void {
  const setItem = jest
    .spyOn(device.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  return () => setItem.mockRestore();
}
