import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { drawVehicle, PICTURE_SIZE } from '../pictures/drawVehicle';
import FakeBarcodeScanner from './FakeBarcodeScanner';

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
const CAPTURE_DURATION_MS = 150;
// The closest drawn angle for each entry of the app's `SHOT_LIST`.
const SHOT_ANGLES = [
  'frontQuarter',
  'driverSide',
  'rear',
  'rearQuarter',
  'passengerSide',
  'wheel',
  'front',
  'headlight',
  'steeringWheel',
  'odometer',
  'dashboard',
  'touchscreen',
  'taillight',
];

function getSamplePhotoUri(photoIndex) {
  const angle = SHOT_ANGLES[photoIndex % SHOT_ANGLES.length];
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
