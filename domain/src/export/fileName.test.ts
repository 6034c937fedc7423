import fc from 'fast-check';

import { getExportFileName, parseExportFileName } from './fileName';

const EXPORTED_AT = new Date(2027, 1, 3, 9, 5);

it.each([
  ['D-14', 'D-14'],
  ['', 'untitled'],
  ['  ', 'untitled'],
  ['001/2027', '001-2027'],
  ['a\\b:c*?"<>|#%', 'a-b-c--------'],
  ['甲板 1', '甲板 1'],
])('writes the reference %j as %j', (reference, expected) => {
  expect(getExportFileName(reference, EXPORTED_AT, [])).toBe(
    `Requisition_${expected}_20270203-0905.xlsx`,
  );
});

it('avoids existing names in any letter case', () => {
  const existingFileNames = [
    'Requisition_d1_20270203-0905.xlsx',
    'Requisition_D1_20270203-0905_2.xlsx',
  ];

  expect(getExportFileName('D1', EXPORTED_AT, existingFileNames)).toBe(
    'Requisition_D1_20270203-0905_3.xlsx',
  );
});

it('parses the parts of a name', () => {
  expect(parseExportFileName('Requisition_A_1_20270203-0905_2.xlsx')).toEqual({
    isReceipt: false,
    reference: 'A_1',
    exportedAt: EXPORTED_AT,
    copyNumber: 2,
  });
});

it.each(['notes.xlsx', 'Requisition_A_20271340-0905.xlsx', 'Requisition_A_20270203-0905.xlsx.tmp'])(
  'does not parse %s',
  fileName => {
    expect(parseExportFileName(fileName)).toBeNull();
  },
);

it('parses the name of any reference', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 30 }), reference => {
      const fileName = getExportFileName(reference, EXPORTED_AT, []);

      expect(parseExportFileName(fileName)).toMatchObject({
        exportedAt: EXPORTED_AT,
        copyNumber: 1,
      });
    }),
  );
});
