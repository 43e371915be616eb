import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { IMPORT_STATUS_BADGES } from '../../constants/importLabels';
import { useRecentImports } from '../../hooks/useImports';
import { formatDate } from '../../utils/dates';
import { formatImportResult } from '../../utils/imports';

export default function RecentImports({ onOpen }) {
  const { data: imports = [] } = useRecentImports();
  if (imports.length === 0) return null;

  return (
    <Card title="Recent imports" padded={false}>
      {imports.map((progress, index) => (
        <Fragment key={progress.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={progress.fileName}
            subtitle={[formatDate(progress.createdAt), formatImportResult(progress)]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Badge {...IMPORT_STATUS_BADGES[progress.status]} />}
            onPress={() => onOpen(progress.id)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
