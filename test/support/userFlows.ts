import { readFile } from 'node:fs/promises';

import { StyleSheet, type ViewStyle } from 'react-native';
import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import type { TestItem } from '@test/factories/items';

import { enterText, openTab, pressButton } from './interactions';
import { readWorkbookRows } from './readWorkbook';
import type { TestDevice } from './testDevice';

/** Matches the accessibility label of a row whose first text is `title`. */
export function matchRow(title: string): RegExp {
  return new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}, `);
}

/** FlashList recycles its cells and positions them absolutely, so tree order is not screen order. */
function getCellOffset(element: TestInstance | null): number {
  if (!element) return 0;
  const { top } = StyleSheet.flatten<ViewStyle>(element.props.style) ?? {};
  return typeof top === 'number' ? top : getCellOffset(element.parent);
}

/** Returns the labels of the visible rows that show an item or a cart line, from the top. */
export function listItemRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/, (\d{6}|No IMPA code), /)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(row => row.props.accessibilityLabel);
}

export function listVisibleCodes(): (string | undefined)[] {
  return listItemRowLabels().map(label => /\d{6}/.exec(label)?.[0]);
}

export async function searchCatalogue(query: string): Promise<void> {
  await openTab('Search');
  await enterText('Search the catalogue', query);
}

export async function openItem(item: TestItem): Promise<void> {
  await searchCatalogue(item.code);
  await pressButton(matchRow(item.name));
  await screen.findByRole('heading', { name: item.name });
}

/** Adds an item through the add button of its search result. */
export async function addItem(item: TestItem, quantityText: string): Promise<void> {
  await searchCatalogue(item.code);
  await pressButton(`Add ${item.code} to cart`);
  await enterText('Quantity', quantityText);
  await pressButton('Add to cart');
}

/** Fills the open form's fields by label, saves it, and waits until it has closed. */
export async function saveForm(fieldTexts: Record<string, string> = {}): Promise<void> {
  for (const [label, text] of Object.entries(fieldTexts)) await enterText(label, text);
  await pressButton('Save');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Save' }).length).toBe(0));
}

/** Exports the cart that is on screen, and returns the rows of the workbook that is shared. */
export async function exportCart(device: TestDevice): Promise<unknown[][]> {
  const sharedFileCount = device.sharedFiles.length;
  await pressButton('Export to Excel');
  const { filePath } = await waitFor(() => {
    const sharedFile = device.sharedFiles[sharedFileCount];
    if (!sharedFile) throw new Error('no file was shared');
    return sharedFile;
  });
  return readWorkbookRows(await readFile(filePath));
}
