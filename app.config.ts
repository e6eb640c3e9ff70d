import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'tw.moonread.app';
const FONT_NAMES = ['NotoSansTC-Regular', 'NotoSansTC-Bold', 'Fraunces-Bold', 'NotoSans-Regular'];

/** Google's URL scheme for iOS is the client id with its parts reversed. */
const googleUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
const googleSignInPlugins: ExpoConfig['plugins'] = googleUrlScheme
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleUrlScheme }]]
  : [];

/** Returns the app's configuration for a project from which the repository root is at `rootPath`. */
export function createAppConfig(rootPath: string): ExpoConfig {
  const getIconPath = (name: string) => `${rootPath}/assets/icons/${name}.png`;
  return {
    name: 'Moonread',
    slug: 'moonread',
    scheme: 'moonread',
    version: '1.1.0',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: getIconPath('icon'),
    locales: { en: `${rootPath}/assets/locales/en.json`, 'zh-TW': `${rootPath}/assets/locales/zh-TW.json` },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: getIconPath('adaptive-icon'),
        monochromeImage: getIconPath('monochrome-icon'),
        backgroundColor: '#343F8F',
      },
      // A restored backup would copy the sign-in token and the deviceId, which must be unique, to another phone.
      allowBackup: false,
      // Libraries declare these permissions, and the app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: {
      favicon: getIconPath('favicon'),
      name: 'Moonread 月讀英語',
      lang: 'zh-Hant-TW',
      themeColor: '#F3EDDF',
    },
    plugins: [
      'expo-apple-authentication',
      [
        'expo-audio',
        {
          microphonePermission: 'Moonread records your voice to score your English pronunciation.',
          // Only expo-video plays in the background, and it has its own service.
          enableBackgroundPlayback: false,
        },
      ],
      ['expo-font', { fonts: FONT_NAMES.map((name) => `${rootPath}/assets/fonts/${name}.ttf`) }],
      ['expo-localization', { supportedLocales: ['zh-TW', 'en'] }],
      ['expo-notifications', { icon: getIconPath('notification-icon'), color: '#2B4278' }],
      [
        'expo-splash-screen',
        {
          image: getIconPath('splash-icon'),
          imageWidth: 160,
          backgroundColor: '#F3EDDF',
          dark: { backgroundColor: '#17181B' },
        },
      ],
      ['expo-video', { supportsBackgroundPlayback: true }],
      ...(googleSignInPlugins ?? []),
    ],
  };
}

export default createAppConfig('.');
