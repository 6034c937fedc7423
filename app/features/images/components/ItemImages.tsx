import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { inflectNoun } from '@forepeak/domain/counts';

import { Icon } from '@app/components/Icon/Icon';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { Touchable } from '@app/components/Touchable/Touchable';
import type { TabNavigation } from '@app/navigation/types';
import { useThemeColors } from '@app/theme/colors';

import { useCatalogueImage } from '../hooks/useCatalogueImage';
import { ImageContent } from './ImageContent';
import { ImagePlaceholder, PLACEHOLDERS } from './ImagePlaceholder';

interface ThumbnailProps {
  imageKey: string;
  label: string;
  onPress: () => void;
}

function Thumbnail({ imageKey, label, onPress }: ThumbnailProps): ReactNode {
  const colors = useThemeColors();
  const image = useCatalogueImage(imageKey);

  if (image.status !== 'ready') {
    const placeholderLabel = `${label}, ${PLACEHOLDERS[image.status].text}`;
    return (
      <Touchable aria-label={placeholderLabel} onPress={onPress} style={styles.thumbnail}>
        <ImagePlaceholder status={image.status} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.imageBackground }]}>
      <Touchable aria-label={label} onPress={onPress}>
        <View style={styles.image}>
          <ImageContent image={image} />
          <View style={[styles.zoomHint, { backgroundColor: colors.scrim }]}>
            <Icon name="arrow-expand" size={14} color="onTile" />
          </View>
        </View>
      </Touchable>
    </View>
  );
}

interface ItemImagesProps {
  /** The item's name, which the viewer shows. */
  title: string;
  imageKeys: string[];
}

/** Thumbnails in two columns. With an odd count, the first one takes the full width. */
export function ItemImages({ title, imageKeys }: ItemImagesProps): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const imageCount = imageKeys.length;
  if (imageCount === 0) return null;

  return (
    <ListGroup title={inflectNoun(imageCount, 'Image')}>
      <View style={styles.grid}>
        {imageKeys.map((imageKey, index) => (
          <View
            key={imageKey}
            style={[styles.cell, index === 0 && imageCount % 2 === 1 && styles.wideCell]}
          >
            <Thumbnail
              imageKey={imageKey}
              label={`Image ${index + 1} of ${imageCount}`}
              onPress={() =>
                navigation.navigate('ImageViewer', { title, imageKeys, initialIndex: index })
              }
            />
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
  cell: { width: '50%', padding: 3 },
  wideCell: { width: '100%' },
  thumbnail: { flexGrow: 1, justifyContent: 'center', borderRadius: 8, overflow: 'hidden' },
  image: { aspectRatio: 4 / 3, pointerEvents: 'none' },
  zoomHint: { position: 'absolute', right: 6, bottom: 6, padding: 5, borderRadius: 12 },
});
