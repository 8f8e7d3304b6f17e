import { Keyboard } from 'react-native'

import { cueSettingsStore } from '@/stores/cue-settings-store'
import { playerViewStore } from '@/stores/player-view-store'
import { dispatchWorkout } from '@/stores/workout-store'

import type { EffortRef } from '@workout-plan/core/timeline/steps'

/** Hands over to the interval view, from this round on. */
export function startRun(ref: EffortRef): void {
  Keyboard.dismiss()
  playerViewStore.setState({ listOverTimer: false, editingKey: undefined })
  dispatchWorkout({ type: 'startRun', ref, readySec: cueSettingsStore.getState().getReadySec })
}
