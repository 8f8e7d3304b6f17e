import { TurboModuleRegistry } from 'react-native'

import { scrubError } from './scrub-error'

import type * as Firebase from '@react-native-firebase/crashlytics'

/** A build without Firebase's config files does not link Firebase, and reports nothing. */
function start(): { sdk: typeof Firebase, instance: Firebase.Crashlytics } | undefined {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics'))
    return undefined
  // eslint-disable-next-line ts/no-require-imports -- Importing it throws where it is not linked.
  const sdk = require('@react-native-firebase/crashlytics') as typeof Firebase
  // This installs the library's handler for uncaught errors, which would send their messages as they are.
  const instance = sdk.getCrashlytics()
  const sendUncaught = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => sendUncaught(__DEV__ ? error : scrubError(error), isFatal))
  return { sdk, instance }
}

const crashlytics = start()

export function setCrashUser(userId: string | undefined): void {
  void crashlytics?.sdk.setUserId(crashlytics.instance, userId ?? '')
}

/** Records a non-fatal error. Crashlytics queues it on the device until it can be sent. */
export function reportError(error: unknown): void {
  crashlytics?.sdk.recordError(crashlytics.instance, scrubError(error))
}
