import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useThemedStyles } from '../../hooks/useThemedStyles';

const INITIAL_ASPECT_RATIO = 16 / 9;
const MIN_ASPECT_RATIO = 3 / 4;

/** Shows the whole image, which is often a screenshot that cropping would make unreadable. */
export default function FeedImage({ url }) {
  const styles = useThemedStyles(createStyles);
  const getMediaUrl = useMediaUrl();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);

  function handleLoad({ source }) {
    setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO));
  }

  return (
    <Image
      source={{ uri: getMediaUrl(url) }}
      contentFit="contain"
      onLoad={handleLoad}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    image: { width: '100%', borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  });
