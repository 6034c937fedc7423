import { ActionSheetIOS } from 'react-native';
import { screen } from '@testing-library/react-native';

import { GLOVES, SHACKLE } from '@test/factories/items';
import { createLine, createLines, createTestRequisition } from '@test/factories/requisitions';
import {
  chooseAction,
  doubleTap,
  pressButton,
  readActionSheetText,
} from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { addItem, listItemRowLabels } from '@test/support/userFlows';

import {
  goBack,
  HEADINGS,
  importReport,
  launchOnCart,
  launchWithReport,
  listGroupCounts,
  loadStoredCart,
  openReport,
  pickFile,
} from './importFlows';

const SHACKLE_ROW = '230410,Shackle,PCS,4';
const UNKNOWN_CODE_ROW = '230499,Bow shackle 22 mm,PCS,6';

describe('saving a new requisition', () => {
  it('makes it the cart', async () => {
    await openReport(await launchOnCart([createLine(GLOVES)]), [SHACKLE_ROW]);

    await importReport('New requisition');

    expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 4 PCS`]);
  });

  it('replaces a cart that was never used', async () => {
    await launchWithReport(SHACKLE_ROW);

    await importReport('New requisition');
    await addItem(GLOVES, '2');

    expect(screen.getByText('Added 2 PRS to the cart')).toBeOnTheScreen();
  });

  it('keeps the previous cart among the requisitions', async () => {
    const { device } = await launchWithCart(
      createTestRequisition([createLine(GLOVES)], { reference: '013/2027' }),
    );
    await openReport(device, [SHACKLE_ROW]);

    await importReport('New requisition');
    await pressButton('Requisitions');

    expect(await screen.findByText(/013\/2027/)).toBeOnTheScreen();
  });
});

describe('adding to the cart', () => {
  it('adds to the quantity of an item that is already there', async () => {
    await openReport(await launchOnCart([createLine(SHACKLE, { quantity: 3 })]), [SHACKLE_ROW]);

    await importReport();

    expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 7 PCS`]);
  });

  it('warns that existing quantities will increase', async () => {
    await openReport(await launchOnCart([createLine(SHACKLE)]), [SHACKLE_ROW]);

    await pressButton('Import 1 line');

    expect(await readActionSheetText()).toContain('raises the quantity of 1 item already there');
  });

  it('names the cart when there are several requisitions', async () => {
    const cart = createTestRequisition([], { reference: '014/2027' });
    const { device } = await launchWithCart(cart, createTestRequisition());
    await openReport(device, [SHACKLE_ROW]);

    await pressButton('Import 1 line');

    expect(await readActionSheetText()).toContain('The cart is 014/2027 (Deck).');
  });

  it('imports once on a double tap', async () => {
    await launchWithReport(SHACKLE_ROW);
    const showActionSheet = jest.mocked(ActionSheetIOS.showActionSheetWithOptions).mockClear();

    await doubleTap('Import 1 line');
    await chooseAction('Add to cart');
    await screen.findByRole('button', { name: 'Export to Excel' });

    expect(showActionSheet).toHaveBeenCalledTimes(1);
    expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 4 PCS`]);
  });

  it.each([
    ['it would pass 999 lines', createLines(998), /at most 999 lines.*start a new requisition/],
    [
      'it has the item in another unit',
      [createLine(SHACKLE, { unitSnapshot: 'BOX' })],
      /230410 in another unit \(BOX\)\. Update that line/,
    ],
    [
      'a sum would be too large',
      [createLine(SHACKLE, { quantity: 999_999 })],
      /230410.*999,999.*new requisition/,
    ],
  ])('adds nothing and says why if %s', async (_, cartLines, expectedMessage) => {
    const device = await launchOnCart(cartLines);
    await openReport(device, ['190210,Gloves,PRS,12', SHACKLE_ROW]);

    await pressButton('Import 2 lines');
    await chooseAction('Add to cart');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect((await loadStoredCart(device)).lines).toEqual(cartLines);
  });
});

describe("the file's header", () => {
  const content = [
    'Vessel:,MV Example',
    'Reference:,014/2027',
    'Delivery port:,Santos',
    HEADINGS,
    SHACKLE_ROW,
  ].join('\n');

  it('is copied to an unused cart', async () => {
    const device = await launchOnCart();
    await pickFile(device, content);

    await importReport('Add to cart');

    expect((await loadStoredCart(device)).header).toMatchObject({
      vesselName: 'MV Example',
      reference: '014/2027',
      deliveryPort: 'Santos',
    });
  });

  it('is named as not copied where it differs from that of a used cart', async () => {
    const { device } = await launchWithCart(
      createTestRequisition([createLine(GLOVES)], { vesselName: 'MV Example' }),
    );
    await pickFile(device, content);

    await pressButton('Import 1 line');

    expect(await readActionSheetText()).toContain(
      'does not copy: Ref. 014/2027 · Delivery at Santos.',
    );
  });
});

describe('before an import', () => {
  it.each([
    ['unfixed lines', [SHACKLE_ROW, UNKNOWN_CODE_ROW], '1 line not yet fixed will be left out.'],
    [
      'a row that may be an item',
      [SHACKLE_ROW, '', ',wire brush'],
      '1 row that may order an item will be left out.',
    ],
    [
      'text that is too long',
      [`${SHACKLE_ROW},${'x'.repeat(201)}`],
      'Row 2: the remark is shortened to 200 characters.',
    ],
    [
      'lines past the limit',
      Array(1001).fill(',Pump seal kit,SET,1'),
      '2 lines past the first 999 will be left out.',
    ],
  ])('warns of %s', async (_, rows, expectedText) => {
    await launchWithReport(...rows);

    await pressButton(/^Import \d/);

    expect(await readActionSheetText()).toContain(expectedText);
  });

  it('disables the button while no line is importable', async () => {
    await launchWithReport('210330,Rope,COIL,2');

    expect(screen.getByRole('button', { name: 'No line is ready' })).toBeDisabled();
  });

  it('stores nothing, whatever is fixed', async () => {
    const device = await launchOnCart([createLine(GLOVES)]);
    const initialValues = new Map(device.storedValues);

    await openReport(device, [UNKNOWN_CODE_ROW]);
    await pressButton(/^Use 230411/);
    await pressButton('Import 1 line');
    await chooseAction('Cancel');

    expect(device.storedValues).toEqual(initialValues);
  });
});

describe('leaving the report', () => {
  it('does not ask if nothing was fixed', async () => {
    await launchWithReport(SHACKLE_ROW);

    await goBack();

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });

  it('keeps the fixes if the user stays', async () => {
    await launchWithReport(UNKNOWN_CODE_ROW);
    await pressButton(/^Use 230411/);

    await goBack();
    await chooseAction('Keep editing');

    expect(listGroupCounts()).toEqual(['OK: 1']);
  });

  it('hides Undo when the fixes are discarded', async () => {
    await launchWithReport(UNKNOWN_CODE_ROW);
    await pressButton(/^Use 230411/);

    await goBack();
    await chooseAction('Discard changes');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Undo' }).length).toBe(0);
  });
});
