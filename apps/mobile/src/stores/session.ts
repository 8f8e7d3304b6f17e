import { exchangeCode, fetchSession, revokeTokens } from '@/api/auth'
import { onSignInRejected } from '@/api/sign-in-rejection'
import { switchDatabase } from '@/db/database'
import { setCrashUser } from '@/lib/crash-reports'
import { showError } from '@/lib/toast'
import { clearTokens, readTokens, saveTokens } from '@/lib/tokens'

import { currentBilling, entitlementStore, recordCheck } from './entitlement-store'
import { pendingDeletionStore } from './pending-deletion-store'
import { adoptProfile, profileStore, sendUnsentProfile } from './profile-store'
import { forCurrentAccount, signedInStore } from './signed-in-store'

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
export async function checkSession(): Promise<void> {
  await forCurrentAccount(sendUnsentProfile())
  const { profile } = profileStore.getState()
  const session = await forCurrentAccount(fetchSession())
  const purchase = await forCurrentAccount(currentBilling().getEntitlement())
  const { trialEndsAt, lastCheckedAt } = session.entitlement
  recordCheck({ trialEndsAt, lastCheckedAt, purchase })
  // A change made while the reply was under way is newer than the reply.
  if (profileStore.getState().profile === profile)
    adoptProfile(session.profile)
}

export function resumeSession(): void {
  onSignInRejected(() => {
    // A deletion ends the sign-in itself, and needs the token until the backend has confirmed it.
    if (pendingDeletionStore.getState())
      return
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
