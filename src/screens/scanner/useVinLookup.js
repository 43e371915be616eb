import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useVehicleActions } from '../../hooks/useVehicleActions';

/**
 * `submitVin` opens Decode Review for a new VIN, and sets `existingVehicle` for a known one. It
 * ignores further calls until `resetLookup`, or until the screen regains focus.
 */
export function useVinLookup() {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { findByVin } = useVehicleActions();
  const [submittedVin, setSubmittedVin] = useState(null);
  const [existingVehicle, setExistingVehicle] = useState(null);
  // The camera can report a barcode several times before React renders, so state is too late.
  const isLockedRef = useRef(false);

  const resetLookup = useCallback(() => {
    isLockedRef.current = false;
    setSubmittedVin(null);
    setExistingVehicle(null);
  }, []);
  useFocusEffect(resetLookup);

  async function submitVin(vin) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    haptics.notifySuccess();
    setSubmittedVin(vin);

    const vehicle = await findByVin(vin);
    if (vehicle) {
      setExistingVehicle(vehicle);
    } else if (navigation.isFocused()) {
      navigation.navigate('DecodeReview', { vin });
    }
  }

  return { submittedVin, existingVehicle, submitVin, resetLookup };
}
