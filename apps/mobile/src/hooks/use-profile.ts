import { useStore } from 'zustand'

import { profileStore } from '@/stores/profile-store'

import type { Goal, Level, Unit } from '@workout-plan/core/model/vocabulary'

export interface Answers {
  goal: Goal
  level: Level
  daysPerWeek: number
}

export function useUnit(): Unit {
  return useStore(profileStore, state => state.profile?.unit ?? 'kg')
}

/** The onboarding's answers. The defaults apply only for the frame in which the user signs out. */
export function useAnswers(): Answers {
  const goal = useStore(profileStore, state => state.profile?.goal ?? 'fitness')
  const level = useStore(profileStore, state => state.profile?.level ?? 'beginner')
  const daysPerWeek = useStore(profileStore, state => state.profile?.daysPerWeek ?? 3)
  return { goal, level, daysPerWeek }
}
