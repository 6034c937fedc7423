import fc from 'fast-check';

import { TEST_ITEMS } from '@test/factories/items';
import {
  createTextFile,
  createWorkbookFile,
  editWorkbookPart,
  FIRST_SHEET_PATH,
} from '@test/factories/spreadsheets';
import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';
import { readRequisitionFile } from '@test/support/readRequisition';

import { normalizeCellText } from '../export/cellText';
import { buildWorkbook } from '../export/workbook';
import {
  DEPARTMENTS,
  lineContentSchema,
  PRIORITIES,
  requisitionHeaderSchema,
} from '../requisition/schema';
import { readItemList } from '../table/itemList';
import { TableError } from '../table/tableError';
import { isWholeCountUnit } from '../units';
import { createImportDraft } from './importDraft';
import { checkRequisition } from './report';

const MISLEADING_TEXTS = [
  '=1+1',
  '_x0041_',
  '230410',
  '140',
  '0',
  '-',
  ':',
  '....',
  '#N/A',
  'IMPA',
  'Qty',
  'Unit',
  'Description',
  'Total',
  'Date',
  'Master',
  'Required',
  'Approved',
  'Note',
  'Signature',
  'Port: Santos',
  'Send:',
  'PCS',
  '1,000',
  'a\r\nb',
  '\0',
];

let catalogue;

beforeAll(async () => {
  catalogue = await createInMemoryCatalogueDb(TEST_ITEMS);
});

afterAll(() => catalogue.close());

async function importFile(file) {
  return createImportDraft(await checkRequisition(await readRequisitionFile(file), catalogue));
}

describe('export followed by import', () => {
  const text = fc.oneof(
    fc.constant(''),
    fc.constantFrom(...MISLEADING_TEXTS),
    fc.string({ maxLength: 20 }),
    fc.string({ unit: 'binary', maxLength: 10 }),
  );
  const filledText = text.filter(value => normalizeCellText(value) !== '');
  const header = fc.record({
    vesselName: text,
    reference: text,
    department: fc.constantFrom(...DEPARTMENTS),
    note: text,
    imoNumber: fc.constantFrom('', '1234567'),
    deliveryPort: text,
    requiredByDate: fc.constantFrom(null, '2027-02-03', '2028-02-29', '2027-12-31'),
    priority: fc.constantFrom(null, ...PRIORITIES),
    requestedBy: text,
    approvedBy: text,
  });
  const item = fc.oneof(
    fc.constantFrom(...TEST_ITEMS),
    fc.record({ code: fc.constant(null), name: filledText, unit: filledText }),
  );
  const count = fc.integer({ min: 1, max: 999_999 });
  const line = fc
    .tuple(
      item,
      count,
      fc.option(fc.nat(999_999)),
      fc.record({ remark: text, maker: text, partNumber: text }),
    )
    .map(([{ code, name, unit }, orderedCount, stockCount, texts]) => {
      const divisor = isWholeCountUnit(normalizeCellText(unit)) ? 1 : 1000;
      return {
        itemCode: code,
        nameSnapshot: name,
        unitSnapshot: unit,
        quantity: orderedCount / divisor,
        remainingOnBoard: stockCount && stockCount / divisor,
        ...texts,
      };
    });
  const lines = fc.uniqueArray(line, {
    minLength: 1,
    maxLength: 6,
    selector: value => value.itemCode ?? value,
  });

  function getFilledFields(record) {
    const entries = Object.entries(record).map(([field, value]) => [
      field,
      typeof value === 'string' ? normalizeCellText(value) : value,
    ]);
    return Object.fromEntries(entries.filter(([, value]) => value !== '' && value !== null));
  }

  it('preserves every field', async () => {
    await fc.assert(
      fc.asyncProperty(fc.record({ header, lines }), async content => {
        const draft = await importFile(
          await buildWorkbook({ ...content, exportedAt: new Date(2027, 1, 3), notice: null }),
        );

        expect(draft.header).toEqual(getFilledFields(content.header));
        expect(draft.lines.map(getFilledFields)).toEqual(content.lines.map(getFilledFields));
      }),
      { numRuns: 50 },
    );
  });
});

describe('any input gives a valid draft or a TableError', () => {
  function ignoreTableError(error) {
    if (!(error instanceof TableError)) throw error;
  }

  async function expectNoCrash(file) {
    await readItemList(file).catch(ignoreTableError);
    const draft = await importFile(file).catch(ignoreTableError);

    expect(requisitionHeaderSchema.partial().safeParse(draft?.header ?? {}).error).toBeUndefined();
    expect(lineContentSchema.array().safeParse(draft?.lines ?? []).error).toBeUndefined();
  }

  it('holds for random bytes', async () => {
    await fc.assert(fc.asyncProperty(fc.uint8Array(), file => expectNoCrash(file)));
  });

  it('holds for random tables', async () => {
    const cell = fc.oneof(
      fc.constantFrom('', ...MISLEADING_TEXTS.slice(0, -1)),
      fc.string({ maxLength: 4 }),
      fc.double().map(String),
    );
    const row = fc
      .tuple(fc.array(cell, { maxLength: 5 }), fc.constantFrom(';', ';', '\t', ' '))
      .map(([cells, separator]) => cells.join(separator));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('', 'IMPA;Qty;Description;Unit;ROB'),
        fc.array(row),
        (headerRow, rows) => expectNoCrash(createTextFile(headerRow, ...rows)),
      ),
      { numRuns: 500 },
    );
  });

  it('holds for a workbook with corrupt XML', async () => {
    const file = await createWorkbookFile({
      Deck: [
        ['IMPA', 'Name', 'Unit', 'Qty'],
        [230410, 'Shackle', 'PCS', 4],
      ],
    });
    const partPath = fc.constantFrom(FIRST_SHEET_PATH, 'xl/workbook.xml', 'xl/sharedStrings.xml');
    await fc.assert(
      fc.asyncProperty(partPath, fc.nat(), fc.string({ maxLength: 3 }), (path, position, text) =>
        expectNoCrash(
          editWorkbookPart(
            file,
            path,
            xml =>
              xml.slice(0, position % xml.length) + text + xml.slice((position % xml.length) + 1),
          ),
        ),
      ),
    );
  });
});
