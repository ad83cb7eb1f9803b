import brand from '@relais/contracts/brand.json';
import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

import packageJson from './package.json';

const PERMISSION_TEXTS = {
  fr: {
    NSCameraUsageDescription: 'L’appareil photo sert à photographier vos documents et votre CV.',
    NSPhotoLibraryUsageDescription:
      'Seules les photos que vous choisissez sont envoyées à votre agence.',
    NSLocationWhenInUseUsageDescription: 'Votre position sert à trouver les offres près de vous.',
    NSFaceIDUsageDescription: 'Face ID protège l’accès à vos documents et à votre paie.',
    NSMotionUsageDescription: 'L’application ne lit pas vos données de mouvement.',
  },
  en: {
    NSCameraUsageDescription: 'The camera is used to photograph your documents and your CV.',
    NSPhotoLibraryUsageDescription: 'Only the photos that you choose are sent to your branch.',
    NSLocationWhenInUseUsageDescription: 'Your location is used to find offers near you.',
    NSFaceIDUsageDescription: 'Face ID protects access to your documents and your pay.',
    NSMotionUsageDescription: 'The app does not read your motion data.',
  },
};

/** Added by the template or by libraries, for functions that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
];

const BACKUP_EXCLUSION_SWIFT = `\
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Keeps identity documents and pay slips out of iCloud. expo-file-system has no API for it. */
function withBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
}

/** `assetDirectory` is relative to the Expo project that uses the configuration. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return withBackupExclusion({
    name: brand.name,
    slug: brand.urlScheme,
    scheme: brand.urlScheme,
    version: packageJson.version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    primaryColor: brand.color,
    icon: `${assetDirectory}/icon.png`,
    locales: { fr: { ios: PERMISSION_TEXTS.fr }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: brand.applicationId,
      supportsTablet: true,
      infoPlist: {
        ...PERMISSION_TEXTS.fr,
        CFBundleDevelopmentRegion: 'fr',
        CFBundleAllowMixedLocalizations: true,
        NSLocationDefaultAccuracyReduced: true,
      },
    },
    android: {
      package: brand.applicationId,
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/foreground.png`,
        monochromeImage: `${assetDirectory}/foreground.png`,
        backgroundColor: brand.color,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-sqlite', { useSQLCipher: true }],
      ['expo-secure-store', { configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/foreground.png`,
          imageWidth: 220,
          backgroundColor: brand.color,
        },
      ],
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never shown. expo-location links Core Motion, so the App Store requires a text.
          motionUsagePermission: PERMISSION_TEXTS.fr.NSMotionUsageDescription,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: brand.color },
      ],
      'expo-local-authentication',
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
    extra: {
      eas: { projectId: process.env.EAS_PROJECT_ID },
      hasGoogleMapsApiKey: Boolean(androidGoogleMapsApiKey),
    },
  });
}

export default createAppConfig('./assets');
