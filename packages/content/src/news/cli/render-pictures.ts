import { Buffer } from 'node:buffer'
import { mkdir, rm, writeFile } from 'node:fs/promises'

import sharp from 'sharp'

import { mediaName } from '../../publishing/media-file'
import { PICTURES } from '../pictures'
import { HEIGHT, WIDTH } from '../shapes'

const FOLDER = new URL('../../../media/news/', import.meta.url)

await rm(FOLDER, { recursive: true, force: true })
await mkdir(FOLDER, { recursive: true })
for (const [id, draw] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${draw()}</svg>`
  const picture = await sharp(Buffer.from(svg)).webp({ quality: 90, smartSubsample: true }).toBuffer()
  await writeFile(new URL(`${id}.${mediaName(picture, false).slice(0, 10)}.webp`, FOLDER), picture)
  console.log(`${id}: ${Math.round(picture.length / 1024)} KB`)
}
