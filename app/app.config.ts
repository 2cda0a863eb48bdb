import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

const BACKGROUND_COLOR = '#0D0F0E';
const APP_ID = process.env.APP_ID ?? 'org.yawstring.app';
/** Optional. With it Android draws the map through react-native-maps. */
const MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

/** Android's default of 6 MB holds only a small club. */
const withLargeAsyncStorage = (config: ExpoConfig) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter(
      (item) => item.type !== 'property' || item.key !== key,
    );
    gradle.modResults.push({ type: 'property', key, value: '1024' });
    return gradle;
  });

/** expo-task-manager always adds background fetch, which the app does not use. */
const withoutBackgroundFetch = (config: ExpoConfig) =>
  withInfoPlist(config, (plist) => {
    const modes = (plist.modResults.UIBackgroundModes ?? []) as string[];
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });

/** The app is in English, and a right-to-left locale would mirror the map's labels but not its track. */
const withoutRtlLayout = (config: ExpoConfig) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });

const config: ExpoConfig = {
  name: 'Yawstring',
  slug: 'yawstring',
  description: 'The training record for gliding clubs',
  version: '1.3.0',
  scheme: 'yawstring',
  icon: './assets/icon.png',
  // In landscape a phone's keyboard, header and main action leave no height for a form. iPads still rotate.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // Students' records stay out of the phone vendor's cloud.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Android refuses the jobs that carry readings to the background task without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // The project template and the libraries' manifests declare these for features that the app does not use.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/favicon.png', themeColor: BACKGROUND_COLOR },
  extra: { hasMapsKey: MAPS_KEY !== undefined },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          "Yawstring records your flight to fill in takeoff and landing. The track goes only to your club's own server.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links CoreMotion, so the App Store rejects a build without this text.
        motionUsagePermission: 'Yawstring does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // The default is the launcher icon, which the status bar renders as a solid shape.
        androidForegroundServiceIcon: './assets/notificationIcon.png',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    [
      'expo-audio',
      {
        microphonePermission:
          "Yawstring records your debrief and sends it only to your club's own server, which turns it into a comment.",
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default withoutRtlLayout(withoutBackgroundFetch(withLargeAsyncStorage(config)));
