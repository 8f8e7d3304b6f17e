import { withEntitlementsPlist } from 'expo/config-plugins'

import { FIREBASE_FILES, hasFirebase } from './firebase-files.cjs'

import type { ExpoConfig } from 'expo/config'

const APP_ID = process.env.APP_ID ?? 'app.workoutplan'

/** What libraries and their own dependencies ask for, and the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

// They fail without their config files. Firebase's iOS packages need dynamic frameworks.
const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
]

const config: ExpoConfig = {
  name: 'Workout Plan',
  slug: 'workout-plan',
  version: '1.0.0',
  scheme: 'workoutplan',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#09090B' },
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    // Without it, Android may deliver the end of a rest minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#09090B' }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Android draws a notification's icon as a silhouette, which makes the app's own icon a plain square.
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    'expo-sqlite',
    'expo-web-browser',
    ...hasFirebase ? FIREBASE_PLUGINS : [],
  ],
}

// expo-notifications always adds the push entitlement, and the timer's notifications are local.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment']
  return project
})
