import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { fixedColors } from '../../constants/theme';
import { useUploadProgress } from '../../hooks/useUploadProgress';

/** The only subscriber to an upload's progress, so a progress step renders nothing else. */
export default function UploadProgressRing({ photoId }) {
  const percentage = Math.round(useUploadProgress(photoId) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <CircularProgress
        size={36}
        width={4}
        rotation={0}
        lineCap="round"
        fill={percentage}
        tintColor={fixedColors.onMedia}
        backgroundColor={fixedColors.mediaControl}
      />
    </View>
  );
}
