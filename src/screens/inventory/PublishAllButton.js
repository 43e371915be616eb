import { useState } from 'react';

import AppButton from '../../components/AppButton';
import BottomSheet from '../../components/BottomSheet';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useBusyFlag } from '../../hooks/useBusyFlag';
import { useConfirm } from '../../hooks/useConfirm';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { formatCount } from '../../utils/numbers';
import { describeStatusError } from '../../utils/publishing';
import { formatStockNumber, formatVehicleTitle } from '../../utils/vehicleText';

const RESULT_ICONS = {
  pending: { name: 'clock-outline' },
  published: { name: 'check-circle', color: 'success' },
  failed: { name: 'alert-circle', color: 'danger' },
};

/** Publishes `vehicles` one at a time, and lists each one's result. A failure stops no other. */
export default function PublishAllButton({ vehicles }) {
  const confirm = useConfirm();
  const { changeStatus } = useVehicleActions();
  const [results, setResults] = useState([]);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const isRunning = results.some((result) => result.state === 'pending');
  const publishedCount = results.filter((result) => result.state === 'published').length;
  useBusyFlag(isRunning);

  async function publishVehicle(vehicle) {
    try {
      await changeStatus(vehicle.id, 'publish');
      return { vehicle, state: 'published', message: 'Published' };
    } catch (error) {
      return { vehicle, state: 'failed', message: describeStatusError(error) };
    }
  }

  async function handlePress() {
    const isConfirmed = await confirm({
      title: `Publish ${formatCount(vehicles.length, 'vehicle')}?`,
      message: 'Shoppers will see each one on your website right away.',
      confirmLabel: 'Publish',
    });
    if (!isConfirmed) return;

    setResults(vehicles.map((vehicle) => ({ vehicle, state: 'pending', message: 'Waiting' })));
    setIsReportOpen(true);
    for (const vehicle of vehicles) {
      const result = await publishVehicle(vehicle);
      setResults((previousResults) =>
        previousResults.map((entry) => (entry.vehicle === vehicle ? result : entry)),
      );
    }
    // The report opens again if it was dismissed part-way, so that no failure goes unseen.
    setIsReportOpen(true);
  }

  return (
    <>
      {vehicles.length > 0 && (
        <AppButton label="Publish all" loading={isRunning} onPress={handlePress} />
      )}
      <BottomSheet
        visible={isReportOpen}
        title={`Published ${publishedCount} of ${results.length}`}
        padded={false}
        onDismiss={() => setIsReportOpen(false)}
        actions={
          <AppButton grow label="Done" loading={isRunning} onPress={() => setIsReportOpen(false)} />
        }
      >
        {results.map(({ vehicle, state, message }) => (
          <ListRow
            key={vehicle.id}
            leading={<Icon {...RESULT_ICONS[state]} />}
            title={formatVehicleTitle(vehicle)}
            subtitle={`${formatStockNumber(vehicle)} · ${message}`}
          />
        ))}
      </BottomSheet>
    </>
  );
}
