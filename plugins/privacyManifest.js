// The union of the manifests that React Native and the Expo modules ship. Apple does not read the
// manifests of statically linked pods, so the app repeats them.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** The content of PrivacyInfo.xcprivacy. */
const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

module.exports = { privacyManifest };
