import { applyPhase, phaseOfWeek } from './phases'

import type { ActivePlan, ExpertPlan, Phase, PlanSession, UserPlan } from './schema'

export function isExpertPlan(plan: ExpertPlan | UserPlan): plan is ExpertPlan {
  return 'title' in plan
}

export function planName(plan: ExpertPlan | UserPlan): string {
  return isExpertPlan(plan) ? plan.title : plan.name
}

export function activatePlan(plan: ExpertPlan | UserPlan, at: string): ActivePlan {
  const progress = { startedAt: at, updatedAt: at, week: 1, doneSessionIds: [] }
  return isExpertPlan(plan)
    ? { source: 'catalogue', snapshot: plan, ...progress }
    : { source: 'own', snapshot: plan, ...progress }
}

/** An own plan repeats without end. */
export function isFinished(active: ActivePlan): boolean {
  return active.source === 'catalogue' && active.week > active.snapshot.weeks
}

export function currentPhase(active: ActivePlan): Phase | undefined {
  return active.source === 'catalogue' ? phaseOfWeek(active.snapshot.phases, active.week) : undefined
}

export function sessionsThisWeek(active: ActivePlan): PlanSession[] {
  const phase = currentPhase(active)
  return active.snapshot.sessions.map(session => applyPhase(session, phase))
}

/** Progress follows sessions done, not the calendar, so a missed day shifts the plan. */
export function nextSession(active: ActivePlan): PlanSession | undefined {
  return isFinished(active)
    ? undefined
    : sessionsThisWeek(active).find(session => !active.doneSessionIds.includes(session.id))
}

function withDone(active: ActivePlan, doneIds: readonly string[], at: string): ActivePlan {
  const { sessions } = active.snapshot
  const doneSessionIds = sessions.map(session => session.id).filter(id => doneIds.includes(id))
  return doneSessionIds.length === sessions.length
    ? { ...active, week: active.week + 1, doneSessionIds: [], updatedAt: at }
    : { ...active, doneSessionIds, updatedAt: at }
}

export function markSessionDone(active: ActivePlan, sessionId: string, at: string): ActivePlan {
  return isFinished(active) ? active : withDone(active, [...active.doneSessionIds, sessionId], at)
}

/** Takes over an edit to the active own plan and keeps the user's place. */
export function followEdit(active: ActivePlan, edited: UserPlan): ActivePlan {
  return withDone({ ...active, source: 'own', snapshot: edited }, active.doneSessionIds, edited.updatedAt)
}
