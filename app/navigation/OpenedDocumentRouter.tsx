import { type ReactNode, useEffect, useState } from 'react';
import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';

import {
  DOCUMENT_PREFIX_BYTES,
  type DocumentKind,
  getDocumentKind,
} from '@forepeak/domain/documentKind';

import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useStableCallback } from '@app/hooks/useStableCallback';
import { catchAndLog } from '@app/log/errorLog';
import { useServices } from '@app/services/ServicesContext';
import type { FileSystem, PickedDocument } from '@app/services/types';
import type { CachedFile } from '@app/transfer/files';

import type { RootStackParamList } from './types';

interface CopiedDocument {
  kind: DocumentKind;
  file: CachedFile;
}

const SCREEN_NAMES = {
  catalogue: 'InstallFile',
  backup: 'Restore',
  list: 'ImportFile',
} as const satisfies Record<DocumentKind, keyof RootStackParamList>;

/** Copies at once, because the other app's permission to read can end while the document waits. */
async function copyDocument(
  fileSystem: FileSystem,
  { fileName, copyToCache }: PickedDocument,
): Promise<CopiedDocument> {
  const copyPath = await copyToCache();
  const sizeBytes = (await fileSystem.getFileSize(copyPath)) ?? 0;
  const prefixLength = Math.min(sizeBytes, DOCUMENT_PREFIX_BYTES);
  const prefix =
    prefixLength > 0 ? await fileSystem.readRange(copyPath, 0, prefixLength) : new Uint8Array();
  return {
    kind: getDocumentKind(prefix),
    file: { fileName, filePath: copyPath, sizeBytes },
  };
}

interface OpenedDocumentRouterProps {
  /** The root stack's. */
  state: { index: number; routes: { name: string }[] };
  navigation: { dispatch(action: NavigationAction): void };
  children: ReactNode;
}

/**
 * Opens the screen for a document from another app. The screens above the tabs close first, so one
 * with unsaved changes asks, and the document waits until it has closed. A list also waits for a
 * catalogue.
 */
export function OpenedDocumentRouter({
  state,
  navigation,
  children,
}: OpenedDocumentRouterProps): ReactNode {
  const { fileSystem, openedDocuments } = useServices();
  const showSnackbar = useSnackbar();
  // The latest of each kind, so that a list outlasts the catalogue file that it waits for.
  const [pendingDocuments] = useState(() => new Map<DocumentKind, CachedFile>());
  const screenName = state.routes[state.index]?.name;

  const openPendingDocument = useStableCallback(() => {
    if (state.index > 0) return;
    for (const [kind, file] of pendingDocuments) {
      if (kind === 'list' && screenName === 'Download') {
        navigation.dispatch(CommonActions.setParams({ hasPendingList: true }));
      } else {
        pendingDocuments.delete(kind);
        navigation.dispatch(StackActions.push(SCREEN_NAMES[kind], { file }));
        return;
      }
    }
  });

  const receiveDocument = useStableCallback((copiedDocument: CopiedDocument | undefined) => {
    if (!copiedDocument) {
      showSnackbar({
        text: 'The file could not be opened. Save it on this phone, then try again.',
      });
      return;
    }
    pendingDocuments.set(copiedDocument.kind, copiedDocument.file);
    if (state.index > 0) navigation.dispatch(StackActions.popToTop());
    else openPendingDocument();
  });

  useEffect(openPendingDocument, [openPendingDocument, screenName]);
  useEffect(
    () =>
      openedDocuments.subscribe(async openedDocument =>
        receiveDocument(
          await catchAndLog('openDocument', copyDocument(fileSystem, openedDocument)),
        ),
      ),
    [openedDocuments, fileSystem, receiveDocument],
  );

  return children;
}
