import { isFinished } from './active-plan'

import type { ActivePlan, ExpertPlan, Phase } from './schema'

export interface Progress {
  done: number
  total: number
  /** "Week 2 of 8 · Session 1 of 3" */
  place: string
}

/** A catalogue plan is measured over all its weeks; an own plan repeats, so it is measured over the present one. */
export function progressOf(active: ActivePlan): Progress {
  const perWeek = active.snapshot.sessions.length
  const doneThisWeek = active.doneSessionIds.length
  const session = `Session ${doneThisWeek + 1} of ${perWeek}`
  if (active.source === 'own')
    return { done: doneThisWeek, total: perWeek, place: `Week ${active.week} · ${session}` }
  const { weeks } = active.snapshot
  const total = weeks * perWeek
  return isFinished(active)
    ? { done: total, total, place: 'Finished' }
    : { done: (active.week - 1) * perWeek + doneThisWeek, total, place: `Week ${active.week} of ${weeks} · ${session}` }
}

export interface PhaseSpan {
  phase: Phase
  toWeek: number
  /** "Weeks 1–3" or "Week 4" */
  weeks: string
}

export function phaseSpans({ phases, weeks }: Pick<ExpertPlan, 'phases' | 'weeks'>): PhaseSpan[] {
  return phases
    .filter(phase => phase.fromWeek <= weeks)
    .sort((a, b) => a.fromWeek - b.fromWeek)
    .map((phase, index, ordered) => {
      const toWeek = (ordered[index + 1]?.fromWeek ?? weeks + 1) - 1
      return { phase, toWeek, weeks: toWeek > phase.fromWeek ? `Weeks ${phase.fromWeek}–${toWeek}` : `Week ${toWeek}` }
    })
}
