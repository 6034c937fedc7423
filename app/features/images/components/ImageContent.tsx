import type { ReactNode } from 'react';
import type { ImageProps } from 'expo-image';

import { DiagramView } from '../diagrams/DiagramView';
import type { CatalogueImage } from '../hooks/useCatalogueImage';
import { CachedImage } from './CachedImage';

interface ImageContentProps extends Pick<ImageProps, 'allowDownscaling' | 'onLoad'> {
  /** Its status must be `ready`. */
  image: CatalogueImage;
}

/** Fills its parent with a diagram, or else with expo-image, which also decodes unsupported SVG. */
export function ImageContent({ image, ...imageProps }: ImageContentProps): ReactNode {
  const { imageKey, diagram, reportDecodeFailure } = image;
  if (diagram !== null) return diagram && <DiagramView diagram={diagram} />;
  return <CachedImage {...imageProps} imageKey={imageKey} onError={reportDecodeFailure} />;
}
