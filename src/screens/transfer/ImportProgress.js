import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import ContentColumn from '../../components/ContentColumn';
import ListRow from '../../components/ListRow';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useImportProgress } from '../../hooks/useImports';
import { formatImportError } from '../../utils/imports';
import ImportProgressCard from './ImportProgressCard';
import ListItemColumn from './ListItemColumn';

function renderError({ item: error }) {
  return (
    <ListItemColumn>
      <Card padded={false}>
        <ListRow
          icon="alert-circle-outline"
          color="danger"
          title={`Row ${error.rowNumber}`}
          subtitle={formatImportError(error)}
        />
      </Card>
    </ListItemColumn>
  );
}

export default function ImportProgress({ importId, onClose }) {
  const navigation = useNavigation();
  const query = useImportProgress(importId);
  useHardwareBack(onClose);

  function handleViewInventory() {
    onClose();
    navigation.navigate('Inventory');
  }

  return (
    <Screen title="Import" subtitle={query.data?.fileName ?? null} onBack={onClose}>
      <OfflineBanner />
      <QueryState query={query}>
        {(progress) => (
          <FlashList
            data={progress.errors}
            renderItem={renderError}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <ContentColumn>
                <ImportProgressCard progress={progress} />
                {progress.errors.length > 0 && (
                  <SectionTitle title="Problems" hint="Fix them and import again" />
                )}
              </ContentColumn>
            }
          />
        )}
      </QueryState>
      <ActionBar>
        <AppButton grow label="View inventory" onPress={handleViewInventory} />
      </ActionBar>
    </Screen>
  );
}
