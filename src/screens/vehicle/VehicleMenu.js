import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppIconButton from '../../components/AppIconButton';
import BottomSheet from '../../components/BottomSheet';
import ListRow from '../../components/ListRow';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../hooks/useToast';
import { getStatusActions } from '../../utils/publishing';
import { formatVehicleTitle } from '../../utils/vehicleText';
import { STATUS_ACTIONS } from './statusActions';

/** The header's overflow button. Its menu is a sheet, which a thumb can reach. */
export default function VehicleMenu({ vehicle, onAction }) {
  const navigation = useNavigation();
  const { clipboard } = useDevice();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [, ...secondaryActions] = getStatusActions(vehicle.status);

  async function copyVin() {
    await clipboard.copyText(vehicle.vin);
    toast.showSuccess('VIN copied');
  }

  const items = [
    ...secondaryActions.map((action) => ({
      ...STATUS_ACTIONS[action],
      onSelect: () => onAction(action),
    })),
    { label: 'Copy VIN', icon: 'content-copy', onSelect: copyVin },
    {
      label: 'View activity',
      icon: 'history',
      onSelect: () => navigation.navigate('VehicleActivity', { vehicleId: vehicle.id }),
    },
  ];

  function handleSelect(item) {
    setIsOpen(false);
    item.onSelect();
  }

  return (
    <>
      <AppIconButton
        icon="dots-vertical"
        label="More actions"
        color="onBrand"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={formatVehicleTitle(vehicle)}
        padded={false}
        onDismiss={() => setIsOpen(false)}
      >
        {items.map((item) => (
          <ListRow
            key={item.label}
            icon={item.icon}
            title={item.label}
            trailing={null}
            onPress={() => handleSelect(item)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
