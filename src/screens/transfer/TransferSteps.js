import { useState } from 'react';

import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScrollContainer from '../../components/ScrollContainer';
import { hasPermission } from '../../constants/roles';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useImportDraft, useVehicleExport } from '../../hooks/useImports';
import ImportProgress from './ImportProgress';
import ImportReview from './ImportReview';
import RecentImports from './RecentImports';
import TransferCard from './TransferCard';

/** Shows the current step: the choice of import or export, a file's review, or its progress. */
export default function TransferSteps() {
  const { role } = useCurrentLocation();
  const [openImportId, setOpenImportId] = useState(null);
  const { draft, fileChoice, optionChange, submission, discardDraft } = useImportDraft({
    onStarted: setOpenImportId,
  });
  const vehicleExport = useVehicleExport();
  const canImport = hasPermission(role, 'importInventory');
  const costText = hasPermission(role, 'viewDealerCost') ? ' and dealer cost' : '';

  if (canImport && draft) {
    return (
      <ImportReview
        draft={draft}
        optionChange={optionChange}
        submission={submission}
        onClose={discardDraft}
      />
    );
  }
  if (canImport && openImportId) {
    return <ImportProgress importId={openImportId} onClose={() => setOpenImportId(null)} />;
  }
  return (
    <Screen title="Import and export">
      <OfflineBanner />
      <ScrollContainer>
        {canImport && (
          <TransferCard
            icon="tray-arrow-down"
            title="Import vehicles"
            message="Choose a CSV, TSV or Excel file with a VIN column. You review every row before anything changes."
            button={{ label: 'Choose file', variant: 'primary' }}
            mutation={fileChoice}
          />
        )}
        <TransferCard
          icon="tray-arrow-up"
          title="Export vehicles"
          message={`Get every vehicle at this store in one spreadsheet. It includes internal notes${costText}.`}
          button={{ label: 'Export CSV', variant: canImport ? 'outlined' : 'primary' }}
          mutation={vehicleExport}
        />
        {canImport && <RecentImports onOpen={setOpenImportId} />}
      </ScrollContainer>
    </Screen>
  );
}
