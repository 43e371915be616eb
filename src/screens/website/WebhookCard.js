import { Divider } from 'react-native-paper';

import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useDeleteWebhook, useSendTestWebhook } from '../../hooks/useWebsite';
import ButtonRow from './ButtonRow';
import CopyRow from './CopyRow';
import LastDeliveryRow from './LastDeliveryRow';

const REMOVE_PROMPT = {
  title: 'Remove the webhook?',
  message:
    'Lotside will stop sending changes to your website. A new webhook gets a new signing secret.',
  confirmLabel: 'Remove',
};

export default function WebhookCard({ webhook, hasUnsavedUrl }) {
  const confirm = useConfirm();
  const { showSuccess, showError } = useToast();
  const testMutation = useSendTestWebhook();
  const deleteMutation = useDeleteWebhook();

  function handleError(error) {
    showError(error.message);
  }

  function handleSendTest() {
    testMutation.mutate(undefined, {
      onSuccess: ({ succeeded, error }) =>
        succeeded ? showSuccess('Test delivered') : showError(error),
      onError: handleError,
    });
  }

  async function handleRemove() {
    if (await confirm(REMOVE_PROMPT)) deleteMutation.mutate(undefined, { onError: handleError });
  }

  return (
    <Card padded={false}>
      <CopyRow
        icon="key-outline"
        title="Signing secret"
        subtitle="Give it only to your website provider."
        value={webhook.secret}
      />
      <Divider />
      <LastDeliveryRow delivery={webhook.lastDelivery} />
      <ButtonRow>
        <AppButton
          variant="outlined"
          label="Remove"
          loading={deleteMutation.isPending}
          onPress={handleRemove}
        />
        <AppButton
          grow
          icon="send"
          label="Send test"
          disabled={hasUnsavedUrl}
          loading={testMutation.isPending}
          onPress={handleSendTest}
        />
      </ButtonRow>
    </Card>
  );
}
