import { formatCode } from '@forepeak/domain/codes';
import type { WorkbookContent } from '@forepeak/domain/export/workbook';
import { EMPTY_LINE_DETAILS } from '@forepeak/domain/requisition/lines';
import type { LineContent, RequisitionHeader } from '@forepeak/domain/requisition/schema';

const FIRST_CODE_NUMBER = 101;

const HEADER: RequisitionHeader = {
  vesselName: 'MV Example',
  reference: 'EXAMPLE-001',
  department: 'engine',
  note: 'These lines are examples. Their codes are invented and not for ordering.',
  imoNumber: '1234567',
  deliveryPort: 'Rotterdam',
  requiredByDate: '2027-03-15',
  priority: 'urgent',
  requestedBy: 'Second Engineer',
  approvedBy: 'Master',
};

/** They show a decimal quantity, a long name, and every optional value. */
const LINES = [
  { nameSnapshot: 'Onions, red, fresh', unitSnapshot: 'KG', quantity: 12.5 },
  {
    nameSnapshot:
      'Globe valve, cast steel body with stainless steel trim, flanged ends, bolted bonnet, rising stem, with class certificate, PN40, DN100',
    unitSnapshot: 'PCS',
    quantity: 2,
  },
  {
    nameSnapshot: 'Pump seal kit',
    unitSnapshot: 'SET',
    quantity: 3,
    remark: 'For the ballast pump',
    remainingOnBoard: 1,
    maker: 'Example Pumps',
    partNumber: '00-4471',
  },
];

/** Returns a requisition in which every field is filled. */
export function createExampleContent(lineCount = LINES.length): WorkbookContent {
  const lines: LineContent[] = Array.from({ length: lineCount }, () => LINES)
    .flat()
    .slice(0, lineCount)
    .map((line, index) => ({
      ...EMPTY_LINE_DETAILS,
      ...line,
      itemCode: formatCode(FIRST_CODE_NUMBER + index),
    }));
  return { header: HEADER, lines, exportedAt: new Date(), notice: 'The notice of the catalogue' };
}
