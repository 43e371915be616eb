import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppIconButton from '../../components/AppIconButton';
import CameraPermissionGate from '../../components/CameraPermissionGate';
import MediaScreen from '../../components/MediaScreen';
import { fixedColors, spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { createVinReader } from '../../utils/barcode';
import ExistingVehicleSheet from './ExistingVehicleSheet';
import ScanFrame from './ScanFrame';
import { useVinLookup } from './useVinLookup';
import VinEntrySheet from './VinEntrySheet';

const SCANNER_SETTINGS = { barcodeTypes: ['code39', 'datamatrix', 'qr', 'code128'] };

// Fractions of the camera's maximum zoom. Android scales them linearly, and iOS exponentially.
const ZOOM_STEPS = Platform.select({ android: [0, 0.3, 0.5], default: [0, 0.15, 0.3] });

export default function VinScannerScreen() {
  const { CameraView } = useDevice().camera;
  const cameraAccess = useCameraAccess();
  const isFocused = useIsFocused();
  const { submittedVin, existingVehicle, submitVin, resetLookup } = useVinLookup();
  const [readVin] = useState(createVinReader);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(0);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const hasCamera = cameraAccess === 'granted' && !hasCameraError;
  const nextZoomIndex = (zoomIndex + 1) % ZOOM_STEPS.length;

  function handleBarcodeScanned({ data }) {
    const vin = readVin(data);
    if (vin && !isEntryOpen) submitVin(vin);
  }

  function handleTypedVin(vin) {
    setIsEntryOpen(false);
    submitVin(vin);
  }

  return (
    <MediaScreen
      title="Scan VIN"
      actions={
        hasCamera && (
          <AppIconButton
            icon="flashlight"
            label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
            color={isTorchOn ? 'media' : 'onMedia'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={isTorchOn && styles.activeTorch}
          />
        )
      }
      background={
        <CameraPermissionGate
          access={cameraAccess}
          purpose="scan barcodes, or type the VIN instead"
        >
          {isFocused && (
            <CameraView
              facing="back"
              enableTorch={isTorchOn}
              zoom={ZOOM_STEPS[zoomIndex]}
              barcodeScannerSettings={SCANNER_SETTINGS}
              onBarcodeScanned={handleBarcodeScanned}
              onMountError={() => setHasCameraError(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
          <ScanFrame submittedVin={submittedVin} hasCameraError={hasCameraError} />
        </CameraPermissionGate>
      }
      footer={
        <View style={styles.actions}>
          {hasCamera && (
            <AppButton
              variant="mediaSecondary"
              icon={nextZoomIndex === 0 ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label="Zoom"
              onPress={() => setZoomIndex(nextZoomIndex)}
            />
          )}
          <AppButton
            grow
            variant="mediaPrimary"
            icon="keyboard-outline"
            label="Type VIN"
            onPress={() => setIsEntryOpen(true)}
          />
        </View>
      }
    >
      <VinEntrySheet
        visible={isEntryOpen && !submittedVin}
        onSubmit={handleTypedVin}
        onDismiss={() => setIsEntryOpen(false)}
      />
      {existingVehicle && (
        <ExistingVehicleSheet vehicle={existingVehicle} onDismiss={resetLookup} />
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  activeTorch: { backgroundColor: fixedColors.onMedia },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
