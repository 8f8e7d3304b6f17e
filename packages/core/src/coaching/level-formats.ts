import { METHOD_LABELS } from '../model/labels'
import { reachesLevel } from './exercise-rules'
import { flag } from './finding'
import { methodBlocks, totalRounds } from './method-rules'
import { isWithin } from './thresholds'
import { LIFTERS } from './wording'

import type { Range } from '../model/limits'
import type { Level } from '../model/vocabulary'
import type { Finding } from './finding'
import type { MethodBlock } from './method-rules'
import type { TrainingDay } from './training-day'

interface Rhythm {
  workSec: number
  restSec: number
}

/** Each is open to its own level and those above. */
const HIIT_FORMATS: readonly (Rhythm & { from: Level, rounds: Range })[] = [
  { from: 'beginner', workSec: 20, restSec: 40, rounds: { min: 6, max: 10 } },
  { from: 'beginner', workSec: 30, restSec: 60, rounds: { min: 6, max: 10 } },
  { from: 'intermediate', workSec: 30, restSec: 30, rounds: { min: 10, max: 20 } },
  { from: 'intermediate', workSec: 60, restSec: 60, rounds: { min: 10, max: 10 } },
  { from: 'advanced', workSec: 40, restSec: 20, rounds: { min: 12, max: 24 } },
  { from: 'advanced', workSec: 240, restSec: 180, rounds: { min: 4, max: 4 } },
  { from: 'advanced', workSec: 30, restSec: 240, rounds: { min: 4, max: 6 } },
]

export const TABATA_FORMATS: Record<Level, { blocks: Range, breakSec: Range }> = {
  beginner: { blocks: { min: 2, max: 2 }, breakSec: { min: 120, max: 120 } },
  intermediate: { blocks: { min: 3, max: 4 }, breakSec: { min: 60, max: 90 } },
  advanced: { blocks: { min: 4, max: 6 }, breakSec: { min: 60, max: 60 } },
}

export const CIRCUIT_FORMATS: Record<Level, Rhythm & { stations: Range, laps: Range }> = {
  beginner: { stations: { min: 6, max: 8 }, laps: { min: 2, max: 2 }, workSec: 30, restSec: 30 },
  intermediate: { stations: { min: 8, max: 10 }, laps: { min: 3, max: 3 }, workSec: 40, restSec: 20 },
  advanced: { stations: { min: 8, max: 12 }, laps: { min: 3, max: 4 }, workSec: 45, restSec: 15 },
}

function keepsRhythm({ moves }: MethodBlock, { workSec, restSec }: Rhythm): boolean {
  return moves.every(({ item }) => item.workSec === workSec && item.restSec === restSec)
}

function fitsLevel(block: MethodBlock, level: Level): boolean {
  const { method, moves, last } = block
  if (method === 'hiit') {
    return HIIT_FORMATS.some(format =>
      reachesLevel(level, format.from) && keepsRhythm(block, format) && isWithin(format.rounds, totalRounds(block)))
  }
  if (method === 'circuit') {
    const format = CIRCUIT_FORMATS[level]
    return keepsRhythm(block, format) && isWithin(format.stations, moves.length)
      && isWithin(format.laps, last.item.sets)
  }
  return method !== 'tabata' || !block.isFollowed || isWithin(TABATA_FORMATS[level].breakSec, last.item.setRestSec ?? 0)
}

/** Rule 14's table by level. A Tabata that only finishes a lifting day may be a single block. */
export function reviewLevelFormats(day: TrainingDay, level: Level): Finding[] {
  const blocks = methodBlocks(day)
  const tabatas = blocks.reduce((total, { method, last }) => total + (method === 'tabata' ? last.item.sets : 0), 0)
  const miscounted = day.method === 'tabata' && !isWithin(TABATA_FORMATS[level].blocks, tabatas)
  return [
    ...blocks.flatMap(block => flag(
      !fitsLevel(block, level),
      'level-format',
      `This ${METHOD_LABELS[block.method]} block is not timed for ${LIFTERS[level]}.`,
      block.first.item.id,
    )),
    ...flag(miscounted, 'level-format', `The number of Tabata blocks (${tabatas}) does not suit ${LIFTERS[level]}.`),
  ]
}
