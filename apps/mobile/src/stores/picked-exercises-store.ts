import { createAccountStore } from './account-store'

export const RECENT_EXERCISES = 8

/** The ids of the exercises picked last, the latest first. */
export const pickedExercisesStore = createAccountStore<string[]>('picked-exercises', [])

export function rememberPicked(ids: readonly string[]): void {
  pickedExercisesStore.save([...new Set([...ids, ...pickedExercisesStore.getState()])].slice(0, RECENT_EXERCISES))
}
