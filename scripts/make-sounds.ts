// Synthesises the timer's sounds into apps/mobile/assets/sounds: npx tsx scripts/make-sounds.ts
import { Buffer } from 'node:buffer'
import { mkdirSync, writeFileSync } from 'node:fs'

interface Note {
  at: number
  seconds: number
  hz: number
  /** The pitch glides here. */
  toHz?: number
  /** A bell fades from its first moment; anything else holds its level, like a horn. */
  bell?: boolean
}

const FOLDER = new URL('../apps/mobile/assets/sounds/', import.meta.url)
const RATE = 22_050
const PEAK = 0.9
const EDGE_SEC = 0.006
/** Overtones carry a note through music and out of a phone's small speaker. */
const OVERTONES = [1, 0.45, 0.25, 0.1]

const [C5, E5, G5, A5, C6, E6, G6] = [523.25, 659.26, 783.99, 880, 1046.5, 1318.51, 1567.98] as const

function bells(gapSec: number, ringSec: number, pitches: number[]): Note[] {
  return pitches.map((hz, index) => ({ at: index * gapSec, seconds: ringSec, hz, bell: true }))
}

// They differ in rhythm as well as in pitch, so that they can be told apart without a good ear.
const SOUNDS: Record<string, Note[]> = {
  'countdown': [{ at: 0, seconds: 0.11, hz: A5 }],
  'work': [{ at: 0, seconds: 0.5, hz: E6 }, { at: 0, seconds: 0.5, hz: A5 }],
  'rest': [{ at: 0, seconds: 0.16, hz: G5 }, { at: 0.17, seconds: 0.45, hz: C5, bell: true }],
  'halfway': [0, 0.13].map(at => ({ at, seconds: 0.07, hz: G6 })),
  'block-end': bells(0.2, 0.55, [C6, C6, C6]),
  'finish': [...bells(0.13, 0.5, [C5, E5, G5]), ...[C6, E6, G6].map(hz => ({ at: 0.42, seconds: 1, hz, bell: true }))],
  'lower': [{ at: 0, seconds: 0.26, hz: G5, toHz: C5 }],
  'lift': [{ at: 0, seconds: 0.16, hz: G5, toHz: E6 }],
}

function sampleOf({ at, seconds, hz, toHz = hz, bell }: Note, time: number): number {
  const age = time - at
  if (age < 0 || age > seconds)
    return 0
  const edges = Math.min(1, age / EDGE_SEC, (seconds - age) / (4 * EDGE_SEC))
  const level = bell ? edges * Math.exp(-4 * age / seconds) : edges
  const angle = 2 * Math.PI * age * (hz + (toHz - hz) * age / (2 * seconds))
  return level * OVERTONES.reduce((sum, weight, index) => sum + weight * Math.sin(angle * (index + 1)), 0)
}

function render(notes: Note[]): number[] {
  const length = Math.ceil(RATE * Math.max(...notes.map(note => note.at + note.seconds)))
  const samples = Array.from({ length }, (_, at) => notes.reduce((sum, note) => sum + sampleOf(note, at / RATE), 0))
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0)
  return samples.map(sample => sample * PEAK / loudest)
}

/** Mono, 16-bit PCM. */
function writeWav(name: string, samples: number[], rate: number): void {
  const file = Buffer.alloc(44 + 2 * samples.length)
  file.write('RIFF', 0)
  file.writeUInt32LE(file.length - 8, 4)
  file.write('WAVEfmt ', 8)
  file.writeUInt32LE(16, 16)
  file.writeUInt16LE(1, 20)
  file.writeUInt16LE(1, 22)
  file.writeUInt32LE(rate, 24)
  file.writeUInt32LE(2 * rate, 28)
  file.writeUInt16LE(2, 32)
  file.writeUInt16LE(16, 34)
  file.write('data', 36)
  file.writeUInt32LE(2 * samples.length, 40)
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_767), 44 + 2 * index))
  writeFileSync(new URL(`${name}.wav`, FOLDER), file)
}

mkdirSync(FOLDER, { recursive: true })
for (const [name, notes] of Object.entries(SOUNDS))
  writeWav(name, render(notes), RATE)
// Looped while a timer runs, so that the app stays awake between cues under lock.
writeWav('silence', Array.from<number>({ length: 2 * 8000 }).fill(0), 8000)
