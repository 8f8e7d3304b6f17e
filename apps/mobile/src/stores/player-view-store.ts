import { createStore } from 'zustand/vanilla'

import { createAccountStore } from './account-store'

import type { EffortRef } from '@workout-plan/core/timeline/steps'

export type ExerciseSheet = 'guide' | 'note' | 'rest' | 'swap'

export type PlayerSheet
  = | { kind: ExerciseSheet, itemId: string }
    | { kind: 'plates' | 'round', ref: EffortRef }
    | { kind: 'add' }

interface PlayerView {
  sheet?: PlayerSheet
  /** The key of the set whose field was touched last; it shows its steppers. */
  editingKey?: string
  /** The user left the interval view for the list, while its timer runs on. */
  listOverTimer?: boolean
}

/** What the player shows, as opposed to what the workout is. */
export const playerViewStore = createStore<PlayerView>(() => ({}))

/** Whether the app was killed with the player open, so that the next launch goes back to it. */
export const playerWasOpenStore = createAccountStore('player-open', false)

export function setPlayerOpen(isOpen: boolean): void {
  playerViewStore.setState({}, true)
  try {
    playerWasOpenStore.save(isOpen)
  }
  catch {
    // After a sign-out, or on a full disk: the bar above the tabs still leads back to the workout.
  }
}

export function showPlayerSheet(sheet: PlayerSheet | undefined): void {
  playerViewStore.setState({ sheet })
}
