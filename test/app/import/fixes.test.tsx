import { screen } from '@testing-library/react-native';

import { GLOVES, LARGE_SHACKLE, ROPE, SHACKLE } from '@test/factories/items';
import { chooseAction, enterText, pressButton } from '@test/support/interactions';
import { listItemRowLabels, saveForm } from '@test/support/userFlows';

import { goBack, importReport, launchWithReport, listGroupCounts } from './importFlows';

const UNKNOWN_CODE_ROW = '230499,Bow shackle 22 mm,PCS,6';
const OTHER_UNIT_ROW = '210330,Rope 12 mm,COIL,2';

async function launchWithOpenLine(...rows: string[]) {
  await launchWithReport(...rows);
  await pressButton(/^Row 2, /);
}

async function chooseItemBySearch(query: string, code: string) {
  await pressButton('Search or type a code');
  await enterText('Code, name or size', query);
  await pressButton(new RegExp(`^Use ${code}`));
}

async function expectImportedRows(...expectedLabels: string[]) {
  await importReport();
  expect(listItemRowLabels()).toEqual(expectedLabels);
}

describe('a line with an unknown code', () => {
  it('applies the closest match with one tap in the report', async () => {
    await launchWithReport(UNKNOWN_CODE_ROW);

    await pressButton(/^Use 230411/);

    await expectImportedRows(`${LARGE_SHACKLE.name}, 230411, 6 PCS`);
  });

  it("does not apply the next line's match on a double tap", async () => {
    await launchWithReport(UNKNOWN_CODE_ROW, '190299,Leather work gloves,PRS,12');
    await screen.findByRole('button', { name: /^Use 190210/ });
    const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());

    await pressButton(/^Use 230411/);
    await pressButton(/^Use 190210/);
    clock.mockRestore();

    expect(listGroupCounts()).toEqual(['Unknown code: 1', 'OK: 1']);
  });

  it('applies another of the suggestions', async () => {
    await launchWithOpenLine(UNKNOWN_CODE_ROW);

    await pressButton(/^Use 230410/);

    await expectImportedRows(`${SHACKLE.name}, 230410, 6 PCS, Listed as Bow shackle 22 mm`);
  });

  it.each(['19 02 10', 'gloves'])('applies the item found by "%s"', async query => {
    await launchWithOpenLine('190299,Handschuhe,PAIR,12');

    await chooseItemBySearch(query, GLOVES.code);

    await expectImportedRows(`${GLOVES.name}, 190210, 12 PRS, Listed as Handschuhe`);
  });

  it('is kept as a non-catalogue line, with its code in the remark', async () => {
    await launchWithOpenLine(UNKNOWN_CODE_ROW);

    await pressButton('Keep as non-catalogue item');

    await expectImportedRows('Bow shackle 22 mm, No IMPA code, 6 PCS, Listed as 230499');
  });
});

describe('keeping all unknown codes', () => {
  const rows = [UNKNOWN_CODE_ROW, '230410,Shackle,PCS,4', '190299,Gloves,PRS,12'];

  it('makes them non-catalogue lines, and changes no other line', async () => {
    await launchWithReport(...rows);

    await pressButton('Keep all as non-catalogue items');

    await expectImportedRows(
      'Bow shackle 22 mm, No IMPA code, 6 PCS, Listed as 230499',
      `${SHACKLE.name}, 230410, 4 PCS`,
      'Gloves, No IMPA code, 12 PRS, Listed as 190299',
    );
  });

  it('is undone in one step', async () => {
    await launchWithReport(...rows);
    await pressButton('Keep all as non-catalogue items');

    await pressButton('Undo');

    expect(listGroupCounts()).toEqual(['Unknown code: 2', 'OK: 1']);
  });
});

describe('a line in another unit', () => {
  it("is not saved without a quantity in the catalogue's unit", async () => {
    await launchWithOpenLine(OTHER_UNIT_ROW);

    await pressButton('Save');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
    expect(screen.getByText('Enter a quantity.')).toBeOnTheScreen();
  });

  it("accepts a quantity entered in the catalogue's unit", async () => {
    await launchWithOpenLine(OTHER_UNIT_ROW);

    await saveForm({ Quantity: '440' });

    await expectImportedRows(`${ROPE.name}, 210330, 440 MTR`);
  });

  it("converts to the catalogue's unit when the user confirms the sum", async () => {
    await launchWithOpenLine('210330,Rope 12 mm,FT,100');

    await pressButton('Order 30.48 MTR, 100 FT = 30.48 MTR');

    await expectImportedRows(`${ROPE.name}, 210330, 30.48 MTR`);
  });

  it('keeps its unit as a non-catalogue line', async () => {
    await launchWithOpenLine(OTHER_UNIT_ROW);

    await pressButton('Keep as non-catalogue item');

    await expectImportedRows('Rope 12 mm, No IMPA code, 2 COIL, Listed as 210330');
  });
});

describe('choosing an item with another unit', () => {
  it('asks for the quantity again', async () => {
    await launchWithReport('210399,Polypropylene rope,COIL,2');

    await pressButton(/^Use 210330/);

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('');
  });

  it('restores the line on Cancel', async () => {
    await launchWithReport('210399,Polypropylene rope,COIL,2');
    await pressButton(/^Use 210330/);

    await goBack();

    expect(listGroupCounts()).toEqual(['Unknown code: 1']);
  });

  it('also asks if the file states no unit', async () => {
    await launchWithOpenLine('210330,Rope,,200');

    await chooseItemBySearch(SHACKLE.code, SHACKLE.code);

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('');
  });
});

describe('an incomplete line', () => {
  it('accepts a corrected quantity', async () => {
    await launchWithOpenLine('230410,Shackle,PCS,1.5');

    await saveForm({ Quantity: '2' });

    await expectImportedRows(`${SHACKLE.name}, 230410, 2 PCS`);
  });

  it('accepts the missing unit of a non-catalogue line', async () => {
    await launchWithOpenLine(',Pump seal kit,,1');

    await saveForm({ Unit: 'SET' });

    await expectImportedRows('Pump seal kit, No IMPA code, 1 SET');
  });

  it('keeps a quantity that was typed before the search', async () => {
    await launchWithOpenLine('230410,Shackle,PCS,');
    await enterText('Quantity', '8');

    await chooseItemBySearch(LARGE_SHACKLE.code, LARGE_SHACKLE.code);

    await expectImportedRows(`${LARGE_SHACKLE.name}, 230411, 8 PCS`);
  });

  it('stays unfixed when the typed quantity is discarded', async () => {
    await launchWithOpenLine('230410,Shackle,PCS,');
    await enterText('Quantity', '8');

    await goBack();
    await chooseAction('Discard changes');

    expect(listGroupCounts()).toEqual(['Invalid quantity: 1']);
  });
});

describe('leaving out and undoing', () => {
  it('does not import an omitted line', async () => {
    await launchWithOpenLine('230410,Shackle,PCS,4', '230410,Shackle,PCS,2');

    await pressButton('Do not import');

    await expectImportedRows(`${SHACKLE.name}, 230410, 2 PCS`);
  });

  it("restores an omitted line in the file's order", async () => {
    await launchWithOpenLine('230410,Shackle,PCS,4', '190210,Gloves,PRS,12');
    await pressButton('Do not import');

    await pressButton(/^Put back row 2/);

    await expectImportedRows(`${SHACKLE.name}, 230410, 4 PCS`, `${GLOVES.name}, 190210, 12 PRS`);
  });

  it('undoes the last fix', async () => {
    await launchWithReport(UNKNOWN_CODE_ROW);
    await pressButton(/^Use 230411/);

    await pressButton('Undo');

    expect(listGroupCounts()).toEqual(['Unknown code: 1']);
  });

  it('reverts a changed line to its source values', async () => {
    await launchWithOpenLine('230410,Shackle,PCS,4');
    await saveForm({ Quantity: '9' });
    await pressButton(/^Row 2, .*Changed/);

    await pressButton('Undo my changes');

    await expectImportedRows(`${SHACKLE.name}, 230410, 4 PCS`);
  });
});
