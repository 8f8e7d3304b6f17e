import { Buffer } from 'node:buffer'
import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { promisify } from 'node:util'

import sharp from 'sharp'

import type { Scene } from './scene'

export const CLIP_SIZE = { width: 864, height: 576 }
export const THUMBNAIL_SIZE = { width: 384, height: 384 }
const MAX_CLIP_BYTES = 150_000
/** x264's quality steps, best first. */
const RATE_FACTORS = [25, 27, 29, 32]
const FRAMES_A_SECOND = 30
/** Players hesitate when they start again, so a quick stride is repeated within its file. */
const SHORTEST_CLIP_SECONDS = 1.4

const ENCODING = [
  ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
  ['-c:v', 'libx264', '-profile:v', 'high', '-level', '3.1', '-preset', 'medium', '-threads', '1'],
  ['-maxrate', '280k', '-bufsize', '520k', '-movflags', '+faststart', '-fflags', '+bitexact'],
].flat()

export function shortHash(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 10)
}

/** The way back of a rep is the way there, so each pose is painted once. */
function* frames(scene: Scene): Generator<Buffer> {
  const paint = scene.clipPainter(CLIP_SIZE)
  const count = Math.round(scene.seconds * FRAMES_A_SECOND)
  const painted = new Map<string, Buffer>()
  for (let frame = 0; frame < count * Math.ceil(SHORTEST_CLIP_SECONDS / scene.seconds); frame++) {
    const progress = frame % count / count
    const key = scene.poseKeyAt(progress)
    painted.set(key, painted.get(key) ?? Buffer.from(paint(scene.shapesAt(progress)).buffer))
    yield painted.get(key)!
  }
}

async function encodeAt(scene: Scene, rateFactor: number): Promise<Buffer> {
  // Moving the index to the front needs a file to seek in.
  const folder = await mkdtemp(join(tmpdir(), 'clip-'))
  try {
    const file = join(folder, 'clip.mp4')
    const source = ['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-s', `${CLIP_SIZE.width}x${CLIP_SIZE.height}`]
    const input = ['-v', 'error', ...source, '-r', `${FRAMES_A_SECOND}`, '-i', '-']
    const encoding = promisify(execFile)('ffmpeg', [...input, ...ENCODING, '-crf', `${rateFactor}`, file])
    await Promise.all([encoding, pipeline(Readable.from(frames(scene)), encoding.child.stdin!)])
    return await readFile(file)
  }
  finally {
    await rm(folder, { recursive: true })
  }
}

export async function encodeClip(scene: Scene): Promise<Buffer> {
  for (const rateFactor of RATE_FACTORS) {
    const clip = await encodeAt(scene, rateFactor)
    if (clip.length <= MAX_CLIP_BYTES)
      return clip
  }
  throw new Error(`A loop of ${scene.seconds.toFixed(1)} s does not fit in ${MAX_CLIP_BYTES} bytes: shorten its motion`)
}

export function encodeThumbnail(scene: Scene): Promise<Buffer> {
  return sharp(scene.paintThumbnail(THUMBNAIL_SIZE), { raw: { ...THUMBNAIL_SIZE, channels: 3 } })
    .webp({ quality: 84, smartSubsample: true })
    .toBuffer()
}
