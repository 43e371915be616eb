import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import ChoiceChips from '../../components/ChoiceChips';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import { STATUS_LABELS } from '../../constants/labels';
import { fixedColors, radii, spacing, typography } from '../../constants/theme';
import { MAX_SHORT_TEXT_LENGTH } from '../../constants/vehicleFields';
import { useLocalDate } from '../../hooks/useLocalDate';
import FilterBar from './FilterBar';
import SortBar from './SortBar';
import { useListedVehicles } from './useListedVehicles';
import VehicleList from './VehicleList';
import VehicleListEmptyState from './VehicleListEmptyState';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

const SCAN_BUTTON_THEME = { fonts: { labelLarge: typography.bodyStrong } };

export default function VehicleListPane({
  filterName,
  selectedVehicleId,
  onClearFilter,
  onOpenVehicle,
  onScan,
}) {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const [sortName, setSortName] = useState('newest');
  const localDate = useLocalDate();
  const list = useListedVehicles({ status, query, sortName, filterName, localDate });

  return (
    <Screen title="Inventory">
      <OfflineBanner />
      <SearchBox
        label="Stock number, VIN, make or model"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        style={styles.searchBox}
      />
      {filterName ? (
        <FilterBar filterName={filterName} vehicles={list.vehicles} onClear={onClearFilter} />
      ) : (
        <ChoiceChips
          scrollable
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
          style={styles.statusChips}
        />
      )}
      <VehicleList
        list={list}
        scrollResetKey={`${status} ${sortName} ${query}`}
        localDate={localDate}
        selectedVehicleId={selectedVehicleId}
        onOpenVehicle={onOpenVehicle}
        header={<SortBar list={list} sortName={sortName} onChange={setSortName} />}
        emptyState={
          <VehicleListEmptyState
            list={list}
            query={query.trim()}
            status={status}
            filterName={filterName}
            onChangeStatus={setStatus}
            onClearFilter={onClearFilter}
          />
        }
      />
      <FAB
        icon="barcode-scan"
        label="Scan VIN"
        color={fixedColors.onBrand}
        labelMaxFontSizeMultiplier={1.4}
        theme={SCAN_BUTTON_THEME}
        onPress={onScan}
        style={styles.scanButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBox: { marginHorizontal: spacing.md, marginTop: spacing.md, marginBottom: spacing.xs },
  statusChips: { paddingHorizontal: spacing.md },
  scanButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    backgroundColor: fixedColors.brand,
    borderRadius: radii.sheet,
  },
});
