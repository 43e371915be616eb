import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import ScrollContainer from '../../components/ScrollContainer';
import { radii, spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToast } from '../../hooks/useToast';

const LEAVE_PROMPT = {
  title: 'Did you save your codes?',
  message: "They can't be shown again.",
  confirmLabel: 'Leave',
  cancelLabel: 'Not yet',
};

export default function RecoveryCodes({ codes }) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { clipboard } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const isSavedRef = useRef(false);

  usePreventRemove(true, async ({ data }) => {
    if (isSavedRef.current || (await confirm(LEAVE_PROMPT))) navigation.dispatch(data.action);
  });

  function handleDone() {
    isSavedRef.current = true;
    navigation.goBack();
  }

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
          <View style={styles.codeList}>
            {codes.map((code) => (
              <AppText key={code} variant="label" align="center" selectable style={styles.code}>
                {code}
              </AppText>
            ))}
          </View>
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
        <AppButton grow label="I saved them" onPress={handleDone} />
      </ActionBar>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    codeList: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    code: { letterSpacing: 1 },
  });
