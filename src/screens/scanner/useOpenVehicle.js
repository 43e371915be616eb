import { CommonActions, useNavigation } from '@react-navigation/native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { returnToInventory } from '../../navigation/returnToInventory';

/** Returns `openVehicle(vehicleId, tab)`, which closes the scanner's screens and shows the vehicle. */
export function useOpenVehicle() {
  const navigation = useNavigation();
  const { hasDetailPane } = useBreakpoint();

  return function openVehicle(vehicleId, tab) {
    const params = { vehicleId, tab };
    if (hasDetailPane) {
      returnToInventory(navigation, params);
      return;
    }
    navigation.dispatch((state) => {
      const routes = [state.routes[0], { name: 'VehicleDetail', params }];
      return CommonActions.reset({ ...state, routes, index: 1 });
    });
  };
}
