import type { Dispatch } from '@reduxjs/toolkit';

import type { Services } from '@app/services/types';
import type { Persistence } from '@app/store/persistence';
import type { TransferServices } from '@app/transfer/catalogueApi';

import type { DownloadState } from './slice';

export type DownloadServices = TransferServices & Pick<Services, 'sqlDriver' | 'zipExtractor'>;

/** The parts of the app that the download logic uses. None needs React Native. */
export interface DownloadDependencies {
  store: { dispatch: Dispatch; getState: () => { download: DownloadState } };
  persistence: Persistence;
  services: DownloadServices;
}
