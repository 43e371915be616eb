import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import { useIsCompactForKeyboard } from '../../hooks/useIsCompactForKeyboard';
import { formatVehicleName, formatVehicleSubtitle } from '../../utils/vehicleText';
import PhotosTab from '../photos/PhotosTab';
import SyncProblemBanner from '../sync/SyncProblemBanner';
import DetailTabs from './DetailTabs';
import OverviewTab from './OverviewTab';
import PaymentsTab from './PaymentsTab';
import PricingTab from './PricingTab';
import SpecsTab from './SpecsTab';
import StatusRow from './StatusRow';
import { useDetailForms } from './useDetailForms';
import { useStatusChange } from './useStatusChange';
import VehicleMenu from './VehicleMenu';

// A comparison can show dealer cost and the internal note, so it never opens over these tabs.
const CUSTOMER_FACING_TABS = ['overview', 'payments'];

export default function VehicleDetail({ vehicle, initialTab = 'overview', headerProps }) {
  const [{ tab, focusedFieldName }, setTabState] = useState({ tab: initialTab });
  const { editForms, paymentForm, dirtyTabs } = useDetailForms(vehicle);
  const hasUnsavedEdits = dirtyTabs.length > 0;
  const { isChanging, runAction } = useStatusChange(vehicle, {
    hasUnsavedEdits,
    saveEdits,
    onOpenTab: openTab,
  });
  const isCompact = useIsCompactForKeyboard();
  const setFocus = editForms[tab]?.form.setFocus;

  useEffect(() => {
    if (focusedFieldName) setFocus?.(focusedFieldName);
  }, [focusedFieldName, setFocus]);

  function openTab(nextTab, fieldName) {
    Keyboard.dismiss();
    setTabState({ tab: nextTab, focusedFieldName: fieldName });
  }

  /** Resolves to false, and shows the form, if one of them was not saved. */
  async function saveEdits() {
    for (const dirtyTab of dirtyTabs) {
      if (!(await editForms[dirtyTab].saveEdits())) {
        openTab(dirtyTab);
        return false;
      }
    }
    return true;
  }

  return (
    <Screen
      title={formatVehicleName(vehicle)}
      subtitle={formatVehicleSubtitle(vehicle)}
      actions={<VehicleMenu vehicle={vehicle} onAction={runAction} />}
      {...headerProps}
    >
      {!isCompact && (
        <>
          <OfflineBanner />
          <StatusRow
            vehicle={vehicle}
            hasUnsavedEdits={hasUnsavedEdits}
            isChanging={isChanging}
            onAction={runAction}
          />
        </>
      )}
      <DetailTabs activeTab={tab} dirtyTabs={dirtyTabs} onChange={openTab} />
      <SyncProblemBanner vehicle={vehicle} opensNewConflict={!CUSTOMER_FACING_TABS.includes(tab)} />

      {tab === 'overview' && <OverviewTab vehicle={vehicle} onOpenTab={openTab} />}
      {tab === 'photos' && <PhotosTab vehicle={vehicle} />}
      {tab === 'pricing' && <PricingTab editForm={editForms.pricing} />}
      {tab === 'specs' && <SpecsTab editForm={editForms.specs} />}
      {tab === 'payments' && <PaymentsTab vehicle={vehicle} form={paymentForm} />}
    </Screen>
  );
}
