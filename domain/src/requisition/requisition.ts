import { createTextFilter } from '../search/textFilter';
import { areUnitsEqual } from '../units';
import type { ItemLookup } from './lines';
import type { CartLine, ItemText, LineContent, Requisition, RequisitionHeader } from './schema';

export const EMPTY_HEADER: RequisitionHeader = {
  vesselName: '',
  reference: '',
  department: 'deck',
  note: '',
  imoNumber: '',
  deliveryPort: '',
  requiredByDate: null,
  priority: null,
  requestedBy: '',
  approvedBy: '',
};

/** What a new requisition starts with. */
export interface RequisitionDraft {
  header: Partial<RequisitionHeader>;
  lines: LineContent[];
}

export function createRequisition(
  id: string,
  header: Partial<RequisitionHeader>,
  createdAt: string,
): Requisition {
  return {
    id,
    header: { ...EMPTY_HEADER, ...header },
    lines: [],
    lineOrder: 'added',
    updatedAt: createdAt,
    exportedAt: null,
    isChangedSinceExport: false,
    exportSequence: 0,
    orders: [],
    deliveryTimes: [],
    shortageSourceId: null,
    originalId: null,
    restoreKey: null,
  };
}

/** Returns the lines as shown and exported. In code order, non-catalogue lines come last. */
export function sortLines(lines: CartLine[], lineOrder: Requisition['lineOrder']): CartLine[] {
  if (lineOrder === 'added') return lines;
  const catalogueLines = lines.filter(line => line.itemCode !== null);
  catalogueLines.sort((first, second) => Number(first.itemCode) - Number(second.itemCode));
  return [...catalogueLines, ...lines.filter(line => line.itemCode === null)];
}

/** Returns the header fields that stay true from one order to the next. */
export function getReusableFields(header: RequisitionHeader): Partial<RequisitionHeader> {
  const { vesselName, imoNumber, department, note, requestedBy } = header;
  return { vesselName, imoNumber, department, note, requestedBy };
}

/**
 * Returns the draft for ordering `requisition` again, without what was true of the earlier order
 * only. A line takes the catalogue's current name, unless its item is gone or has another unit.
 */
export function createRepeatOrder(
  { header, lines }: Requisition,
  itemLookup: ItemLookup,
): RequisitionDraft {
  return {
    header: getReusableFields(header),
    lines: lines.map(({ id, addedAt, ...line }) => {
      const item = line.itemCode === null ? undefined : itemLookup.get(line.itemCode);
      const nameSnapshot =
        item && areUnitsEqual(item.unit, line.unitSnapshot) ? item.name : line.nameSnapshot;
      return { ...line, nameSnapshot, remainingOnBoard: null };
    }),
  };
}

/**
 * Fills an empty vessel name and IMO number, unless the header already identifies another vessel.
 * Returns `header` itself if there is nothing to fill.
 */
export function applyDefaultVessel(
  header: RequisitionHeader,
  { defaultVesselName, defaultImoNumber }: { defaultVesselName: string; defaultImoNumber: string },
): RequisitionHeader {
  const vesselName = header.vesselName || defaultVesselName;
  const imoNumber = header.imoNumber || defaultImoNumber;
  const isOtherVessel =
    (defaultVesselName !== '' && vesselName.toLowerCase() !== defaultVesselName.toLowerCase()) ||
    (defaultImoNumber !== '' && imoNumber !== defaultImoNumber);
  const isUnchanged = vesselName === header.vesselName && imoNumber === header.imoNumber;
  return isOtherVessel || isUnchanged ? header : { ...header, vesselName, imoNumber };
}

/** Returns the lines whose code or text matches `filterText`. */
export function filterLines<Line extends ItemText>(lines: Line[], filterText: string): Line[] {
  const isMatch = createTextFilter(filterText);
  return lines.filter(line =>
    isMatch(
      line.itemCode,
      [line.nameSnapshot, line.remark, line.maker, line.partNumber].join('; '),
    ),
  );
}
