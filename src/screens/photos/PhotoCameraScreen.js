import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppIconButton from '../../components/AppIconButton';
import CameraPermissionGate from '../../components/CameraPermissionGate';
import MediaScreen from '../../components/MediaScreen';
import Notice from '../../components/Notice';
import { MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE } from '../../constants/photos';
import { useDevice } from '../../context/DeviceContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { usePhotoIntake } from '../../hooks/usePhotoIntake';
import { usePhotos } from '../../hooks/usePhotos';
import { useVehicle } from '../../hooks/useVehicle';
import { formatVehicleTitle } from '../../utils/vehicleText';
import CameraControls from './CameraControls';
import ShotPrompt from './ShotPrompt';
import Viewfinder from './Viewfinder';

export default function PhotoCameraScreen({ route }) {
  const { vehicleId } = route.params;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { haptics } = useDevice();
  const cameraAccess = useCameraAccess();
  const { vehicle } = useVehicle(vehicleId);
  const { photos } = usePhotos(vehicleId);
  const { photoCount, remainingCount, addPhoto } = usePhotoIntake(vehicleId);
  const { cameraRef, capturePhoto, isExiting } = usePhotoCapture();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isShotListVisible, setIsShotListVisible] = useState(true);
  const [skippedCount, setSkippedCount] = useState(0);
  const isLandscape = width > height;

  function handleShutterPress() {
    haptics.notifyTap();
    addPhoto(capturePhoto);
  }

  return (
    <MediaScreen
      title={`${photoCount} of ${MAX_PHOTO_COUNT} photos`}
      subtitle={vehicle && formatVehicleTitle(vehicle)}
      actions={
        cameraAccess === 'granted' && (
          <>
            <AppIconButton
              icon={isShotListVisible ? 'clipboard-list' : 'clipboard-list-outline'}
              label={isShotListVisible ? 'Hide shot list' : 'Show shot list'}
              color="onMedia"
              onPress={() => setIsShotListVisible(!isShotListVisible)}
            />
            <AppIconButton
              icon={isFlashOn ? 'flash' : 'flash-off'}
              label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
              color="onMedia"
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          </>
        )
      }
    >
      <CameraPermissionGate
        access={cameraAccess}
        purpose="take photos, or close this and choose Library"
      >
        <View
          style={[
            styles.body,
            isLandscape && styles.landscapeBody,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Viewfinder
            cameraRef={cameraRef}
            isLandscape={isLandscape}
            isFlashOn={isFlashOn}
            onReady={() => setIsCameraReady(true)}
          >
            {remainingCount === 0 && <Notice tone="warning" message={PHOTO_LIMIT_MESSAGE} />}
            {remainingCount > 0 && isShotListVisible && (
              <ShotPrompt
                shotIndex={photoCount + skippedCount}
                onSkip={() => setSkippedCount(skippedCount + 1)}
              />
            )}
          </Viewfinder>
          <CameraControls
            isLandscape={isLandscape}
            lastPhoto={photos.at(-1)}
            isShutterEnabled={isCameraReady && remainingCount > 0 && !isExiting}
            isExiting={isExiting}
            onShutterPress={handleShutterPress}
            onDone={() => navigation.goBack()}
          />
        </View>
      </CameraPermissionGate>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
});
