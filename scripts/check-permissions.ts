import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { APP_DIR, runExpo } from './expo'

import type * as Plist from '@expo/plist'
import type * as ConfigPlugins from 'expo/config-plugins'

const require = createRequire(import.meta.url)
const { AndroidConfig } = require('expo/config-plugins') as typeof ConfigPlugins
const plist = (require('@expo/plist') as typeof Plist).default

/** All that the app may ask of a phone, and why. docs/phone.md lists the same for users. */
const ALLOWED: Record<string, string> = {
  'android.permission.INTERNET': 'the backend',
  'android.permission.ACCESS_NETWORK_STATE': 'the offline banner',
  'android.permission.VIBRATE': 'timer cues and presses',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'mixing cues with music',
  'android.permission.FOREGROUND_SERVICE': 'cues under lock',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK': 'cues under lock',
  'android.permission.POST_NOTIFICATIONS': 'the end of a rest or a block',
  'android.permission.SCHEDULE_EXACT_ALARM': 'those notifications on time',
  'iOS background mode audio': 'cues under lock',
  'iOS NSLocalNetworkUsageDescription': 'finding the bundler; Expo removes it from release builds',
}

const PROJECT_FILES = ['app.config.ts', 'assets', 'firebase-files.cjs', 'package.json', 'react-native.config.js']

function autolinking<Report>(project: string, command: string): Report {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json']
  return JSON.parse(execFileSync(process.execPath, args, { cwd: project, encoding: 'utf8' }))
}

function linkedLibraries(project: string): string[] {
  interface Source { sourceDir: string }
  const { modules } = autolinking<{ modules: { projects?: Source[] }[] }>(project, 'resolve')
  const { dependencies } = autolinking<{ dependencies: Record<string, { platforms: { android?: Source } }> }>(
    project,
    'react-native-config',
  )
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(source => source.sourceDir)
}

/** As Gradle merges them: what the app and its libraries ask for, less what the app removes. */
async function androidRequests(project: string): Promise<string[]> {
  const files = [join(project, 'android/app'), ...linkedLibraries(project)]
    .map(folder => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
  const manifests = await Promise.all(files.map(AndroidConfig.Manifest.readAndroidManifestAsync))
  const entries = manifests.flatMap(({ manifest }) =>
    [...manifest['uses-permission'] ?? [], ...manifest['uses-permission-sdk-23'] ?? []].map(entry => entry.$))
  const removed = entries.filter(entry => entry['tools:node'] === 'remove').map(entry => entry['android:name'])
  return entries.map(entry => entry['android:name']).filter(name => !removed.includes(name))
}

function iosRequests(project: string): string[] {
  const read = (file: string): Record<string, string[] | undefined> =>
    plist.parse(readFileSync(join(project, 'ios/WorkoutPlan', file), 'utf8'))
  const info = read('Info.plist')
  return [
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...(info.UIBackgroundModes ?? []).map(mode => `background mode ${mode}`),
    ...Object.keys(read('WorkoutPlan.entitlements')).map(key => `entitlement ${key}`),
  ].map(name => `iOS ${name}`)
}

const project = mkdtempSync(join(tmpdir(), 'workout-plan-'))
try {
  for (const file of PROJECT_FILES)
    cpSync(join(APP_DIR, file), join(project, file), { recursive: true })
  symlinkSync(join(APP_DIR, '../../node_modules'), join(project, 'node_modules'), 'junction')
  runExpo(['prebuild', project, '--no-install'], { CI: '1' })

  for (const request of new Set([...await androidRequests(project), ...iosRequests(project)])) {
    console.log(`${request}: ${ALLOWED[request] ?? 'NOT ALLOWED. Block it in app.config.ts, or list its reason.'}`)
    if (!ALLOWED[request])
      process.exitCode = 1
  }
}
finally {
  rmSync(project, { recursive: true })
}
