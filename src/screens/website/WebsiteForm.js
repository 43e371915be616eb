import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormContainer from '../../components/form/FormContainer';
import FormError from '../../components/form/FormError';
import TextField from '../../components/form/TextField';
import SectionTitle from '../../components/SectionTitle';
import { requireText } from '../../constants/inputRules';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { useSaveWebhook } from '../../hooks/useWebsite';
import AddressCard from './AddressCard';
import ListingPageCard from './ListingPageCard';
import WebhookCard from './WebhookCard';

const URL_RULES = requireText('Enter the address from your website provider.', {});
// `reset` inherits the form's `resetOptions`, which keep typed text.
const DISCARD_EDITS = { keepDirtyValues: false };

export default function WebsiteForm({ website }) {
  const { showSuccess } = useToast();
  const saveMutation = useSaveWebhook();
  const form = useRequestForm({
    values: { url: website.webhook?.url ?? '' },
    resetOptions: { keepDirtyValues: true },
    onSubmit: handleSave,
  });
  useUnsavedChanges(form.isDirty);

  async function handleSave({ url }) {
    const webhook = await saveMutation.mutateAsync(url);
    form.reset({ url: webhook.url }, DISCARD_EDITS);
    showSuccess('Webhook saved');
  }

  const actions = (
    <>
      <AppButton
        variant="outlined"
        label="Cancel"
        onPress={() => form.reset(undefined, DISCARD_EDITS)}
      />
      <AppButton grow label="Save webhook" loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <FormContainer actions={form.isDirty ? actions : null}>
      <ListingPageCard url={website.listingPageUrl} />
      <SectionTitle title="Addresses" hint="Tap one to copy it" />
      <AddressCard website={website} />
      <SectionTitle title="Webhook" />
      <Card>
        <AppText variant="caption" color="textSecondary">
          Lotside can send each change to your website as it happens. Ask your website provider for
          the address.
        </AppText>
        <TextField
          control={form.control}
          name="url"
          label="Webhook address"
          type="url"
          rules={URL_RULES}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <FormError message={form.errorMessage} />
      </Card>
      {website.webhook ? (
        <WebhookCard webhook={website.webhook} hasUnsavedUrl={form.isDirty} />
      ) : null}
    </FormContainer>
  );
}
