import * as Haptics from 'expo-haptics';

// Feedback is optional, and many tablets have no vibration motor.
function ignoreError() {}

export const haptics = {
  notifySuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
  notifyTap() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
  },
};
