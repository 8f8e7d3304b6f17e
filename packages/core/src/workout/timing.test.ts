import { expect, it } from 'vitest'

import { at, lift, play, ref, tick, timed, workoutOf } from '../testing/workouts'
import { readTimer } from '../timer/reading'
import { lastEffortAtMs, logOf } from './finish'
import { nextEffort } from './progress'

const start = (round = 0) => ({ type: 'startRun', ref: ref('t', 0, round) })
const watch = (from, to) => Array.from({ length: to - from }, (_, second) => from + second + 1)
const tabata = () => play(workoutOf([timed('t'), lift('a')]), start())
const seconds = workout => logOf(workout, 0)?.sets.map(set => set.durationSec)

it('logs each round that it sees end, and hands back to the list', () => {
  const workout = play(tabata(), ...watch(0, 240))
  expect(seconds(workout)).toEqual([20, 20, 20, 20, 20, 20, 20, 20])
  expect([workout.timer, nextEffort(workout).itemId]).toEqual([undefined, 'a'])
})

it('logs unseen rounds only once they are confirmed, as of when they ended', () => {
  const workout = play(tabata(), 5, 100)
  expect([seconds(workout), workout.unconfirmed.length]).toEqual([undefined, 3])
  expect(seconds(play(workout, { type: 'settleRounds', done: false }))).toBeUndefined()
  const confirmed = play(workout, 100, { type: 'settleRounds', done: true })
  expect([seconds(confirmed), lastEffortAtMs(confirmed)]).toEqual([[20, 20, 20], at(80).wallMs])
})

it('logs the part of a round that was worked before a stop, and resumes with the rounds left', () => {
  const stopped = play(tabata(), ...watch(0, 42), { type: 'stopTimer' })
  expect(seconds(stopped)).toEqual([20, 12])
  expect(readTimer(play(stopped, start(2)).timer, 0).totalLeftMs).toBe(180_000)
})

it('keeps reps noted before or after a round, and carries its weight on', () => {
  const note = (round, values) => ({ type: 'enter', ref: ref('t', 0, round), values })
  const workout = play(tabata(), note(0, { loadKg: 16 }), ...watch(0, 25), note(0, { reps: 14 }), ...watch(25, 50))
  expect(logOf(workout, 0).sets.map(set => [set.weightKg, set.reps])).toEqual([[16, 14], [16, undefined]])
})

it('does not come back to a round that was skipped', () => {
  const workout = play(tabata(), { type: 'control', control: 'skip' }, ...watch(0, 220))
  expect([seconds(workout).length, nextEffort(workout).itemId]).toEqual([7, 'a'])
})

it('lets a run go on when a rep set is ticked, and stops it when its exercise is skipped', () => {
  expect(play(tabata(), tick('a')).timer.steps).toHaveLength(16)
  expect(play(tabata(), { type: 'skip', itemId: 't', skipped: true }).timer).toBeUndefined()
})

it('dates a round that was paused and left by the pause', () => {
  const workout = play(tabata(), 12, { type: 'control', control: 'pause' }, 50_000, { type: 'stopTimer' })
  expect(logOf(workout, at(50_000).wallMs).endedAt).toBe('2027-01-06T18:00:12.000Z')
})
