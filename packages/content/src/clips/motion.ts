import type { Prop } from './props/solids'
import type { View } from './render/camera'
import type { Pin } from './rig/skeleton'
import type { Choreography } from './rig/timeline'

export interface Motion extends Choreography {
  pin?: Pin
  props?: Prop[]
  view?: View
  /** The key that the thumbnail shows; the last one unless named. */
  poster?: number
}

/** By exercise id. */
export type Motions = Record<string, Motion>
