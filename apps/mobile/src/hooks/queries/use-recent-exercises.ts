import { desc, max } from 'drizzle-orm'
import { useStore } from 'zustand'

import { loggedExercises } from '@/db/schema'
import { pickedExercisesStore, RECENT_EXERCISES } from '@/stores/picked-exercises-store'

import { useStored } from './use-stored'

import type { Db } from '@/db/database'

async function readLastTrained(on: Db): Promise<string[]> {
  const { exerciseId, startedAt } = loggedExercises
  const rows = await on.select({ exerciseId })
    .from(loggedExercises)
    .groupBy(exerciseId)
    .orderBy(desc(max(startedAt)))
    .limit(RECENT_EXERCISES)
  return rows.map(row => row.exerciseId)
}

/** What the user picked last, and then what they trained last. */
export function useRecentExerciseIds(): string[] | undefined {
  const picked = useStore(pickedExercisesStore)
  const trained = useStored(['logs', 'last-trained'], readLastTrained)
  return trained && [...new Set([...picked, ...trained])].slice(0, RECENT_EXERCISES)
}
