import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import Card from '../../components/Card';
import KeyValueRow from '../../components/KeyValueRow';
import Notice from '../../components/Notice';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useThemedStyles';
import { formatInteger } from '../../utils/numbers';
import ImportCounts from './ImportCounts';

const BACKGROUND_MESSAGE = 'You can leave this screen. The import keeps going.';

const NOTICES_BY_STATUS = {
  running: { tone: 'info', title: 'Importing vehicles', message: BACKGROUND_MESSAGE },
  downloading_photos: { tone: 'info', title: 'Getting photos', message: BACKGROUND_MESSAGE },
  done: {
    tone: 'success',
    title: 'Import finished',
    message: 'New vehicles are drafts until you publish them.',
  },
  failed: {
    tone: 'danger',
    title: 'The import stopped early',
    message: 'Import the file again to finish. Nothing will be added twice.',
  },
};

const PROBLEMS_NOTICE = {
  tone: 'warning',
  title: 'Import finished with problems',
  message: 'They are listed below. New vehicles are drafts until you publish them.',
};

function getNotice({ status, errorCount, failedPhotoCount }) {
  const hasProblems = errorCount + failedPhotoCount > 0;
  return status === 'done' && hasProblems ? PROBLEMS_NOTICE : NOTICES_BY_STATUS[status];
}

export default function ImportProgressCard({ progress }) {
  const colors = useColors();

  function renderProgress(label, doneCount, totalCount) {
    return (
      <>
        <KeyValueRow
          emphasized
          label={label}
          value={`${formatInteger(doneCount)} of ${formatInteger(totalCount)}`}
        />
        <View>
          <ProgressBar
            aria-label={label}
            progress={doneCount / totalCount}
            color={colors.info}
            style={styles.bar}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <Notice {...getNotice(progress)} />
      <Card>
        {renderProgress('Rows', progress.processedRowCount, progress.rowCount)}
        <ImportCounts
          countsByAction={{
            create: progress.createdCount,
            update: progress.updatedCount,
            unchanged: progress.unchangedCount,
            error: progress.errorCount,
          }}
        />
      </Card>
      {progress.photoCount > 0 && (
        <Card>
          {renderProgress(
            'Photos',
            progress.downloadedPhotoCount + progress.failedPhotoCount,
            progress.photoCount,
          )}
          {progress.failedPhotoCount > 0 && (
            <KeyValueRow
              label="Failed"
              value={formatInteger(progress.failedPhotoCount)}
              valueColor="danger"
            />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
