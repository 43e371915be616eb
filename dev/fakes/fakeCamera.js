import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ANGLES, drawVehicle, PICTURE_SIZE } from '../pictures/drawVehicle';
import FakeBarcodeScanner from './FakeBarcodeScanner';

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
const CAPTURE_DURATION_MS = 150;

function getSamplePhotoUri(photoIndex) {
  const angle = ANGLES[photoIndex % ANGLES.length];
  const svg = drawVehicle({ body: 'SUV', color: 'Blue', angle });
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function FakeCameraView({ ref, style, onBarcodeScanned, onCameraReady, barcodeScannerSettings }) {
  const [photoCount, setPhotoCount] = useState(0);
  const isCapturingRef = useRef(false);
  const uri = getSamplePhotoUri(photoCount);

  useImperativeHandle(ref, () => ({
    // As on iOS, a capture takes time and rejects another that overlaps it.
    async takePictureAsync() {
      if (isCapturingRef.current) {
        throw new Error('takePictureAsync was called during another capture');
      }
      isCapturingRef.current = true;
      await new Promise((resolve) => setTimeout(resolve, CAPTURE_DURATION_MS));
      isCapturingRef.current = false;
      setPhotoCount((count) => count + 1);
      return { uri, ...PICTURE_SIZE };
    },
  }));

  const notifyReady = useEffectEvent(() => onCameraReady?.());
  useEffect(() => {
    notifyReady();
  }, []);

  return (
    <View style={style}>
      {barcodeScannerSettings ? (
        <FakeBarcodeScanner onBarcodeScanned={onBarcodeScanned} />
      ) : (
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const getPermission = async () => GRANTED_PERMISSION;

/** A `device.camera` that shows sample barcodes to the scanner, and a drawn vehicle otherwise. */
export const fakeCamera = {
  CameraView: FakeCameraView,
  usePermission: () => [GRANTED_PERMISSION, getPermission, getPermission],
};
