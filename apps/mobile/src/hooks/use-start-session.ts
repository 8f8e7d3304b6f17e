import { currentPhase } from '@workout-plan/core/plan/active-plan'

import { useStartWorkout } from './use-start-workout'

import type { ActivePlan, PlanSession } from '@workout-plan/core/plan/schema'

/** Starts one of the active plan's sessions of this week, with its phase's change of load. */
export function useStartSession(): (active: ActivePlan, session: PlanSession) => void {
  const start = useStartWorkout()
  return (active, session) =>
    start({ session, plan: active.snapshot, week: active.week, loadPct: currentPhase(active)?.loadPct })
}
