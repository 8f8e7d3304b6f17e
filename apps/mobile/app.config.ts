import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { withEntitlementsPlist } from 'expo/config-plugins'

import type { ExpoConfig } from 'expo/config'

const APP_ID = process.env.APP_ID ?? 'app.workoutplan'
const FIREBASE_ANDROID = './google-services.json'
const FIREBASE_IOS = './GoogleService-Info.plist'

// The Firebase plugins fail without their config files, and the app runs without them.
const hasFirebase = [FIREBASE_ANDROID, FIREBASE_IOS].every(file => existsSync(join(__dirname, file)))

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
    googleServicesFile: hasFirebase ? FIREBASE_IOS : undefined,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#000000' },
    googleServicesFile: hasFirebase ? FIREBASE_ANDROID : undefined,
    // Without it, Android may deliver the end of a rest minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#000000' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    'expo-sqlite',
    'expo-web-browser',
    ...hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [],
  ],
}

// expo-notifications always adds the push entitlement, and the timer's notifications are local.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment']
  return project
})
