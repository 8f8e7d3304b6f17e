import { EXERCISES } from '@workout-plan/content/exercises/library'

const WHEN = '2027-01-04T18:00:00.000Z'

export const [SQUAT, PRESS] = ['squat', 'horizontal_push'].map(pattern => ({
  ...EXERCISES.find(exercise => exercise.pattern === pattern)!,
  videoUrl: `/media/exercises/${pattern}.mp4`,
  thumbUrl: `/media/exercises/${pattern}.webp`,
}))

export function samplePlan(id: string, changes = {}) {
  const item = { id: 'item', exerciseId: SQUAT.id, order: 0, role: 'main', sets: 3, reps: 10, restSec: 90 }
  return {
    id,
    title: 'Leg day',
    description: 'One lift, done well.',
    goal: 'fitness',
    level: 'beginner',
    method: 'classic',
    weeks: 4,
    daysPerWeek: 1,
    isFree: true,
    sessions: [{ id: 'session', name: 'Legs', order: 0, kind: 'strength', items: [item] }],
    phases: [],
    version: 1,
    ...changes,
  }
}

export function sampleArticle(id: string, publishedAt = WHEN) {
  return { id, title: 'Rest well', imageUrl: '/media/news/rest.webp', publishedAt, body: 'Sleep.' }
}

export function sampleBundle(changes = {}) {
  return {
    exercise: [SQUAT, PRESS],
    plan: [samplePlan('first'), samplePlan('second')],
    article: [sampleArticle('rest')],
    ...changes,
  }
}

/** Each log has 25 sets. `mark` makes one file differ from the next. */
export function sampleBackup(logCount: number, mark = 'Legs') {
  const logs = Array.from({ length: logCount }, (_, index) => ({
    id: `log-${index}`,
    planId: 'first',
    planName: 'Leg day',
    sessionId: 'session',
    sessionName: mark,
    startedAt: WHEN,
    endedAt: WHEN,
    localDate: WHEN.slice(0, 10),
    status: 'completed',
    updatedAt: WHEN,
    sets: Array.from({ length: 25 }, (_, setIndex) => ({
      exerciseId: SQUAT.id,
      exerciseName: SQUAT.name,
      itemId: 'item',
      setIndex,
      role: 'main',
      weightKg: 40 + (index * 7 + setIndex) % 97 * 1.25,
      reps: 5 + (index + setIndex) % 8,
    })),
  }))
  return { format: 1, createdAt: WHEN, plans: [], ownExercises: [], favourites: [], logs, bodyEntries: [] }
}
