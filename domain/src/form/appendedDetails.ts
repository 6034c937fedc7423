import type { LineContent } from '../requisition/schema';
import type { FormField } from './fields';

type LineDetails = Pick<LineContent, 'remainingOnBoard' | 'maker' | 'partNumber' | 'remark'>;

/** Matches what `appendDetails` writes after the code. Only the remark can span lines. */
const DESCRIPTION_WITH_DETAILS =
  /^([^]*?)(?:\nOn board: (\d{1,6}(?:\.\d{1,3})?))?(?:\nMaker: (.+))?(?:\nPart number: (.+))?(?:\nRemark: ([^]+))?$/;

/** Returns a line's description, followed by each of its values that is not in `placedFields`. */
export function appendDetails(line: LineContent, placedFields: Set<FormField>): string {
  const formatDetail = (field: FormField, label: string, value: string | number | null): string => {
    const text = placedFields.has(field) ? '' : String(value ?? '').trim();
    return text && `\n${label} ${text}`;
  };
  return (
    line.nameSnapshot +
    formatDetail('line.code', 'IMPA', line.itemCode) +
    formatDetail('line.remainingOnBoard', 'On board:', line.remainingOnBoard) +
    formatDetail('line.maker', 'Maker:', line.maker) +
    formatDetail('line.partNumber', 'Part number:', line.partNumber) +
    formatDetail('line.remark', 'Remark:', line.remark)
  );
}

/** Reverses `appendDetails`. The code stays in the description, where the import looks for it. */
export function splitAppendedDetails(text: string): LineDetails & { description: string } {
  const match = text.includes('\n') ? DESCRIPTION_WITH_DETAILS.exec(text) : null;
  const [, description = text, stock, maker = '', partNumber = '', remark = ''] = match ?? [];
  return { description, remainingOnBoard: stock ? Number(stock) : null, maker, partNumber, remark };
}
