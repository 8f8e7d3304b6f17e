import { PALETTES } from './tokens'

import type { Colors } from './tokens'

const { light, dark } = PALETTES

/** The wash lies behind controls. On a colour it moves away from the ink, so it only ever adds contrast. */
function inked(palette: Colors, wash: string): Colors {
  return { ...palette, input: wash, border: wash, secondary: palette.text, muted: palette.text }
}

// Work and rest share one palette, so a change of phase redraws the ground and none of the controls.
const WHITE_INK = inked(dark, 'rgba(0, 0, 0, 0.24)')

/** A timer fills the screen with its phase's colour, the same in both themes. */
export const STAGE_TONES = {
  effort: { ground: light.dangerFill, colors: WHITE_INK },
  rest: { ground: light.accentFill, colors: WHITE_INK },
  recovery: { ground: light.successFill, colors: WHITE_INK },
  leadIn: { ground: light.warningFill, colors: inked(light, 'rgba(255, 255, 255, 0.4)') },
  still: { ground: dark.card, colors: inked(dark, 'rgba(255, 255, 255, 0.14)') },
}

export type StageTone = keyof typeof STAGE_TONES
