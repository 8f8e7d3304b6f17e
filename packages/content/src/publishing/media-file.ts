import { createHash } from 'node:crypto'

import type { Buffer } from 'node:buffer'

const MEGABYTE = 1024 * 1024
export const MAX_VIDEO_BYTES = 50 * MEGABYTE
const MAX_PICTURE_BYTES = 5 * MEGABYTE

export const MEDIA_TYPES = { mp4: 'video/mp4', jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp' } as const
export type MediaFormat = keyof typeof MEDIA_TYPES

const SIGNATURES: [MediaFormat, RegExp][] = [
  ['mp4', /^.{4}ftyp(?!qt|hei|avif|mif1)/s],
  ['jpg', /^\xFF\xD8\xFF/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
]
const CONVERT = 'Convert it: ffmpeg -i IN -an -c:v libx264 -pix_fmt yuv420p -movflags +faststart OUT.mp4'

function boxSize(file: Buffer, start: number): number {
  const size = file.readUInt32BE(start)
  if (size === 0)
    return file.length - start
  return size === 1 && start + 16 <= file.length ? Number(file.readBigUInt64BE(start + 8)) : size
}

/** An MP4 is a row of boxes, of which `moov` names the codecs. */
function checkVideo(file: Buffer): void {
  let index: Buffer | undefined
  let start = 0
  while (start + 8 <= file.length && boxSize(file, start) >= 8) {
    const end = start + boxSize(file, start)
    if (file.toString('latin1', start + 4, start + 8) === 'moov')
      index = file.subarray(start, end)
    start = end
  }
  if (start !== file.length || !index)
    throw new Error('The video is cut short or damaged')
  if (!index.includes('avcC'))
    throw new Error(`The video is not H.264, which every phone plays. ${CONVERT}`)
}

export function checkMediaSize(sizeBytes: number, isVideo: boolean): void {
  const limit = isVideo ? MAX_VIDEO_BYTES : MAX_PICTURE_BYTES
  if (sizeBytes > limit)
    throw new Error(`A ${isVideo ? 'video' : 'picture'} takes at most ${limit / MEGABYTE} MB`)
}

/** Checks a video or a picture and names it by its content, so that its address can be cached for good. */
export function mediaName(file: Buffer, isVideo: boolean): string {
  checkMediaSize(file.length, isVideo)
  const format = SIGNATURES.find(([, signature]) => signature.test(file.toString('latin1', 0, 12)))?.[0]
  if (format === undefined || isVideo !== (format === 'mp4'))
    throw new Error(isVideo ? `This is not an MP4 video. ${CONVERT}` : 'This is not a JPEG, PNG or WebP picture')
  if (isVideo)
    checkVideo(file)
  return `${createHash('sha256').update(file).digest('hex').slice(0, 32)}.${format}`
}
