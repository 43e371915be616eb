import CopyRow from './CopyRow';
import { formatLocationFields } from './locationFields';

/** Keeps the host and the end of the path, which tell the addresses apart. */
function abbreviateUrl(url) {
  return url
    .replace(/^https?:\/\//, '')
    .replace(/(public\/locations\/)?[\da-f-]{36}(\/feeds)?/, '…');
}

/** `missingFields` names the store details without which the feed at `url` is empty. */
export default function AddressRow({ icon, title, url, missingFields = [] }) {
  if (missingFields.length === 0) {
    return <CopyRow icon={icon} title={title} subtitle={abbreviateUrl(url)} value={url} />;
  }
  const warning = `Empty until you add in Store details: ${formatLocationFields(missingFields)}.`;
  return (
    <CopyRow
      icon="alert-outline"
      color="warning"
      title={title}
      subtitle={warning}
      accessibilityHint={warning}
      value={url}
    />
  );
}
