import { useEffect, useRef } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';

import RemoteImage from '../../components/RemoteImage';
import { fixedColors, radii, sizes, spacing } from '../../constants/theme';

const ITEM_WIDTH = 68;
const PRECEDING_ITEM_COUNT = 2;

export default function ThumbnailStrip({ photos, index, onSelect }) {
  const listRef = useRef(null);

  function scrollToSelection() {
    listRef.current.scrollToOffset({
      offset: Math.max(0, index - PRECEDING_ITEM_COUNT) * ITEM_WIDTH,
    });
  }
  useEffect(scrollToSelection, [index]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={photos}
      getItemLayout={(_, itemIndex) => ({
        index: itemIndex,
        length: ITEM_WIDTH,
        offset: itemIndex * ITEM_WIDTH,
      })}
      onContentSizeChange={scrollToSelection}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item, index: itemIndex }) => (
        <Pressable
          role="button"
          aria-label={`Show photo ${itemIndex + 1}`}
          aria-selected={itemIndex === index}
          onPress={() => onSelect(item.id)}
          style={({ pressed }) => [
            styles.item,
            (pressed || itemIndex === index) && styles.selectedItem,
          ]}
        >
          <RemoteImage url={item.thumbnailUrl} style={styles.image} />
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  item: {
    width: ITEM_WIDTH,
    height: sizes.touchTarget + spacing.xs,
    borderColor: 'transparent',
    borderRadius: radii.control,
    borderWidth: 2,
    padding: 2,
  },
  selectedItem: { borderColor: fixedColors.onMedia },
  image: { flex: 1, borderRadius: spacing.xs },
});
