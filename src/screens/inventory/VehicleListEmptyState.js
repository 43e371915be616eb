import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';

const EMPTY_STATES_BY_STATUS = {
  all: {
    icon: 'car-outline',
    title: 'No vehicles yet — scan a VIN to add one.',
    message: "The barcode is on the windshield or the driver's door jamb.",
  },
  draft: { icon: 'pencil-outline', title: 'No drafts', message: 'Scan a VIN to start one.' },
  published: {
    icon: 'web',
    title: 'Nothing is published',
    message: 'Open a draft and tap Publish to put it on your website.',
  },
  sold: {
    icon: 'handshake-outline',
    title: 'No sold vehicles',
    message: 'Mark a published vehicle sold from its menu.',
  },
  archived: {
    icon: 'archive-outline',
    title: 'Nothing is archived',
    message: 'Archive a vehicle from its menu when it leaves the lot.',
  },
};

const NEXT_SEARCH_BY_STATUS = {
  all: { status: 'sold', label: 'Search sold vehicles' },
  sold: { status: 'archived', label: 'Search archived vehicles' },
};
const STOCK_SEARCH = { status: 'all', label: 'Search all stock' };

export default function VehicleListEmptyState({
  list,
  query,
  status,
  filterName,
  onChangeStatus,
  onClearFilter,
}) {
  if (list.isLoading) return <LoadingState message="Loading vehicles…" />;
  if (list.error) return <ErrorState error={list.error} onRetry={() => list.refetch()} />;

  if (filterName) {
    return (
      <EmptyState
        icon="filter-check-outline"
        title="No vehicles match this filter"
        actionLabel="Show all vehicles"
        onAction={onClearFilter}
      />
    );
  }
  if (query) {
    const nextSearch = NEXT_SEARCH_BY_STATUS[status] ?? STOCK_SEARCH;
    return (
      <EmptyState
        icon="magnify"
        title={`No matches for “${query}”`}
        message="Try the last six characters of the VIN."
        actionLabel={nextSearch.label}
        onAction={() => onChangeStatus(nextSearch.status)}
      />
    );
  }
  return <EmptyState {...EMPTY_STATES_BY_STATUS[status]} />;
}
