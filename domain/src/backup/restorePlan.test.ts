import fc from 'fast-check';

import { createBackup } from '@test/factories/backups';
import { createTestRequisition } from '@test/factories/requisitions';

import type { Requisition } from '../requisition/schema';
import { getOriginalId } from '../requisition/shortages';
import type { Backup } from './backupFile';
import { type DeviceData, planRestore } from './restorePlan';

const ORIGINALS = Array.from({ length: 4 }, () => createTestRequisition());
const VESSEL = { defaultVesselName: 'Aurora', defaultImoNumber: '' };

function setNote(requisition: Requisition, note: string): Requisition {
  return { ...requisition, header: { ...requisition.header, note } };
}

function createDevice(requisitions: Requisition[], fields: Partial<DeviceData> = {}): DeviceData {
  return { ...createBackup(requisitions), unreadableIds: [], ...fields };
}

function listAdditions(backup: Backup, requisitions: Requisition[]): Requisition[] {
  const { newRequisitions, copies } = planRestore(backup, createDevice(requisitions));
  return [...newRequisitions, ...copies];
}

function getVersionName(requisition: Requisition): string {
  return `${getOriginalId(requisition)} ${requisition.header.note}`;
}

const versionsArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.constantFrom(...ORIGINALS), fc.constantFrom('a', 'b'))
    .map(([original, note]) => setNote(original, note)),
  { selector: requisition => requisition.id },
);

it('holds each version from both sides once, also if the restore was interrupted and repeated', () => {
  fc.assert(
    fc.property(versionsArbitrary, versionsArbitrary, fc.nat(4), (stored, saved, writtenCount) => {
      const backup = createBackup(saved);
      const interrupted = [...stored, ...listAdditions(backup, stored).slice(0, writtenCount)];

      const restored = [...interrupted, ...listAdditions(backup, interrupted)];

      expect(restored.map(getVersionName).sort()).toEqual(
        [...new Set([...stored, ...saved].map(getVersionName))].sort(),
      );
    }),
  );
});

it('never uses an id twice', () => {
  fc.assert(
    fc.property(versionsArbitrary, versionsArbitrary, (stored, saved) => {
      const restored = [...stored, ...listAdditions(createBackup(saved), stored)];

      expect(new Set(restored.map(({ id }) => id)).size).toBe(restored.length);
    }),
  );
});

it('adds nothing the second time, although what it added has been edited', () => {
  fc.assert(
    fc.property(versionsArbitrary, versionsArbitrary, (stored, saved) => {
      const backup = createBackup(saved);
      const edited = listAdditions(backup, stored).map(requisition =>
        setNote(requisition, 'edited'),
      );

      expect(listAdditions(backup, [...stored, ...edited])).toEqual([]);
    }),
  );
});

it('does not overwrite an unreadable requisition', () => {
  const { id } = ORIGINALS[0]!;

  const plan = planRestore(
    createBackup([ORIGINALS[0]!]),
    createDevice([], { unreadableIds: [id] }),
  );

  expect(plan).toMatchObject({ newRequisitions: [], copies: [{ originalId: id }] });
});

it('keeps the default vessel of the device', () => {
  const device = createDevice([], { settings: { ...VESSEL, defaultVesselName: 'Borealis' } });

  expect(planRestore(createBackup([], { settings: VESSEL }), device).settings).toBeNull();
});

it('adds only the favourites that the device lacks', () => {
  const backup = createBackup([], { favouriteCodes: ['000140', '190210'] });

  expect(
    planRestore(backup, createDevice([], { favouriteCodes: ['000140'] })).favouriteCodes,
  ).toEqual(['190210']);
});
