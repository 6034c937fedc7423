import { useEffect, useState } from 'react';

import { useImageServices } from '@app/data/images/ImagesContext';
import { catchAndLog } from '@app/log/errorLog';

import type { Diagram } from '../diagrams/parseDiagram';
import { isDiagramKey, useDiagram } from '../diagrams/useDiagram';
import { useCachedImageKey } from './useCachedImageKey';
import { type ImageRequestStatus, useImageDownload } from './useImageDownload';

export type ImageStatus = ImageRequestStatus | 'unreadable' | 'ready';

export interface CatalogueImage {
  imageKey: string;
  status: ImageStatus;
  /** Undefined until an SVG is parsed. Null for a raster image or an unsupported SVG. */
  diagram: Diagram | null | undefined;
  retryDownload: () => void;
  reportDecodeFailure: () => void;
}

/** For an image that the user opened: downloads it if it is not cached, and counts as a use. */
export function useCatalogueImage(imageKey: string): CatalogueImage {
  const { cache } = useImageServices();
  const isCached = useCachedImageKey([imageKey]) !== null;
  const download = useImageDownload(isCached ? null : imageKey);
  const diagram = useDiagram(isCached && isDiagramKey(imageKey) ? imageKey : null);
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);
  if (hasDecodeFailed && !isCached) setHasDecodeFailed(false);
  const isUnreadable = hasDecodeFailed || diagram.hasFailed;

  useEffect(() => {
    if (isCached) cache.markUsed(imageKey);
  }, [cache, imageKey, isCached]);

  useEffect(() => {
    // If the check fails too, the status stays `unreadable`.
    if (isUnreadable) void catchAndLog('removeCorruptImage', cache.removeCorruptImage(imageKey));
  }, [cache, imageKey, isUnreadable]);

  const cachedStatus = isUnreadable ? 'unreadable' : 'ready';
  return {
    imageKey,
    status: isCached ? cachedStatus : download.status,
    diagram: isDiagramKey(imageKey) ? diagram.data : null,
    retryDownload: download.retryDownload,
    reportDecodeFailure: () => setHasDecodeFailed(true),
  };
}
