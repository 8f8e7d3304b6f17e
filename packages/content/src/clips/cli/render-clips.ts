import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { parseArgs } from 'node:util'

import { EXERCISE_FACTS } from '../../exercises/facts'
import { encodeClip, encodeThumbnail, shortHash } from '../clip-files'
import { fingerprintOf } from '../fingerprint'
import { sceneFor } from '../scene'
import { chooseExercises } from './choose-exercises'

interface Rendered {
  video: string
  thumb: string
  fingerprint: string
}

const MEDIA = new URL('../../../media/exercises/', import.meta.url)
const MANIFEST = new URL('../../exercises/media-manifest.json', import.meta.url)

async function store(id: string, extension: string, content: Uint8Array): Promise<string> {
  const name = `${id}.${shortHash(content)}.${extension}`
  await writeFile(new URL(name, MEDIA), content)
  return name
}

function isCurrent(entry: Rendered | undefined, fingerprint: string): boolean {
  return entry?.fingerprint === fingerprint && [entry.video, entry.thumb].every(
    name => existsSync(new URL(name, MEDIA)),
  )
}

const { positionals, values } = parseArgs({ allowPositionals: true, options: { all: { type: 'boolean' } } })
const forced = values.all || positionals.length > 0
const previous: Record<string, Rendered> = JSON.parse(await readFile(MANIFEST, 'utf8'))
const manifest = Object.fromEntries(EXERCISE_FACTS.map(({ id }) => [id, previous[id]]))
const saveManifest = (): Promise<void> => writeFile(MANIFEST, `${JSON.stringify(manifest, null, 2)}\n`)
await mkdir(MEDIA, { recursive: true })

for (const exercise of chooseExercises(positionals)) {
  const fingerprint = fingerprintOf(exercise)
  if (!forced && isCurrent(manifest[exercise.id], fingerprint))
    continue
  const scene = sceneFor(exercise)
  const clip = await encodeClip(scene)
  manifest[exercise.id] = {
    video: await store(exercise.id, 'mp4', clip),
    thumb: await store(exercise.id, 'webp', await encodeThumbnail(scene)),
    fingerprint,
  }
  // Saved after each clip, so that a stopped run goes on where it was.
  await saveManifest()
  console.log(`${exercise.id}: ${Math.round(clip.length / 1000)} KB`)
}

await saveManifest()
const used = new Set(Object.values(manifest).flatMap(entry => [entry?.video, entry?.thumb]))
for (const name of (await readdir(MEDIA)).filter(name => !used.has(name)))
  await rm(new URL(name, MEDIA))
