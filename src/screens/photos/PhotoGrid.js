import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { getPrimaryPhoto } from '../../utils/photos';
import PhotoTile from './PhotoTile';

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_WIDTH = 140;

/** `onReorder(photoIds)` resolves to whether the order was saved. */
export default function PhotoGrid({
  photos,
  hasAllPhotos,
  scrollViewRef,
  onPhotoPress,
  onReorder,
}) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const [width, setWidth] = useState(0);
  const [gridKey, remountGrid] = useReducer((key) => key + 1, 0);
  const primaryPhotoId = hasAllPhotos ? getPrimaryPhoto(photos)?.id : null;

  // On iOS the grid's gestures can stop responding after its screen is reattached.
  useEffect(() => navigation.addListener('focus', remountGrid), [navigation]);

  const renderPhoto = useCallback(
    ({ item, index }) => (
      <PhotoTile
        photo={item}
        index={index}
        isPrimary={item.id === primaryPhotoId}
        onPress={onPhotoPress}
      />
    ),
    [onPhotoPress, primaryPhotoId],
  );

  async function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex === toIndex) return;
    const isSaved = await onReorder(data.map((photo) => photo.id));
    // The grid keeps the dragged order internally, so only a remount shows the stored one again.
    if (!isSaved) remountGrid();
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Sortable.Grid
        key={gridKey}
        data={photos}
        renderItem={renderPhoto}
        columns={Math.max(MIN_COLUMN_COUNT, Math.round(width / TARGET_TILE_WIDTH))}
        columnGap={spacing.sm}
        rowGap={spacing.sm}
        sortEnabled={hasAllPhotos}
        scrollableRef={scrollViewRef}
        itemEntering={null}
        itemExiting={null}
        inactiveItemOpacity={0.8}
        onDragStart={() => haptics.notifyTap()}
        onDragEnd={handleDragEnd}
      />
    </View>
  );
}
