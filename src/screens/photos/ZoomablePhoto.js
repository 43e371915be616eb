import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMediaUrl } from '../../hooks/useMediaUrl';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Limits `offset` so that a view of `length` at `scale` still covers its frame. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export default function ZoomablePhoto({ photo, width, height, isZoomed, onZoomChange }) {
  const getMediaUrl = useMediaUrl();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      if (!isZoomed) scale.set(withTiming(DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={[styles.frame, { width, height }]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={{ uri: getMediaUrl(photo.url) }}
            placeholder={{ uri: getMediaUrl(photo.thumbnailUrl) }}
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            accessibilityLabel="Vehicle photo"
            draggable={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
});
