import AppButton from '../../components/AppButton';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../hooks/useToast';
import ButtonRow from './ButtonRow';

/** Opens or shares the public page at `url`. `title` precedes the address in a shared message. */
export default function LinkButtons({ url, title, openLabel }) {
  const { linking, sharing } = useDevice();
  const { showError } = useToast();

  function handleOpen() {
    linking.openUrl(url).catch(() => showError("Couldn't open the browser."));
  }

  function handleShare() {
    sharing.shareText(`${title}\n${url}`).catch(() => showError("Couldn't share the link."));
  }

  return (
    <ButtonRow>
      <AppButton
        grow
        variant="outlined"
        icon="open-in-new"
        label={openLabel}
        onPress={handleOpen}
      />
      <AppButton grow variant="outlined" icon="share-variant" label="Share" onPress={handleShare} />
    </ButtonRow>
  );
}
