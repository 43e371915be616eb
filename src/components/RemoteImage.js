import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useMediaUrl } from '../hooks/useMediaUrl';
import { useThemedStyles } from '../hooks/useThemedStyles';
import Icon from './Icon';

/**
 * Shows the image at `url`, a media URL of the API or a local file URI, from the disk cache when it
 * can. `placeholderUrl` or `placeholderIcon` shows until it loads. `style` sets the size.
 */
export default function RemoteImage({
  url,
  label,
  placeholderUrl,
  placeholderIcon = 'image-outline',
  style,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const getMediaUrl = useMediaUrl();
  const isOnline = useIsOnline();
  const [failedUrl, setFailedUrl] = useState(null);
  // expo-image never retries, so a failed image unmounts while offline and loads again afterward.
  const shouldLoad = Boolean(url) && (isOnline || url !== failedUrl);

  return (
    <View style={[styles.frame, style]}>
      <Icon name={placeholderIcon} size={28} color="inputBorder" />
      {shouldLoad ? (
        <Image
          source={{ uri: getMediaUrl(url) }}
          placeholder={placeholderUrl && { uri: getMediaUrl(placeholderUrl) }}
          placeholderContentFit="cover"
          recyclingKey={url}
          cachePolicy="memory-disk"
          accessible={Boolean(label)}
          accessibilityLabel={label}
          draggable={false}
          onLoad={() => setFailedUrl(null)}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceMuted,
      overflow: 'hidden',
    },
  });
