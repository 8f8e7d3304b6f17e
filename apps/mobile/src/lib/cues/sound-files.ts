import blockEnd from '../../../assets/sounds/block-end.wav'
import countdown from '../../../assets/sounds/countdown.wav'
import finish from '../../../assets/sounds/finish.wav'
import halfway from '../../../assets/sounds/halfway.wav'
import lift from '../../../assets/sounds/lift.wav'
import lower from '../../../assets/sounds/lower.wav'
import rest from '../../../assets/sounds/rest.wav'
import work from '../../../assets/sounds/work.wav'

import type { Signal } from '@workout-plan/core/timer/cues'

/** Made by scripts/make-sounds.ts. */
export const SOUND_FILES: Record<Signal, number> = { countdown, work, rest, halfway, blockEnd, finish, lower, lift }
