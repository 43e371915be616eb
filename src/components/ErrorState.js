import EmptyState from './EmptyState';

/** Shows a failed load. `error` is an `ApiError`, whose message is written for users. */
export default function ErrorState({ error, onRetry }) {
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? "You're offline" : "This didn't load"}
      message={isOffline ? 'Connect to see this, then try again.' : error.message}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
