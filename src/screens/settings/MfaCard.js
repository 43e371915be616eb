import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import PasswordDialog from '../../components/PasswordDialog';
import { spacing } from '../../constants/theme';
import { useConfirm } from '../../hooks/useConfirm';
import { useProtectedAction } from '../../hooks/useProtectedAction';
import { useSecurityActions } from '../../hooks/useSecurity';

const REMOVAL_PROMPT = {
  title: 'Turn off two-step verification?',
  message: 'Your password alone will sign you in, and your recovery codes will stop working.',
  confirmLabel: 'Turn off',
};

export default function MfaCard({ isEnrolled }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { startMfaEnrollment, removeMfa } = useSecurityActions();
  const { runAction, isRunning, dialogProps } = useProtectedAction();

  function handleEnroll() {
    runAction(async () => {
      navigation.navigate('MfaEnrollment', { enrollment: await startMfaEnrollment() });
    });
  }

  async function handleRemove() {
    if (await confirm(REMOVAL_PROMPT)) runAction(removeMfa);
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" role="heading">
          Two-step verification
        </AppText>
        {isEnrolled ? <Badge label="On" tone="success" icon="check" /> : <Badge label="Off" />}
      </View>
      <AppText variant="caption" color="textSecondary">
        After your password, sign-in asks for a 6-digit code from an authenticator app.
      </AppText>
      <AppButton
        variant="outlined"
        label={isEnrolled ? 'Turn off' : 'Turn on'}
        loading={isRunning}
        onPress={isEnrolled ? handleRemove : handleEnroll}
      />
      <PasswordDialog {...dialogProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
