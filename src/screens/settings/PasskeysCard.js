import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppIconButton from '../../components/AppIconButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import PasswordDialog from '../../components/PasswordDialog';
import QueryState from '../../components/QueryState';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useProtectedAction } from '../../hooks/useProtectedAction';
import { usePasskeyList, useSecurityActions } from '../../hooks/useSecurity';
import { formatDate } from '../../utils/dates';

const REMOVAL_PROMPT = {
  title: 'Remove this passkey?',
  message: 'It will no longer sign you in to Lotside.',
  confirmLabel: 'Remove',
};

function describeUsage({ createdAt, lastUsedAt }) {
  const lastUse = lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : 'Not used yet';
  return `Added ${formatDate(createdAt)}\n${lastUse}`;
}

export default function PasskeysCard() {
  const { passkeys } = useDevice();
  const confirm = useConfirm();
  const query = usePasskeyList();
  const { addPasskey, deletePasskey } = useSecurityActions();
  const { runAction, isRunning, dialogProps } = useProtectedAction();

  async function handleRemove(passkey) {
    if (await confirm(REMOVAL_PROMPT)) runAction(() => deletePasskey(passkey.id));
  }

  return (
    <Card title="Passkeys">
      <AppText variant="caption" color="textSecondary">
        Sign in with your face, fingerprint or device PIN, with no password or code.
      </AppText>
      <View style={styles.list}>
        <QueryState query={query}>
          {(items) =>
            items.map((passkey) => (
              <ListRow
                key={passkey.id}
                icon="fingerprint"
                title={passkey.name}
                subtitle={describeUsage(passkey)}
                trailing={
                  <AppIconButton
                    icon="trash-can-outline"
                    label={`Remove ${passkey.name}`}
                    onPress={() => handleRemove(passkey)}
                  />
                }
              />
            ))
          }
        </QueryState>
      </View>
      {passkeys.isSupported() ? (
        <AppButton
          variant="outlined"
          icon="plus"
          label="Add a passkey"
          loading={isRunning}
          onPress={() => runAction(addPasskey)}
        />
      ) : (
        <Notice tone="neutral" message="This device doesn't support passkeys." />
      )}
      <PasswordDialog {...dialogProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Each row has its own padding.
  list: { marginHorizontal: -spacing.md },
});
