import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import AppButton from '../../components/AppButton';
import AppIconButton from '../../components/AppIconButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { radii, spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToast } from '../../hooks/useToast';

const QR_CODE_SIZE = 176;

export default function MfaSecretCard({ enrollment: { secret, otpauthUrl } }) {
  const styles = useThemedStyles(createStyles);
  const { clipboard, linking } = useDevice();
  const toast = useToast();

  async function handleOpenAuthenticator() {
    try {
      await linking.openUrl(otpauthUrl);
    } catch {
      toast.showError('No authenticator app on this device. Install one, or scan the QR code.');
    }
  }

  async function handleCopy() {
    await clipboard.copyText(secret);
    toast.showSuccess('Key copied');
  }

  return (
    <Card title="1. Add Lotside to an authenticator app">
      <AppButton
        variant="outlined"
        icon="open-in-new"
        label="Open authenticator app"
        onPress={handleOpenAuthenticator}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        Or scan this code, or type the key.
      </AppText>
      <View accessible role="img" aria-label="Setup QR code" style={styles.qrCode}>
        <QRCode value={otpauthUrl} size={QR_CODE_SIZE} quietZone={spacing.md} />
      </View>
      <View style={styles.keyRow}>
        <AppText variant="label" selectable style={styles.key}>
          {secret.match(/.{1,4}/g).join(' ')}
        </AppText>
        <AppIconButton icon="content-copy" label="Copy key" color="accent" onPress={handleCopy} />
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    qrCode: { alignSelf: 'center', borderRadius: radii.control, overflow: 'hidden' },
    keyRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    key: { flex: 1, letterSpacing: 1 },
  });
