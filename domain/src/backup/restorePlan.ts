import { v5 as deriveUuid } from 'uuid';

import { type Requisition, requisitionSchema } from '../requisition/schema';
import { getOriginalId } from '../requisition/shortages';
import type { Backup } from './backupFile';

export interface DeviceData extends Omit<Backup, 'id' | 'createdAt'> {
  /** Ids of stored requisitions that cannot be parsed. They are not overwritten either. */
  unreadableIds: string[];
}

/** What a restore adds. It never changes or removes anything that the device has. */
export interface RestorePlan {
  newRequisitions: Requisition[];
  /** The backup's version of each requisition that differs on the device, with an id of its own. */
  copies: Requisition[];
  /** The number of the backup's requisitions that the device already has. */
  presentCount: number;
  favouriteCodes: string[];
  /** Null if the device keeps its own. */
  settings: Backup['settings'] | null;
  /** True if the backup has the standard layout chosen, and the device has the default. */
  setsStandardLayout: boolean;
}

/** The fields that hold a user's work. Parsing also puts their keys in one order. */
const contentSchema = requisitionSchema.pick({
  header: true,
  lines: true,
  exportedAt: true,
  orders: true,
  deliveryTimes: true,
});

function hasEqualContent(first: Requisition, second: Requisition): boolean {
  return (
    getOriginalId(first) === getOriginalId(second) &&
    JSON.stringify(contentSchema.parse(first)) === JSON.stringify(contentSchema.parse(second))
  );
}

function hasVessel({ defaultVesselName, defaultImoNumber }: Backup['settings']): boolean {
  return defaultVesselName !== '' || defaultImoNumber !== '';
}

export function planRestore(backup: Backup, device: DeviceData): RestorePlan {
  const usedIds = new Set([...device.unreadableIds, ...device.requisitions.map(({ id }) => id)]);
  const deviceCodes = new Set(device.favouriteCodes);
  const plan: RestorePlan = {
    newRequisitions: [],
    copies: [],
    presentCount: 0,
    favouriteCodes: [...new Set(backup.favouriteCodes)].filter(code => !deviceCodes.has(code)),
    settings: hasVessel(backup.settings) && !hasVessel(device.settings) ? backup.settings : null,
    setsStandardLayout: backup.prefersStandardLayout && !device.prefersStandardLayout,
  };

  for (const requisition of backup.requisitions) {
    const restoreKey = deriveUuid(requisition.id, backup.id);
    const isPresent = device.requisitions.some(
      stored => stored.restoreKey === restoreKey || hasEqualContent(stored, requisition),
    );
    if (isPresent) {
      plan.presentCount += 1;
      continue;
    }

    let { id } = requisition;
    while (usedIds.has(id)) id = deriveUuid(id, restoreKey);
    usedIds.add(id);
    if (id === requisition.id) plan.newRequisitions.push({ ...requisition, restoreKey });
    else
      plan.copies.push({ ...requisition, id, originalId: getOriginalId(requisition), restoreKey });
  }
  return plan;
}
