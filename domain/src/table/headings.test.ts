import { matchHeading } from './headings';

describe.each([
  [
    'code',
    [
      'IMPA',
      'IMPA No.',
      'IMPA/ISSA',
      'ISSA / IMPA code',
      'Item Code',
      'I.M.P.A. #',
      'impa_code',
      'IMPA编号 IMPA Code',
      'Code (IMPA)',
    ],
  ],
  ['name', ['Item Name', 'NAME', 'Name & Specification', 'Item']],
  [
    'description',
    ['Description', 'Particulars', 'Description of goods', 'Description (size, type)'],
  ],
  [
    'quantity',
    [
      'Qty',
      'Qtty',
      "Q'ty Req.",
      'Q’TY',
      'Requested Quantity',
      'Qty\nrequired',
      'Qty (kg)',
      'Qty required (3 months)',
      'Qty requested by vessel',
      'Qty 数量',
    ],
  ],
  ['detail', ['Size', 'Size (mm)', 'Colour', 'Model']],
  ['unit', ['Unit', 'UOM', 'U/M', 'Unit of measure']],
  [
    'remainingOnBoard',
    ['ROB', 'R.O.B', 'On Board', 'Qty on board', 'Balance on board', 'Qty (ROB)', 'Stock'],
  ],
  ['maker', ['Maker', 'Manufacturer']],
  ['partNumber', ['P/N', 'Part No.', "Maker's ref"]],
  ['remark', ['Remarks', 'Comments', 'Remarks / Reason']],
])('the %s column', (field, headings) => {
  it.each(headings)('can be headed %j', heading => {
    expect(matchHeading(heading)?.field).toBe(field);
  });
});

it.each([
  "Q'ty App.",
  'Approved Quantity',
  'Qty (approved)',
  'Qty supplied',
  'Last order qty',
  'Min. stock',
  'Unit price',
  'Stock (minimum)',
  'Qty / box',
  'ISSA code',
  'IMPA 232908',
])('does not read a column headed %j', heading => {
  expect(matchHeading(heading)).toBeNull();
});
