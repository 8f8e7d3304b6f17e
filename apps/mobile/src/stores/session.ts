import { exchangeCode, fetchSession, revokeTokens } from '@/api/auth'
import { onSignInRejected } from '@/api/sign-in-rejection'
import { switchDatabase } from '@/db/database'
import { createLocalBilling } from '@/lib/billing/local-billing'
import { setCrashUser } from '@/lib/crash-reports'
import { showError } from '@/lib/toast'
import { clearTokens, readTokens, saveTokens } from '@/lib/tokens'

import { entitlementStore, recordCheck, trustedNow } from './entitlement-store'
import { adoptProfile, sendUnsentProfile } from './profile-store'
import { signedInStore } from './signed-in-store'

import type { AuthorisationCode } from '@/api/auth'
import type { SessionReply } from '@workout-plan/core/api/schema'

function enter(userId: string | null): void {
  switchDatabase(userId ?? undefined)
  setCrashUser(userId ?? undefined)
  signedInStore.save(userId)
}

function adoptSession({ profile, entitlement: { trialEndsAt, lastCheckedAt } }: SessionReply): void {
  recordCheck({ trialEndsAt, lastCheckedAt, purchase: entitlementStore.getState()?.grants.purchase })
  adoptProfile(profile)
}

export async function signIn(code: AuthorisationCode): Promise<void> {
  await saveTokens(await exchangeCode(code))
  const session = await fetchSession()
  enter(session.profile.userId)
  adoptSession(session)
}

/** Clears the tokens and keeps the data. It needs no connection. */
export async function signOut(): Promise<void> {
  const tokens = await readTokens()
  await clearTokens()
  enter(null)
  if (tokens)
    revokeTokens(tokens).catch(() => {})
}

/** Renews the profile, the tier and the trusted time. */
export async function checkSession(userId: string): Promise<void> {
  await sendUnsentProfile()
  const session = await fetchSession()
  const purchase = await createLocalBilling(userId, trustedNow).getEntitlement()
  if (signedInStore.getState() !== session.profile.userId)
    return
  const { trialEndsAt, lastCheckedAt } = session.entitlement
  recordCheck({ trialEndsAt, lastCheckedAt, purchase })
  adoptProfile(session.profile)
}

export function resumeSession(): void {
  onSignInRejected(() => {
    if (signedInStore.getState() !== null)
      showError('Please sign in again. Your data is safe on this device.')
    void signOut()
  })
  const userId = signedInStore.getState()
  // The iOS keychain outlives a reinstall, so tokens without a signed-in user are leftovers.
  if (userId === null)
    void clearTokens()
  enter(userId)
}
