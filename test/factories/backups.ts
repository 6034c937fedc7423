import { randomUUID } from 'node:crypto';

import type { Backup } from '@forepeak/domain/backup/backupFile';
import type { Requisition } from '@forepeak/domain/requisition/schema';

export function createBackup(requisitions: Requisition[], fields: Partial<Backup> = {}): Backup {
  return {
    id: randomUUID(),
    createdAt: '2027-01-05T08:00:00.000Z',
    settings: { defaultVesselName: '', defaultImoNumber: '' },
    prefersStandardLayout: false,
    favouriteCodes: [],
    requisitions,
    ...fields,
  };
}
