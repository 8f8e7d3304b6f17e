import { PALETTES } from './tokens'

import type { Colors } from './tokens'

const { light, dark } = PALETTES

function paletteOn(fill: string, ink: string, wash: string): Colors {
  return { ...dark, background: fill, card: fill, input: wash, border: wash, text: ink, secondary: ink, muted: ink }
}

// The wash behind a control moves away from the ink, so it only ever adds contrast.
const DARKER = 'rgba(0, 0, 0, 0.24)'
const LIGHTER = 'rgba(255, 255, 255, 0.4)'

/** A timer fills the screen with its phase's colour, the same in both themes. */
export const STAGE_TONES = {
  effort: paletteOn(light.dangerFill, light.onFill, DARKER),
  rest: paletteOn(light.accentFill, light.onFill, DARKER),
  recovery: paletteOn(light.successFill, light.onFill, DARKER),
  leadIn: paletteOn(light.warningFill, light.onWarning, LIGHTER),
  still: paletteOn(dark.card, dark.text, 'rgba(255, 255, 255, 0.14)'),
}

export type StageTone = keyof typeof STAGE_TONES
