import * as Updates from 'expo-updates';

export const updates = {
  /** Downloads the latest update or rollback. Resolves to whether a restart would apply one. */
  async downloadUpdate() {
    const available = await Updates.checkForUpdateAsync();
    if (!available.isAvailable && !available.isRollBackToEmbedded) {
      return false;
    }
    const downloaded = await Updates.fetchUpdateAsync();
    return downloaded.isNew || downloaded.isRollBackToEmbedded;
  },

  /** Restarts on the most recently downloaded update. */
  restartApp: () => Updates.reloadAsync(),
};
