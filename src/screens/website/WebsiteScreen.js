import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useWebsite } from '../../hooks/useWebsite';
import WebsiteForm from './WebsiteForm';

export default function WebsiteScreen() {
  const websiteQuery = useWebsite();
  return (
    <Screen title="Website">
      <QueryState query={websiteQuery}>{(website) => <WebsiteForm website={website} />}</QueryState>
    </Screen>
  );
}
