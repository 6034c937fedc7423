import dayjs from 'dayjs';

import {
  getDifference,
  getReceivedQuantity,
  getStatus,
  STATUS_LABELS,
} from '../requisition/deliveries';
import { listOrderedLines, type OrderedLine } from '../requisition/orders';
import type { Requisition } from '../requisition/schema';
import { ITEM_COLUMNS, type LineColumn, listHeaderValues } from './sheetContent';
import { buildFormWorkbook } from './workbook';

type ReceiptColumn = LineColumn<OrderedLine>;

function createNumberColumn(heading: string, getValue: ReceiptColumn['getValue']): ReceiptColumn {
  return { heading, width: 14, alignment: 'right', getValue };
}

function formatDetails({ maker, partNumber, remark }: OrderedLine): string {
  return [maker, partNumber, remark].filter(Boolean).join('; ');
}

function listReceiptColumns(lines: OrderedLine[], deliveryTimes: string[]): ReceiptColumn[] {
  const detailsColumn: ReceiptColumn = {
    heading: 'Details',
    width: 27,
    alignment: 'left',
    getValue: formatDetails,
  };
  const deliveryColumns = deliveryTimes.map((time, index) =>
    createNumberColumn(
      `Received\n${dayjs(time).format('DD MMM YYYY')}`,
      line => line.receivedQuantities[index] ?? null,
    ),
  );
  return [
    ...ITEM_COLUMNS,
    ...(lines.some(formatDetails) ? [detailsColumn] : []),
    createNumberColumn('Ordered', line => line.quantity),
    ...deliveryColumns,
    ...(deliveryTimes.length === 1
      ? []
      : [createNumberColumn('Total received', getReceivedQuantity)]),
    createNumberColumn('Difference', line => getDifference(line) || null),
    { heading: 'Note', width: 27, alignment: 'left', getValue: line => line.note },
  ];
}

/** Returns the bytes of the .xlsx file that compares the deliveries with the order. */
export function buildReceiptWorkbook(
  requisition: Requisition,
  exportedAt: Date,
  notice: string | null,
): Promise<Uint8Array> {
  const { header, deliveryTimes } = requisition;
  const lines = listOrderedLines(requisition);
  return buildFormWorkbook({
    title: 'Receipt',
    header,
    headerValues: [
      ...listHeaderValues(header, exportedAt),
      { label: 'Status', value: STATUS_LABELS[getStatus(requisition)] },
    ],
    columns: listReceiptColumns(lines, deliveryTimes),
    lines,
    signatories: [{ label: 'Received by', value: '' }],
    exportedAt,
    notice,
  });
}
