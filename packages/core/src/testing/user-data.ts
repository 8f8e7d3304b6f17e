export const EARLY = '2027-01-01T10:00:00.000Z'
export const LATE = '2027-01-05T10:00:00.000Z'

export function ownPlan(id: string, changes = {}) {
  const item = { id: 'i1', exerciseId: 'push-up', order: 0, role: 'main' as const, sets: 3, reps: 10, restSec: 60 }
  const sessions = [{ id: 's1', name: 'Day 1', order: 0, kind: 'strength' as const, items: [item] }]
  const name = `Plan ${id}`
  return { id, name, method: 'classic' as const, sessions, createdAt: EARLY, updatedAt: EARLY, ...changes }
}

export function workoutLog(id: string, changes = {}) {
  const set = { exerciseId: 'squat', exerciseName: 'Squat', itemId: 'i1', role: 'main' as const }
  return {
    id,
    planId: 'p1',
    planName: 'Plan p1',
    sessionId: 's1',
    sessionName: 'Day 1',
    startedAt: EARLY,
    endedAt: EARLY,
    localDate: EARLY.slice(0, 10),
    status: 'completed' as const,
    sets: [0, 1, 2].map(setIndex => ({ ...set, setIndex, weightKg: 50, reps: 10 })),
    updatedAt: EARLY,
    ...changes,
  }
}

export function userData(parts = {}) {
  return { plans: [], ownExercises: [], favourites: [], logs: [], bodyEntries: [], ...parts }
}
