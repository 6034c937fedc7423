import {
  createSheetJsFile,
  createTextFile,
  createWorkbookFile,
  editWorkbookPart,
  FIRST_SHEET_PATH,
} from '@test/factories/spreadsheets';

import { readFileContent } from '../fileContent';
import { REQUISITION_LIMITS } from '../limits';
import { loadSheetJs } from './sheetJs';
import { PARTLY_STRUCK_WARNING } from './sheetStyles';

const ROWS = [['Hook', 3]];

function readContent(file) {
  return readFileContent(file, { limits: REQUISITION_LIMITS });
}

function readFirstRow(file) {
  return readContent(file).sheets[0].rows[0];
}

describe('an .xlsx file', () => {
  it.each([
    ['<strike/>', true],
    ['<strike></strike>', true],
    ['<strike val="true"/>', true],
    ['<strike val="0"/>', undefined],
    ['<strike val="false"/>', undefined],
  ])('with the font property %s has isStruck %s', async (strikeXml, isStruck) => {
    const struckFile = await createWorkbookFile({ Stores: ROWS }, workbook => {
      workbook.worksheets[0].getRow(1).font = { strike: true };
    });
    const file = editWorkbookPart(struckFile, 'xl/styles.xml', xml =>
      xml.replace('<strike/>', strikeXml),
    );

    expect(readFirstRow(file).isStruck).toBe(isStruck);
  });

  it("ignores a run that has its cell's struck font", async () => {
    const richText = [{ text: '5' }, { text: ' 100', font: { size: 11 } }];
    const file = await createWorkbookFile({ Stores: [[{ richText }]] }, workbook => {
      workbook.worksheets[0].getCell('A1').font = { strike: true };
    });

    expect(readFirstRow(file).cells).toEqual([{ text: '100' }]);
  });

  it('ignores a struck run of an inline string', async () => {
    const cellXml =
      '<c t="inlineStr"><is><r><rPr><strike/></rPr><t>5</t></r><r><t>100</t></r></is></c>';
    const file = editWorkbookPart(
      await createWorkbookFile({ Stores: [[1]] }),
      FIRST_SHEET_PATH,
      xml => xml.replace(/<c .*<\/c>/, cellXml),
    );

    expect(readFirstRow(file).cells).toEqual([{ text: '100' }]);
  });
});

describe('an .xls file', () => {
  const FONT_RECORD_TYPE = 0x31;
  const CODE_PAGE_RECORD_TYPE = 0x42;
  const FILE_PASS_RECORD_TYPE = 0x2f;

  function editStream(file, editBytes) {
    const { CFB } = loadSheetJs();
    const container = CFB.read(Buffer.from(file), { type: 'buffer' });
    const { name, content } = CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
    CFB.utils.cfb_add(container, `/${name}`, editBytes(Buffer.from(content)));
    return new Uint8Array(CFB.write(container, { type: 'buffer' }));
  }

  /** Sets two bytes in each record of `recordType`. `fieldOffset` counts from the record's header. */
  function editRecords(file, recordType, fieldOffset, value) {
    return editStream(file, bytes => {
      for (let offset = 0; offset < bytes.length; offset += 4 + bytes.readUInt16LE(offset + 2)) {
        if (bytes.readUInt16LE(offset) === recordType)
          bytes.writeUInt16LE(value, offset + fieldOffset);
      }
      return bytes;
    });
  }

  it('marks a hidden row', () => {
    const hiddenRowRecord = Buffer.from('08021000000000000200ff000000000020010000', 'hex');
    const file = editStream(createSheetJsFile('xls', ROWS), bytes =>
      // The last four bytes are the sheet's EOF record.
      Buffer.concat([bytes.subarray(0, -4), hiddenRowRecord, bytes.subarray(-4)]),
    );

    expect(readFirstRow(file).isHidden).toBe(true);
  });

  it('marks a struck row', () => {
    const file = editRecords(createSheetJsFile('xls', ROWS), FONT_RECORD_TYPE, 6, 0x08);

    expect(readFirstRow(file).isStruck).toBe(true);
  });

  it('of Excel 95 is decoded with its code page', () => {
    const westernFile = editStream(createSheetJsFile('biff5', [['???']]), bytes =>
      Buffer.from(bytes.toString('latin1').replace('???', '\xcb\xf3\xea'), 'latin1'),
    );
    const file = editRecords(westernFile, CODE_PAGE_RECORD_TYPE, 4, 1251);

    expect(readFirstRow(file).cells).toEqual([{ text: 'Лук' }]);
  });

  it('is rejected if it has a password', () => {
    const file = editRecords(
      createSheetJsFile('biff5', ROWS),
      FONT_RECORD_TYPE,
      0,
      FILE_PASS_RECORD_TYPE,
    );

    expect(() => readContent(file)).toThrow('The file has a password');
  });
});

describe('an .ods file', () => {
  const STRIKE_XML = '<style:text-properties style:text-line-through-style="solid"/>';

  function createOdsFile(pattern, replacement, propertiesXml = '') {
    return editWorkbookPart(createSheetJsFile('ods', ROWS), 'content.xml', xml =>
      xml
        .replace(
          '</office:automatic-styles>',
          `<style:style style:name="s">${propertiesXml}</style:style>$&`,
        )
        .replace(pattern, replacement),
    );
  }

  it.each(['collapse', 'filter'])('marks a row with the visibility %s as hidden', visibility => {
    const file = createOdsFile('<table:table-row', `$& table:visibility="${visibility}"`);

    expect(readFirstRow(file).isHidden).toBe(true);
  });

  it('marks a struck row', () => {
    const file = createOdsFile(/<table:table-cell/g, '$& table:style-name="s"', STRIKE_XML);

    expect(readFirstRow(file).isStruck).toBe(true);
  });

  it('marks a hidden sheet', () => {
    const file = createOdsFile(
      'table:style-name="ta1"',
      'table:style-name="s"',
      '<style:table-properties table:display="false"/>',
    );

    expect(readContent(file).sheets).toMatchObject([{ isHidden: true }]);
  });

  it('ignores a partly struck number, with a warning', () => {
    const file = createOdsFile(
      'Hook',
      '<text:span text:style-name="s">5</text:span>100',
      STRIKE_XML,
    );

    expect(readContent(file)).toMatchObject({
      sheets: [{ rows: [{ cells: [{ text: '' }, { text: '3' }] }] }],
      warnings: [PARTLY_STRUCK_WARNING],
    });
  });

  it('is rejected if one cell is repeated past the limit', () => {
    const file = createOdsFile('<table:table-row', '$& table:number-rows-repeated="1048576"');

    expect(() => readContent(file)).toThrow('cells, which is the limit');
  });
});

describe('an HTML table', () => {
  it.each([
    ['<tr style="display:none"><td>Hook', { isHidden: true, cells: [{ text: 'Hook' }] }],
    ['<tr><td><s>Hook</s><td style="text-decoration: line-through">3', { isStruck: true }],
    ['<tr><td><del>5</del> 100', { cells: [{ text: '100' }] }],
    ['<tr><td>Bow <b>shackle</b><br>&Oslash;16&#176;', { cells: [{ text: 'Bow shackle\nØ16°' }] }],
  ])('reads the row %s', (rowHtml, expectedRow) => {
    expect(readFirstRow(createTextFile(`<table>${rowHtml}</table>`))).toMatchObject(expectedRow);
  });

  it('keeps the columns beside a spanning cell', () => {
    const file = createTextFile('<table><tr><td rowspan=2 colspan=2>Hook<td>1<tr><td>2</table>');

    expect(readContent(file).sheets[0].rows[1].cells).toMatchObject([
      { text: 'Hook' },
      { text: '' },
      { text: '2' },
    ]);
  });

  it('gives a warning if a style sheet may strike rows through', () => {
    const file = createTextFile(
      '<style>.old { text-decoration: line-through }</style><table></table>',
    );

    expect(readContent(file).warnings).toEqual([expect.stringContaining('struck-through rows')]);
  });
});
