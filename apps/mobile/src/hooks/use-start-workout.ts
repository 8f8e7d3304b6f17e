import { useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { isExpertPlan, planName } from '@workout-plan/core/plan/active-plan'
import { beginWorkout } from '@workout-plan/core/workout/begin'
import { stepsToday } from '@workout-plan/core/workout/progress'

import { db } from '@/db/database'
import { readTrainingSettings } from '@/db/training-settings'
import { readUserPlans } from '@/db/user-plans'
import { localDate } from '@/lib/dates'
import { newId } from '@/lib/ids'
import { showError } from '@/lib/toast'
import { choose } from '@/stores/dialog-store'
import { dispatchWorkout, openWorkout, runningWorkout } from '@/stores/workout-store'

import { catalogueArrives } from './queries/use-catalogue-refresh'
import { fetchLibrary } from './queries/use-library'
import { useAccess } from './use-access'
import { useBriefings } from './use-briefings'
import { useEndWorkout } from './use-end-workout'
import { useUnit } from './use-profile'

import type { QueryClient } from '@tanstack/react-query'
import type { ExpertPlan, PlanSession, UserPlan } from '@workout-plan/core/plan/schema'
import type { Workout } from '@workout-plan/core/workout/workout'

export interface WorkoutStart {
  /** With the week's phase applied. */
  session: Pick<PlanSession, 'id' | 'name' | 'items'>
  /** Missing for a workout without a plan. */
  plan?: ExpertPlan | UserPlan
  /** Of the active plan, with its phase's change of load. */
  week?: number
  loadPct?: number
  /** Starts the timer at once, where the session begins with timed work. */
  autoStart?: { readySec: number }
}

async function wantsToSwitch(running: Workout, { session, plan }: WorkoutStart): Promise<boolean | undefined> {
  if (running.planId === plan?.id && running.sessionId === session.id)
    return false
  return choose({
    title: 'A workout is running',
    message: `${running.sessionName} has to end before ${session.name} can start.`,
    options: [{ value: false, label: 'Go back to it' }, { value: true, label: 'End it and start this one' }],
  })
}

/** A restored plan can be on a new device before its exercises are, and would be logged without their names. */
async function knowsExercises(client: QueryClient, { session, plan }: WorkoutStart): Promise<boolean> {
  const library = await fetchLibrary(client)
  const isReady = !plan || session.items.every(item => library.has(item.exerciseId)) || await catalogueArrives(client)
  if (!isReady)
    showError('The exercises have not been downloaded yet. Go online once, then start.')
  return isReady
}

/** The one way to start any session. It checks access, lets one workout run at a time, and opens the player. */
export function useStartWorkout(): (start: WorkoutStart) => void {
  const navigation = useNavigation()
  const client = useQueryClient()
  const { demand } = useAccess()
  const unit = useUnit()
  const brief = useBriefings()
  const end = useEndWorkout()

  const openPlayer = (): void => navigation.navigate('Player', undefined, { pop: true })

  async function mayUse(plan: WorkoutStart['plan']): Promise<boolean> {
    if (!plan || isExpertPlan(plan))
      return !plan || demand({ to: 'useExpertPlan', plan })
    const plans = await client.fetchQuery({ queryKey: ['userPlans'], queryFn: () => readUserPlans(db) })
    return demand({ to: 'useOwnPlan', planId: plan.id, plans })
  }

  async function begin({ session, plan, week, loadPct, autoStart }: WorkoutStart): Promise<void> {
    const [briefings, { barKg }] = await Promise.all([
      brief(session.items.map(item => item.exerciseId)),
      client.fetchQuery({ queryKey: ['trainingSettings'], queryFn: () => readTrainingSettings(db) }),
    ])
    const startedAtMs = Date.now()
    const workout = beginWorkout({
      ...{ id: newId(), session, week, loadPct, briefings, startedAtMs },
      plan: plan && { id: plan.id, name: planName(plan) },
      localDate: localDate(startedAtMs),
      gym: { unit, barKg },
    })
    if (!openWorkout(workout))
      return
    const [first] = stepsToday(workout)
    if (autoStart && first)
      dispatchWorkout({ type: 'startRun', ref: first, readySec: autoStart.readySec })
    openPlayer()
  }

  return useMutation({
    async mutationFn(start: WorkoutStart) {
      const running = runningWorkout()
      const switches = running ? await wantsToSwitch(running, start) : true
      if (switches === false)
        openPlayer()
      const mayStart = switches && await mayUse(start.plan) && await knowsExercises(client, start)
      if (mayStart && (!running || await end('abandon') !== 'kept'))
        await begin(start)
    },
  }).mutate
}
