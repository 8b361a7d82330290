import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.renday.tracker';
/** Adds the watch app and its complication, which cannot be signed without a team. */
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;
const ACCENT_COLOR = '#0560C4';
const ICON_DIRECTORY = './src/assets/icon';
const FONT_FILES = ['Regular', 'Medium', 'SemiBold', 'Bold'].map(
  (weight) => `./src/assets/fonts/Inter-${weight}.ttf`,
);

/** Apple's required-reason APIs that React Native, MMKV and the Expo modules call, with the reason codes. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** Renday writes five types to Health Connect and reads two. Its config plugin declares no permission. */
const HEALTH_CONNECT_PERMISSIONS = [
  'WRITE_BLOOD_PRESSURE',
  'WRITE_HEART_RATE',
  'WRITE_WEIGHT',
  'WRITE_BODY_TEMPERATURE',
  'WRITE_HYDRATION',
  'READ_BLOOD_PRESSURE',
  'READ_WEIGHT',
].map((name) => `health.${name}`);

/** The names match `WIDGET_NAMES` in `src/domain/widgets/widget.ts`. */
const WIDGETS = [
  { name: 'FluidToday', title: 'Fluid today', description: 'Today’s total against your limit', cellCount: 4 },
  { name: 'NextDose', title: 'Next dose', description: 'When your next medication is due', cellCount: 2 },
  {
    name: 'NextAppointment',
    title: 'Next appointment',
    description: 'When you are next expected',
    cellCount: 2,
  },
];

const IOS_WIDGETS = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: WIDGETS.map(({ name, title, description }) => ({
    name,
    displayName: title,
    description,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
  })),
};

const ANDROID_WIDGETS = {
  fonts: FONT_FILES,
  widgets: WIDGETS.map(({ name, title, description, cellCount }) => ({
    name,
    label: title,
    description,
    minWidth: `${cellCount * 70 - 30}dp`,
    minHeight: '150dp',
    targetCellWidth: cellCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    // The shortest period that Android allows.
    updatePeriodMillis: 30 * 60_000,
  })),
};

const config: ExpoConfig = {
  name: 'Renday',
  slug: 'renday',
  description: 'Dialysis and transplant log',
  scheme: 'renday',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: `${ICON_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      // Dates and numbers follow the phone's locale although the text is English.
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: 'Renday connects to your own storage at home, if you turn on sync.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ICON_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: ACCENT_COLOR,
    },
    permissions: [
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
      ...HEALTH_CONNECT_PERMISSIONS,
    ].map((name) => `android.permission.${name}`),
    // The project template and Notifee request these, and Renday uses none of them.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'ACCESS_NOTIFICATION_POLICY',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    './plugins/withoutPushCapabilities',
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: {
          minSdkVersion: 26,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    // The text is English only, and the charts are positioned from the left.
    ['expo-localization', { supportsRTL: false }],
    ['expo-font', { fonts: FONT_FILES }],
    [
      'expo-splash-screen',
      {
        image: `${ICON_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: '#F5F5F5',
        dark: { backgroundColor: '#060607' },
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Renday adds the appointments that you choose to your calendar and keeps them up to date.',
        remindersPermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Renday adds weight and blood pressure from your scale or cuff to your log, if you turn that on.',
        NSHealthUpdateUsageDescription:
          'Renday saves the blood pressure, pulse, weight, temperature and water that you choose to Apple Health.',
        background: false,
      },
    ],
    'react-native-health-connect',
    ['expo-widgets', IOS_WIDGETS],
    ['react-native-android-widget', ANDROID_WIDGETS],
    ...(APPLE_TEAM_ID ? ['@bacons/apple-targets'] : []),
    './plugins/withAndroidResources',
  ],
};

export default config;
