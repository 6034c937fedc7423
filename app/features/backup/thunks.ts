import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';

import { assertBackupSize, type Backup, serializeBackup } from '@forepeak/domain/backup/backupFile';
import {
  type DeviceData,
  planRestore,
  type RestorePlan,
} from '@forepeak/domain/backup/restorePlan';
import { isUnused } from '@forepeak/domain/requisition/summary';

import { addFavourites, selectSavedItems } from '@app/data/preferences/savedItems';
import { selectSettings, updateSettings } from '@app/data/preferences/settings';
import { getRequisitionEntry, loadRequisition } from '@app/data/requisitions/requisitionStorage';
import { fillDefaultVessel } from '@app/data/requisitions/requisitionThunks';
import { selectCart, selectOtherRequisitionIds } from '@app/data/requisitions/selectors';
import { addOtherRequisition } from '@app/data/requisitions/slice';
import { LoggableError } from '@app/log/describeError';
import type { AppThunk } from '@app/store/types';
import { assertFreeSpace } from '@app/transfer/files';

/** Rejects if the storage cannot be read. */
const loadDeviceData: AppThunk<Promise<DeviceData>> = async (
  _dispatch,
  getState,
  { persistence },
) => {
  const state = getState();
  const { defaultVesselName, defaultImoNumber, prefersStandardLayout } = selectSettings(state);
  const data: DeviceData = {
    settings: { defaultVesselName, defaultImoNumber },
    prefersStandardLayout,
    favouriteCodes: selectSavedItems(state).favouriteCodes,
    requisitions: [selectCart(state)],
    unreadableIds: [],
  };
  for (const id of selectOtherRequisitionIds(state)) {
    const requisition = await loadRequisition(persistence, id);
    if (requisition) data.requisitions.push(requisition);
    else data.unreadableIds.push(id);
  }
  return data;
};

/** Opens the share sheet with a backup. Returns how many unreadable requisitions it lacks. */
export function shareBackup(): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { services: { fileSystem, shareSheet } }) => {
    const { requisitions, unreadableIds, ...preferences } = await dispatch(loadDeviceData);
    const text = serializeBackup({
      id: createUuid(),
      createdAt: new Date().toISOString(),
      ...preferences,
      requisitions: requisitions.filter(requisition => !isUnused(requisition)),
    });
    const sizeBytes = new TextEncoder().encode(text).length;
    assertBackupSize(sizeBytes);

    const directory = `${fileSystem.cacheDirectory}/backup`;
    const filePath = `${directory}/Forepeak_backup_${dayjs().format('YYYYMMDD-HHmm')}.json`;
    await fileSystem.removePath(directory);
    await fileSystem.createDirectory(directory);
    // The share sheet makes a copy.
    await assertFreeSpace(fileSystem, 2 * sizeBytes);
    await fileSystem.writeText(filePath, text);
    // iOS does not report failed writes.
    const writtenBytes = await fileSystem.getFileSize(filePath);
    if (writtenBytes !== sizeBytes) {
      throw new LoggableError(`backup has ${writtenBytes} bytes, expected ${sizeBytes}`);
    }
    await shareSheet.shareFile({ filePath, mimeType: 'application/json' });
    return unreadableIds.length;
  };
}

export function previewRestore(backup: Backup): AppThunk<Promise<RestorePlan>> {
  return async dispatch => planRestore(backup, await dispatch(loadDeviceData));
}

/**
 * Writes each requisition to an unused key, so a failure or a kill loses nothing, and restoring
 * again adds the rest.
 */
export function restoreBackup(backup: Backup): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const { newRequisitions, copies, favouriteCodes, settings, setsStandardLayout } =
      await dispatch(previewRestore(backup));
    // Reorders come first: without them, their source would offer the same shortages again.
    const requisitions = [...newRequisitions, ...copies].sort(
      (first, second) =>
        Number(first.shortageSourceId === null) - Number(second.shortageSourceId === null),
    );
    for (const requisition of requisitions) {
      await persistence.writeValue(getRequisitionEntry(requisition.id), requisition);
      dispatch(addOtherRequisition(requisition.id));
    }
    if (favouriteCodes.length > 0) dispatch(addFavourites(favouriteCodes));
    if (setsStandardLayout) dispatch(updateSettings({ prefersStandardLayout: true }));
    if (settings) {
      dispatch(updateSettings(settings));
      if (isUnused(selectCart(getState()))) dispatch(fillDefaultVessel());
    }
  };
}
