import { sendProfileChange } from '@/api/profile'

import { createAccountStore } from './account-store'

import type { Profile } from '@workout-plan/core/account/schema'
import type { ProfileChange } from '@workout-plan/core/api/schema'

interface ProfileState {
  profile: Profile | null
  /** Made on this device and not yet acknowledged by the backend. */
  unsent: ProfileChange
}

export const profileStore = createAccountStore<ProfileState>('profile', { profile: null, unsent: {} })

function changed(profile: Profile, { activePlanId = profile.activePlanId, ...rest }: ProfileChange): Profile {
  return { ...profile, ...rest, activePlanId: activePlanId ?? undefined }
}

export function isOnboarded(profile: Profile): boolean {
  return profile.goal !== undefined && profile.level !== undefined && profile.daysPerWeek !== undefined
}

export async function sendUnsentProfile(): Promise<void> {
  const { unsent } = profileStore.getState()
  if (Object.keys(unsent).length === 0)
    return
  await sendProfileChange(unsent)
  const state = profileStore.getState()
  if (state.unsent === unsent)
    profileStore.save({ ...state, unsent: {} })
}

/** Takes effect at once. Without a connection, the next check sends it. */
export function changeProfile(change: ProfileChange): void {
  const { profile, unsent } = profileStore.getState()
  profileStore.save({ profile: profile && changed(profile, change), unsent: { ...unsent, ...change } })
  sendUnsentProfile().catch(() => {})
}

export function adoptProfile(fromBackend: Profile): void {
  const { unsent } = profileStore.getState()
  profileStore.save({ profile: changed(fromBackend, unsent), unsent })
}
