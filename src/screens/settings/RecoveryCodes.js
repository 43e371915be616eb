import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import ScrollContainer from '../../components/ScrollContainer';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../hooks/useToast';

export default function RecoveryCodes({ codes, onDone }) {
  const { clipboard } = useDevice();
  const toast = useToast();

  async function handleCopy() {
    await clipboard.copyText(codes.join('\n'));
    toast.showSuccess('Recovery codes copied');
  }

  return (
    <>
      <ScrollContainer>
        <Notice tone="success" title="Two-step verification is on" />
        <Card title="Save your recovery codes">
          <AppText variant="caption" color="textSecondary">
            Each one signs you in once if you lose your authenticator. They are shown only now, so
            keep them somewhere other than this device.
          </AppText>
          {codes.map((code) => (
            <AppText key={code} variant="bodyStrong" align="center" selectable>
              {code}
            </AppText>
          ))}
        </Card>
      </ScrollContainer>
      <ActionBar>
        <AppButton
          grow
          variant="outlined"
          icon="content-copy"
          label="Copy codes"
          onPress={handleCopy}
        />
        <AppButton grow label="I saved them" onPress={onDone} />
      </ActionBar>
    </>
  );
}
