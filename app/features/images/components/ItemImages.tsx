import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@app/components/AppText/AppText';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { Touchable } from '@app/components/Touchable/Touchable';
import type { TabNavigation } from '@app/navigation/types';

import { useImageStatus } from '../hooks/useImageStatus';
import { CachedImage } from './CachedImage';

function Thumbnail({ imageKey }: { imageKey: string }): ReactNode {
  return useImageStatus(imageKey) === 'ready' ? (
    <CachedImage imageKey={imageKey} />
  ) : (
    <AppText>Image available when online</AppText>
  );
}

export function ItemImages({
  title,
  imageKeys,
}: {
  title: string;
  imageKeys: string[];
}): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  if (imageKeys.length === 0) return null;
  return (
    <ListGroup title="Images">
      {imageKeys.map((imageKey, initialIndex) => (
        <Touchable
          key={imageKey}
          aria-label={`Image ${initialIndex + 1} of ${imageKeys.length}`}
          style={styles.thumbnail}
          onPress={() => navigation.navigate('ImageViewer', { title, imageKeys, initialIndex })}
        >
          <Thumbnail imageKey={imageKey} />
        </Touchable>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ thumbnail: { aspectRatio: 4 / 3 } });
