import type { FrameLocator, Locator, Page } from 'playwright-core';

/** Operates the previewed app by its labels, for browser tests, screenshots and benchmarks. */
export interface PhoneDriver {
  getButton(name: string | RegExp): Locator;
  pressButton(name: string | RegExp): Promise<void>;
  enterText(label: string, text: string): Promise<void>;
  openTab(title: 'Catalogue' | 'Search' | 'Cart'): Promise<void>;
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
