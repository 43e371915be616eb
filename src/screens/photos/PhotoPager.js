import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import ZoomablePhoto from './ZoomablePhoto';

/** Shows the photo at `index`, and calls `onSelect(photoId)` when the user swipes to another. */
export default function PhotoPager({ photos, index, onSelect }) {
  const listRef = useRef(null);
  const visibleIndexRef = useRef(index);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);

  // Follows an `index` that changed without a swipe: a move, a delete or a tapped thumbnail.
  useEffect(() => {
    if (index === visibleIndexRef.current) return;
    visibleIndexRef.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll(event) {
    const visibleIndex = Math.round(event.nativeEvent.contentOffset.x / width);
    if (visibleIndex === visibleIndexRef.current || !photos[visibleIndex]) return;
    visibleIndexRef.current = visibleIndex;
    onSelect(photos[visibleIndex].id);
  }

  return (
    <View style={styles.pager} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <FlatList
          key={width}
          ref={listRef}
          horizontal
          pagingEnabled
          data={photos}
          scrollEnabled={zoomedPhotoId !== photos[index].id}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: itemIndex * width,
          })}
          onScroll={handleScroll}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <ZoomablePhoto
              photo={item}
              width={width}
              height={height}
              isZoomed={item.id === zoomedPhotoId}
              onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? item.id : null)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
