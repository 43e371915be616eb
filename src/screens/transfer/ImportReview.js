import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ContentColumn from '../../components/ContentColumn';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import { useBusyFlag } from '../../hooks/useBusyFlag';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useToast } from '../../hooks/useToast';
import { countImportableRows, countRowsByAction } from '../../utils/imports';
import { formatCount } from '../../utils/numbers';
import ImportCounts from './ImportCounts';
import ImportOptionsCard from './ImportOptionsCard';
import ImportRowCard from './ImportRowCard';
import ImportRowFilter from './ImportRowFilter';
import ImportRowSheet from './ImportRowSheet';

/** `draft`, `optionChange` and `submission` come from `useImportDraft`. */
export default function ImportReview({ draft, optionChange, submission, onClose }) {
  const { file, options, preview } = draft;
  const { showError } = useToast();
  const [selectedAction, setSelectedAction] = useState(null);
  const [openRow, setOpenRow] = useState(null);
  useBusyFlag(true);
  useHardwareBack(onClose);

  const visibleRows = useMemo(
    () => preview.rows.filter((row) => selectedAction === null || row.action === selectedAction),
    [preview, selectedAction],
  );
  const countsByAction = countRowsByAction(preview.rows);
  const importableCount = countImportableRows(preview.rows);
  const callbacks = { onError: (error) => showError(error.message) };

  const header = (
    <ContentColumn>
      <Card>
        <ImportCounts countsByAction={countsByAction} />
      </Card>
      <ImportOptionsCard
        preview={preview}
        options={options}
        isUpdating={optionChange.isPending}
        onChange={(changes) => optionChange.mutate(changes, callbacks)}
      />
      {preview.notices.length > 0 && (
        <Notice title="How this file was read">
          {preview.notices.map((notice) => (
            <AppText key={notice} variant="caption">
              {notice}
            </AppText>
          ))}
        </Notice>
      )}
      <ImportRowFilter
        countsByAction={countsByAction}
        value={selectedAction}
        onChange={setSelectedAction}
      />
    </ContentColumn>
  );

  return (
    <Screen title="Review import" subtitle={file.name} onBack={onClose}>
      <OfflineBanner />
      <FlashList
        data={visibleRows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item }) => <ImportRowCard row={item} onPress={setOpenRow} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <ActionBar>
        <AppButton
          grow
          label={
            importableCount > 0
              ? `Import ${formatCount(importableCount, 'vehicle')}`
              : 'Nothing to import'
          }
          disabled={importableCount === 0}
          loading={optionChange.isPending || submission.isPending}
          onPress={() => submission.mutate(undefined, callbacks)}
        />
      </ActionBar>
      {openRow && <ImportRowSheet row={openRow} onDismiss={() => setOpenRow(null)} />}
    </Screen>
  );
}
