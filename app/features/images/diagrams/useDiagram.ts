import { useCallback } from 'react';

import { useImageServices } from '@app/data/images/ImagesContext';
import { type AsyncResult, useAsyncResult } from '@app/hooks/useAsyncResult';
import { useServices } from '@app/services/ServicesContext';

import type { Diagram } from './parseDiagram';

export function isDiagramKey(imageKey: string): boolean {
  return imageKey.endsWith('.svg');
}

/** Reads and parses a cached SVG. The result is null if it is unsupported, and undefined without a key. */
export function useDiagram(imageKey: string | null): AsyncResult<Diagram | null | undefined> {
  const { fileSystem } = useServices();
  const { cache } = useImageServices();

  const loadDiagram = useCallback(async () => {
    if (imageKey === null) return undefined;
    const xml = await fileSystem.readText(cache.getFilePath(imageKey));
    // The CSS parser is too slow to evaluate at launch.
    const { parseDiagram } = await import('./parseDiagram');
    return parseDiagram(xml);
  }, [fileSystem, cache, imageKey]);

  return useAsyncResult(loadDiagram);
}
