import { Buffer } from 'node:buffer'
import { fileURLToPath } from 'node:url'

import sharp from 'sharp'

const ASSETS = new URL('../../../../../apps/mobile/assets/', import.meta.url)
const BLACK = '#09090B'

/** A dumbbell inside an interval timer's ring, 100 units across. */
const MARK = `
  <g fill="none" stroke-width="11" stroke-linecap="round">
    <circle r="44.5" stroke="#27272A"/>
    <path d="M0 -44.5A44.5 44.5 0 1 1 -44.5 0" stroke="#2563EB"/>
  </g>
  <g fill="#FFFFFF" transform="rotate(-45)">
    <rect x="-14" y="-3.75" width="28" height="7.5"/>
    <rect x="-21" y="-16" width="10.5" height="32" rx="3.5"/>
    <rect x="10.5" y="-16" width="10.5" height="32" rx="3.5"/>
    <rect x="-30" y="-9.5" width="7" height="19" rx="3"/>
    <rect x="23" y="-9.5" width="7" height="19" rx="3"/>
  </g>`

const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { file: 'icon.png', pixels: 1024, span: 140, opaque: true },
  // Android's masks keep only the middle 66 of 108 parts.
  { file: 'adaptive-icon.png', pixels: 1024, span: 200 },
  { file: 'splash-icon.png', pixels: 1024, span: 124, disc: true },
  { file: 'favicon.png', pixels: 96, span: 108, disc: true },
]

for (const { file, pixels, span, opaque, disc } of ICONS) {
  const viewBox = [-span / 2, -span / 2, span, span].join(' ')
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">
    ${disc ? `<circle r="${span / 2}" fill="${BLACK}"/>` : ''}${MARK}
  </svg>`
  await sharp(Buffer.from(svg))
    .flatten(opaque ? { background: BLACK } : false)
    .toFile(fileURLToPath(new URL(file, ASSETS)))
}
