import { describe, expect, it } from 'vitest'

import { inBlock, scriptOf, timed, timerOver } from '../testing/timed-sessions'
import { readTimer } from './reading'
import { closingSceneOf, sceneOf } from './scene'

const twice = { sets: 2, setRestSec: 60, effort: 'hard' } as const
const items = [
  timed('Lunge', [30, 0], { role: 'warmup' }),
  ...inBlock('tabata', timed('Squat', [20, 10], twice), timed('Burpee', [20, 10], twice)),
]

function sceneAt(second: number) {
  const timer = timerOver(items)
  const { dial, heading, featured, advice, next } = sceneOf(timer, readTimer(timer, second * 1000)!, scriptOf(items))!
  return [dial.word, heading, featured?.name, advice, next].filter(Boolean).join(' | ')
}

describe('the interval view', () => {
  it.each([
    [0, 'Warm up | Warm-up | Lunge | First side: switch at halfway | Next: Squat'],
    [15, 'Warm up | Warm-up | Lunge | Second side | Next: Squat'],
    [30, 'Work | Tabata · Block 1 of 2 | Squat | You can speak only a few words | Next: rest 10 s, then Burpee'],
    [50, 'Rest | Tabata · Block 1 of 2 | Burpee'],
    [90, 'Recover | Tabata · Block 1 of 2 | Squat'],
    [200, 'Rest | Tabata · Block 2 of 2'],
  ])('at second %d says %s', (second, words) => {
    expect(sceneAt(second)).toBe(words)
  })

  it('closes with the time worked', () => {
    expect(closingSceneOf(timerOver(items), scriptOf(items), round => round.seconds)?.dial)
      .toMatchObject({ word: 'Done', figures: '1:50' })
  })
})
