import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const APPLICATION_ID = 'br.com.trecho.app';
const BRAND_BLUE = '#1c4fd6';

const USAGE_STRINGS_PT = {
  NSCameraUsageDescription: 'O Trecho usa a câmera para ler comprovantes e a CNH.',
  NSMicrophoneUsageDescription: 'O Trecho usa o microfone para você falar um gasto em vez de digitar.',
  NSPhotoLibraryUsageDescription: 'O Trecho lê as fotos de comprovantes que você escolher.',
  NSLocationWhenInUseUsageDescription: 'O Trecho usa sua localização para anotar onde foi cada gasto.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'Durante uma viagem, o Trecho conta os km e mostra o progresso na rota, mesmo com o app fechado.',
};

const USAGE_STRINGS_EN: typeof USAGE_STRINGS_PT = {
  NSCameraUsageDescription: "Trecho uses the camera to read receipts and driver's licences.",
  NSMicrophoneUsageDescription: 'Trecho uses the microphone so that you can say an expense instead of typing it.',
  NSPhotoLibraryUsageDescription: 'Trecho reads the receipt photos that you choose.',
  NSLocationWhenInUseUsageDescription: 'Trecho uses your location to note where each expense happened.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'During a trip, Trecho counts the km and shows progress along the route, even while the app is closed.',
};

const FONT_DEFINITIONS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((variant) => ({
  path: `./node_modules/@expo-google-fonts/outfit/${variant}/Outfit_${variant}.ttf`,
  weight: parseInt(variant, 10),
}));

// In Gradle, so that only a native release build needs the key: a JavaScript export does not.
const MAPS_KEY_CHECK = `
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    def manifestFile = file('src/main/AndroidManifest.xml')
    doFirst {
        if (!manifestFile.text.contains('com.google.android.geo.API_KEY')) {
            throw new GradleException('Set GOOGLE_MAPS_ANDROID_API_KEY and run "npx expo prebuild" again')
        }
    }
}
`;

const withMapsKeyCheck: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(MAPS_KEY_CHECK)) modResults.contents += MAPS_KEY_CHECK;
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Trecho',
  slug: 'trecho',
  scheme: 'trecho',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'pt-BR': { ios: USAGE_STRINGS_PT }, en: { ios: USAGE_STRINGS_EN } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...USAGE_STRINGS_PT,
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would bring back an old outbox without its token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, which throws without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    [
      'expo-font',
      {
        ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Outfit', fontDefinitions: FONT_DEFINITIONS }] },
      },
    ],
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_BLUE,
        dark: { backgroundColor: '#101216' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    ['react-native-permissions', { iosPermissions: ['Camera', 'LocationAlways', 'LocationWhenInUse', 'Microphone'] }],
  ],
};

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // The dev entry, a second project root, shares this file and has a default address.
  const isProductionBundle = process.env.NODE_ENV === 'production' && projectRoot === __dirname;
  // A release refuses cleartext HTTP, which would look like a phone that is always offline.
  if (isProductionBundle && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error("EXPO_PUBLIC_API_URL must be set to the API's https:// address for a production bundle");
  }
  return withMapsKeyCheck({ ...config });
}
