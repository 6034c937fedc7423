import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Image, type ImageProps } from 'expo-image';

import { useImageServices } from '@app/data/images/ImagesContext';
import { useServices } from '@app/services/ServicesContext';

interface CachedImageProps extends Pick<ImageProps, 'allowDownscaling' | 'onLoad' | 'onError'> {
  imageKey: string;
}

/** Fills its parent with a bitmap of a cached file, fitted and centred. */
export function CachedImage({ imageKey, ...imageProps }: CachedImageProps): ReactNode {
  const { fileSystem } = useServices();
  const { cache } = useImageServices();
  return (
    <Image
      {...imageProps}
      testID="cached-image"
      source={{ uri: fileSystem.getFileUri(cache.getFilePath(imageKey)) }}
      // A disk cache would hold a second copy, outside the size limit.
      cachePolicy="memory"
      contentFit="contain"
      recyclingKey={imageKey}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
