import { useCallback, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import VehicleDetailLoader from '../vehicle/VehicleDetailLoader';
import { useDetailPane } from './useDetailPane';
import VehicleListPane from './VehicleListPane';

/** Params: `filter`, a key of `VEHICLE_FILTERS`; `vehicleId` and `tab`, a vehicle to open. */
export default function VehicleListScreen({ navigation, route }) {
  const styles = useThemedStyles(createStyles);
  const { hasDetailPane } = useBreakpoint();
  const { selection, changeSelection, clearSelection, isSplit, isListCovered } = useDetailPane();
  const { filter: filterName, vehicleId: requestedId, tab: requestedTab } = route.params ?? {};

  const handleOpenVehicle = useCallback(
    (vehicleId, tab) => {
      Keyboard.dismiss();
      if (hasDetailPane) {
        changeSelection({ vehicleId, tab });
      } else {
        navigation.navigate('VehicleDetail', { vehicleId, tab });
      }
    },
    [changeSelection, hasDetailPane, navigation],
  );

  useEffect(() => {
    if (!requestedId) return;
    navigation.setParams({ vehicleId: undefined, tab: undefined });
    handleOpenVehicle(requestedId, requestedTab);
  }, [handleOpenVehicle, navigation, requestedId, requestedTab]);

  // Both panes keep their position in the tree in every layout, so rotation keeps their state.
  return (
    <View style={styles.panes}>
      <View style={[isSplit ? styles.splitList : styles.fullList, isListCovered && styles.hidden]}>
        <VehicleListPane
          key={filterName}
          filterName={filterName}
          selectedVehicleId={selection?.vehicleId}
          onClearFilter={() => navigation.setParams({ filter: undefined })}
          onOpenVehicle={handleOpenVehicle}
          onScan={() => navigation.navigate('VinScanner')}
        />
      </View>
      {selection && (
        <VehicleDetailLoader
          vehicleId={selection.vehicleId}
          initialTab={selection.tab}
          headerProps={isSplit ? { hideNavigation: true } : { onBack: clearSelection }}
        />
      )}
      {isSplit && !selection && (
        <Screen title="Vehicle" subtitle={null} actions={null} hideNavigation>
          <EmptyState
            icon="car-outline"
            title="Choose a vehicle"
            message="Its photos, pricing and payments open here."
          />
        </Screen>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    fullList: { flex: 1 },
    splitList: {
      width: '42%',
      minWidth: 360,
      maxWidth: 440,
      borderRightColor: colors.border,
      borderRightWidth: 1,
    },
    hidden: { display: 'none' },
  });
