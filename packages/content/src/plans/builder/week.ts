import { LIMITS } from '@workout-plan/core/model/limits'

import { LIFTING_SESSIONS } from '../parts/lifting-sessions'
import { CARDIO_WORDS, FINISHERS, TIMED_SESSIONS } from '../parts/timed-sessions'
import { liftingBlocks } from './lifting'
import { timedBlocks } from './timed'

import type { LiftingSession } from '../parts/lifting-sessions'
import type { TimedSession } from '../parts/timed-sessions'
import type { DraftBlock, DraftSession, PlanContext } from './draft'

export interface PlannedDay {
  day: number
  main: LiftingSession | TimedSession
  finisher?: TimedSession
}

const DAY_OFF = '-'

function lookUp<Part>(parts: Record<string, Part>, name: string, kind: string): Part {
  const part = parts[name]
  if (!part)
    throw new Error(`there is no ${kind} called "${name}"`)
  return part
}

const SESSIONS = { ...LIFTING_SESSIONS, ...TIMED_SESSIONS }

export function readWeek(week: string): PlannedDay[] {
  const words = week.trim().split(/\s+/)
  if (words.length !== LIMITS.daysPerWeek.max)
    throw new Error(`its week lists ${words.length} days, not ${LIMITS.daysPerWeek.max}`)
  return words.flatMap((word, day) => {
    if (word === DAY_OFF)
      return []
    const [main = '', finisher] = word.split('+')
    const planned = { day, main: lookUp(SESSIONS, main, 'session') }
    return [finisher ? { ...planned, finisher: lookUp(FINISHERS, finisher, 'finisher') } : planned]
  })
}

/** A name follows the kit: it says which cardio, and it promises no squat where a leg press stands in. */
function nameOf(name: string, blocks: readonly DraftBlock[]): string {
  const ids = blocks.flatMap(block => block.items.map(item => item.exercise.id))
  const named = name.replace('{cardio}', CARDIO_WORDS[ids[0] ?? ''] ?? 'Cardio')
  return ids.some(id => id.includes('squat')) ? named : named.replace('Squat', 'Legs').replace('squat', 'legs')
}

function draftSession({ day, main, finisher }: PlannedDay, context: PlanContext): DraftSession {
  const blocks = 'lifts' in main ? liftingBlocks(main, context) : timedBlocks(main, context)
  const name = nameOf(main.name, blocks)
  return {
    name: finisher ? `${name} + ${finisher.name}` : name,
    day,
    method: main.method,
    isBrief: 'brief' in main,
    blocks: finisher ? [...blocks, ...timedBlocks(finisher, context)] : blocks,
  }
}

/** Sessions that would share a name are told apart by a letter. */
export function draftWeek(days: readonly PlannedDay[], context: PlanContext): DraftSession[] {
  return days.map(day => draftSession(day, context)).map((session, _, sessions) => {
    const namesakes = sessions.filter(other => other.name === session.name)
    const letter = 'ABCDEFG'[namesakes.indexOf(session)]
    return namesakes.length > 1 ? { ...session, name: `${session.name} ${letter}` } : session
  })
}
