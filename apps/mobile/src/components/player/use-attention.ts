import { effortKey } from '@workout-plan/core/timeline/steps'
import { nextEffort } from '@workout-plan/core/workout/progress'
import { useStore } from 'zustand'

import { playerViewStore } from '@/stores/player-view-store'
import { useWorkout } from '@/stores/workout-store'

import { useRevealed } from './reveal'

import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { RefObject } from 'react'
import type { View } from 'react-native'

interface Attention {
  isNext: boolean
  isEdited: boolean
  /** The row is scrolled into view when it becomes either, and when an error appears in it. */
  rowRef: RefObject<View | null>
}

export function useAttention(ref: EffortRef, error: string | undefined): Attention {
  const key = effortKey(ref)
  const isNext = useWorkout((workout) => {
    const next = nextEffort(workout)
    return next?.itemId === ref.itemId && next.setIndex === ref.setIndex
  })
  const isEdited = useStore(playerViewStore, view => view.editingKey === key)
  const rowRef = useRevealed(isEdited ? `edited ${error}` : isNext && 'next')
  return { isNext, isEdited, rowRef }
}
