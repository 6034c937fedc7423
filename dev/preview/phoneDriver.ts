import { setTimeout as delay } from 'node:timers/promises';

import type { FrameLocator, Locator, Page } from 'playwright-core';

/** The action sheet ignores taps until it has opened. */
const ACTION_SHEET_DELAY_MS = 1_000;

/** Operates the previewed app by its labels, for browser tests, screenshots and benchmarks. */
export interface PhoneDriver {
  getButton(name: string | RegExp): Locator;
  pressButton(name: string | RegExp): Promise<void>;
  enterText(label: string, text: string): Promise<void>;
  openTab(title: 'Catalogue' | 'Search' | 'Cart'): Promise<void>;
  /** Chooses an option of the action sheet that is opening. */
  chooseAction(label: string): Promise<void>;
  installCatalogue(): Promise<void>;
  searchCatalogue(query: string): Promise<void>;
  /** Searches for `code`, and adds that item through its row's add button. */
  addItem(code: string, quantityText: string): Promise<void>;
}

export function createPhoneDriver(app: Page | FrameLocator): PhoneDriver {
  const driver: PhoneDriver = {
    getButton: name => app.getByRole('button', { name, exact: true }).first(),
    pressButton: name => driver.getButton(name).click(),
    enterText: (label, text) =>
      app.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    openTab: title => app.getByLabel(new RegExp(`^${title} tab`)).click(),
    async chooseAction(label) {
      const option = app.getByRole('dialog').getByRole('button', { name: label, exact: true });
      await option.waitFor();
      await delay(ACTION_SHEET_DELAY_MS);
      await option.click();
    },
    async installCatalogue() {
      await driver.pressButton('Download');
      await app.getByRole('heading', { name: 'Categories' }).waitFor();
    },
    async searchCatalogue(query) {
      await driver.openTab('Search');
      await driver.enterText('Search the catalogue', query);
    },
    async addItem(code, quantityText) {
      await driver.searchCatalogue(code);
      await driver.pressButton(`Add ${code} to cart`);
      await driver.enterText('Quantity', quantityText);
      await driver.pressButton('Add to cart');
    },
  };
  return driver;
}
