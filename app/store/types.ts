import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';

import type { DownloadName } from '@app/data/downloads/slice';
import type { ImageServices } from '@app/data/images/imageServices';
import type { Persistence } from '@app/data/persistence/persistence';
import type { Services } from '@app/services/types';
import type { TaskRunner } from '@app/transfer/taskRunner';

import type { rootReducer } from './rootReducer';

export interface ThunkDependencies {
  services: Services;
  persistence: Persistence;
  imageServices: ImageServices;
  /** Each runs the downloads and every other change to the same files. */
  taskRunners: Record<DownloadName | 'archives', TaskRunner>;
  /** Runs one update of the order history at a time. */
  historyQueue: LimitFunction;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
