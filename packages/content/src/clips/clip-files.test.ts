import { readdirSync, readFileSync } from 'node:fs'

import sharp from 'sharp'
import { describe, expect, it } from 'vitest'

import { EXERCISES } from '../exercises/library'
import manifest from '../exercises/media-manifest.json'
import { CLIP_SIZE, shortHash, THUMBNAIL_SIZE } from './clip-files'
import { fingerprintOf } from './fingerprint'

const CONTENT = new URL('../../', import.meta.url)
const URLS = EXERCISES.flatMap(({ videoUrl, thumbUrl }) => [videoUrl, thumbUrl])

const read = url => readFileSync(new URL(`.${url}`, CONTENT))

it('keeps only the files that the library names', () => {
  const files = readdirSync(new URL('media/exercises', CONTENT)).map(name => `/media/exercises/${name}`)
  expect(files.sort()).toEqual([...URLS].sort())
})

it('shares no clip, thumbnail or animation between two exercises', () => {
  expect(new Set(URLS.map(url => shortHash(read(url)))).size).toBe(URLS.length)
  expect(new Set(Object.values(manifest).map(({ fingerprint }) => fingerprint)).size).toBe(EXERCISES.length)
})

describe.each(EXERCISES)('$id', (exercise) => {
  it('was rendered from today’s motion', () => {
    expect(manifest[exercise.id]?.fingerprint, 'run npm run clips -w packages/content').toBe(fingerprintOf(exercise))
  })

  it('has a silent H.264 clip of at most 150 KB that plays while it downloads', () => {
    const clip = read(exercise.videoUrl)
    expect(exercise.videoUrl).toBe(`/media/exercises/${exercise.id}.${shortHash(clip)}.mp4`)
    expect(clip.length).toBeLessThanOrEqual(150_000)

    const index = clip.subarray(clip.indexOf('moov'), clip.indexOf('mdat'))
    const [picture, codec] = [index.indexOf('avc1'), index.indexOf('avcC')]
    expect({ width: index.readUInt16BE(picture + 28), height: index.readUInt16BE(picture + 30) }).toEqual(CLIP_SIZE)
    // High profile, which is 8-bit 4:2:0, at level 3.1.
    expect([index[codec + 5], index[codec + 7]]).toEqual([100, 31])
    expect(index.includes('soun')).toBe(false)
  })

  it('has a small square thumbnail', async () => {
    const thumbnail = read(exercise.thumbUrl)
    expect(exercise.thumbUrl).toBe(`/media/exercises/${exercise.id}.${shortHash(thumbnail)}.webp`)
    expect(thumbnail.length).toBeLessThanOrEqual(20_000)
    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'webp', ...THUMBNAIL_SIZE })
  })
})
