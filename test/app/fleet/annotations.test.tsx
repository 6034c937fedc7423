import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { GLOVES, ROPE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { enterText, pressButton } from '@test/support/interactions';
import { launchReleaseWithCart } from '@test/support/storedRequisitions';
import { exportCart, openItem, saveForm, searchCatalogue } from '@test/support/userFlows';

import {
  chooseCartCommand,
  importReport,
  listGroupCounts,
  loadStoredCart,
} from '../import/importFlows';

const WARNING = 'Do not order: contains asbestos';
const PTFE_PACKING = { code: '810201', name: 'Gland packing, PTFE, 10 mm', unit: 'MTR' };
const OLD_PACKING = {
  code: '810101',
  name: 'Gland packing, asbestos, 10 mm',
  unit: 'MTR',
  warning: WARNING,
  replacedBy: PTFE_PACKING.code,
};
const OLD_YARN = { ...OLD_PACKING, code: '810110', name: 'Asbestos yarn', unit: 'KG' };
const items = [
  { ...GLOVES, localName: '工作紗手套' },
  { ...ROPE, localName: 'Канат' },
  OLD_PACKING,
  OLD_YARN,
  PTFE_PACKING,
];

async function launchWithLines(...lines) {
  return (await launchReleaseWithCart({ items }, createTestRequisition(lines))).device;
}

async function checkList(text: string) {
  const device = await launchWithLines();
  await chooseCartCommand('Paste a list');
  await enterText('Your list', text);
  await pressButton('Check list');
  return device;
}

describe('a local name', () => {
  it.each([
    ['手套', '工作紗手套'],
    ['КАНАТ', 'Канат'],
  ])('is found by %s, and shown', async (query, localName) => {
    await launchWithLines();

    await searchCatalogue(query);

    expect(await screen.findByText(localName)).toBeOnTheScreen();
  });

  it('is not exported', async () => {
    const device = await launchWithLines(createLine(GLOVES));

    expect((await exportCart(device)).flat().join()).not.toContain('手套');
  });
});

describe('a warning', () => {
  it('is on the item screen', async () => {
    await launchWithLines();

    await openItem(OLD_PACKING);

    expect(screen.getByRole('alert', { name: WARNING })).toBeOnTheScreen();
  });

  it('is on the cart line', async () => {
    await launchWithLines(createLine(OLD_PACKING));

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('keeps a checked line from being OK', async () => {
    await checkList('810101 x 5');

    await screen.findByText(WARNING);
    expect(listGroupCounts()).toEqual(['Warning from the office: 1']);
  });

  it('can be overruled in the check', async () => {
    const device = await checkList('810101 x 5');

    await pressButton(/^Keep 810101/);
    await importReport();

    expect((await loadStoredCart(device)).lines).toMatchObject([
      { itemCode: '810101', quantity: 5 },
    ]);
  });
});

describe('a replacement', () => {
  it('opens from the item screen', async () => {
    await launchWithLines();
    await openItem(OLD_PACKING);

    await pressButton(/^Use 810201/);

    expect(await screen.findByRole('heading', { name: PTFE_PACKING.name })).toBeOnTheScreen();
  });

  it('is added instead from the add sheet', async () => {
    const device = await launchWithLines();
    await searchCatalogue(OLD_PACKING.code);
    await pressButton('Add 810101 to cart');

    await pressButton(/^Use 810201/);
    await pressButton('Add to cart');

    expect((await loadStoredCart(device)).lines).toMatchObject([{ itemCode: '810201' }]);
  });

  it("takes a cart line's quantity and remark, but not its stock", async () => {
    const device = await launchWithLines(
      createLine(OLD_PACKING, { quantity: 5, remark: 'For the fire pump', remainingOnBoard: 2 }),
    );

    await pressButton(/^Use 810201/);

    expect((await loadStoredCart(device)).lines).toMatchObject([
      { itemCode: '810201', quantity: 5, remark: 'For the fire pump', remainingOnBoard: null },
    ]);
  });

  it('restores both lines on Undo after a merge', async () => {
    const lines = [createLine(OLD_PACKING, { quantity: 5 }), createLine(PTFE_PACKING)];
    const device = await launchWithLines(...lines);
    await pressButton(/^Use 810201/);

    await pressButton('Undo');

    expect((await loadStoredCart(device)).lines).toEqual(lines);
  });

  it('asks for the quantity if it has another unit', async () => {
    const device = await launchWithLines(createLine(OLD_YARN, { quantity: 5 }));

    await pressButton(/^Use 810201/);
    await saveForm({ Quantity: '40' });

    expect((await loadStoredCart(device)).lines).toMatchObject([
      { itemCode: '810201', quantity: 40, unitSnapshot: 'MTR' },
    ]);
  });

  it("does not carry the old item's name out of the check", async () => {
    const device = await checkList('810101 asbestos gland packing 10 mm - 5 mtr');

    await pressButton(/^Use 810201/);
    await importReport();

    expect((await loadStoredCart(device)).lines).toMatchObject([
      { itemCode: '810201', quantity: 5, remark: '' },
    ]);
  });

  it('asks in the check if it has another unit', async () => {
    await checkList('810110 x 5');

    await pressButton(/^Use 810201/);

    expect(await screen.findByText("The catalogue's unit is MTR, not KG.")).toBeOnTheScreen();
  });
});
