import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import ContentColumn from '../../components/ContentColumn';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import { PRICING_FIELD_NAMES } from '../../constants/vehicleFields';
import { useDiscardChanges } from '../../hooks/useDiscardChanges';
import { usePendingChanges } from '../../hooks/usePendingChanges';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToast } from '../../hooks/useToast';
import { formatCount } from '../../utils/numbers';
import PendingVehicleCard from './PendingVehicleCard';
import SyncProgressCard from './SyncProgressCard';

export default function SyncScreen({ navigation }) {
  const requestDiscard = useDiscardChanges();
  const { showError } = useToast();
  const { isOnline, syncNow } = useSyncStatus();
  const { groups, completedCount, mergeableCount, unreadableCount, ...actions } =
    usePendingChanges();

  const showFailure = (error) => showError(error.message);

  function handleFix({ vehicleId, patch, error }) {
    const [fieldName] = [...Object.keys(error.fields), ...Object.keys(patch)];
    const tab = PRICING_FIELD_NAMES.includes(fieldName) ? 'pricing' : 'specs';
    navigation.navigate('VehicleDetail', { vehicleId, tab });
  }

  function handleRetryAll() {
    actions.retryAllChanges().catch(showFailure);
    syncNow();
  }

  const renderGroup = ({ item: group }) => (
    <ContentColumn style={styles.item}>
      <PendingVehicleCard
        group={group}
        onCompare={() => navigation.navigate('Conflict', { vehicleId: group.vehicleId })}
        onFix={handleFix}
        onRetry={(changes) => actions.retryChanges(changes).catch(showFailure)}
        onDiscard={requestDiscard}
      />
    </ContentColumn>
  );

  const listHeader = (
    <ContentColumn>
      <SyncProgressCard
        completedCount={completedCount}
        mergeableCount={mergeableCount}
        onKeepMergeable={() => actions.keepMergeableChanges().catch(showFailure)}
      />
    </ContentColumn>
  );

  return (
    <Screen title="Sync" subtitle={null} actions={null}>
      <OfflineBanner />
      {unreadableCount > 0 && (
        <ContentColumn>
          <Notice
            tone="warning"
            message={`Update Lotside to send ${formatCount(unreadableCount, 'change')} saved by another version.`}
          />
        </ContentColumn>
      )}
      {groups.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title="Nothing waiting"
          message={
            isOnline
              ? 'All your edits and photos have been sent.'
              : 'You can keep working. Changes wait here until you have a signal.'
          }
        />
      ) : (
        <>
          <FlashList
            data={groups}
            keyExtractor={(group) => group.vehicleId}
            renderItem={renderGroup}
            ListHeaderComponent={listHeader}
            maintainVisibleContentPosition={{ disabled: true }}
          />
          <ActionBar>
            <AppButton grow icon="refresh" label="Retry all" onPress={handleRetryAll} />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: 0 },
});
