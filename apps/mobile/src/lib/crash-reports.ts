import { getApps } from '@react-native-firebase/app'
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics'

import { scrubError } from './scrub-error'

import type { Crashlytics } from '@react-native-firebase/crashlytics'

/** A build without Firebase's config files has no Firebase app, and reports nothing. */
function start(): Crashlytics | undefined {
  if (getApps().length === 0)
    return undefined
  // This installs the library's handler for uncaught errors, which would send their messages as they are.
  const instance = getCrashlytics()
  const sendUncaught = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => sendUncaught(__DEV__ ? error : scrubError(error), isFatal))
  return instance
}

const crashlytics = start()

export function setCrashUser(userId: string | undefined): void {
  if (crashlytics)
    void setUserId(crashlytics, userId ?? '')
}

/** Records a non-fatal error. Crashlytics queues it on the device until it can be sent. */
export function reportError(error: unknown): void {
  if (crashlytics)
    recordError(crashlytics, scrubError(error))
}
