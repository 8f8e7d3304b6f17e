import { otherSide, placementOf } from './pose'
import { clamp } from './space'

import type { ArmPose, LegPose, Pose, TrunkPose } from './pose'
import type { Blend } from './skeleton'

/** What changes since the key before. The first key changes a figure that stands at ease. */
export interface Key extends Partial<TrunkPose>, Partial<Omit<Pose, 'trunk'>> {
  arms?: ArmPose
  legs?: LegPose
  /** Seconds that it takes to get here from the key before, and to stay. */
  seconds?: number
  pause?: number
  /** Passed through without slowing down. */
  flow?: boolean
}

export interface Choreography {
  keys: Key[]
  /** Goes on from the last key to the first, instead of back the way it came. */
  cycle?: boolean
  /** Then does the same on the other side. */
  alternate?: boolean
  /** Seconds between keys that name none. */
  pace?: number
}

interface Stop {
  pose: Pose
  seconds: number
  pause: number
  flow: boolean
}

export interface Timeline {
  seconds: number
  /** When each key is first reached. */
  arrivals: number[]
  blendAt: (second: number) => Blend
}

const AT_EASE: Pose = {
  trunk: { at: [0, 93, 0] },
  leftArm: { raise: 8, out: 80, spin: -80, bend: 10 },
  rightArm: { raise: 8, out: 80, spin: -80, bend: 10 },
  leftLeg: { foot: [0, 0, 12], toeOut: 7 },
  rightLeg: { foot: [0, 0, 12], toeOut: 7 },
}
const REP_SECONDS = 1.25

/** A limb keeps what a key leaves out, unless the key places it in another way. */
function changed<T extends ArmPose | LegPose>(limb: T, change: T | undefined, fresh: boolean): T {
  const placement = change && placementOf(change)
  return placement && (fresh || placement !== placementOf(limb)) ? change : { ...limb, ...change }
}

function stopsOf({ keys, pace = REP_SECONDS }: Choreography): Stop[] {
  let pose = AT_EASE
  return keys.map((key, index) => {
    const { arms, legs, leftArm, rightArm, leftLeg, rightLeg, seconds = pace, pause = 0, flow = false, ...trunk } = key
    pose = {
      trunk: { ...pose.trunk, ...trunk },
      leftArm: changed(pose.leftArm, leftArm ?? arms, index === 0),
      rightArm: changed(pose.rightArm, rightArm ?? arms, index === 0),
      leftLeg: changed(pose.leftLeg, leftLeg ?? legs, index === 0),
      rightLeg: changed(pose.rightLeg, rightLeg ?? legs, index === 0),
    }
    return { pose, seconds, pause, flow }
  })
}

function thereAndBack(stops: Stop[]): Stop[] {
  const back = stops.slice(0, -1).map((stop, index) => ({ ...stop, seconds: stops[index + 1]!.seconds })).reverse()
  return [back.at(-1)!, ...stops.slice(1), ...back.slice(0, -1)]
}

/** A cubic that starts and ends at rest, or at full speed where a key flows. */
function ease(time: number, flowsIn: boolean, flowsOut: boolean): number {
  const rest = 1 - time
  return time ** 2 * (3 - 2 * time) + Number(flowsIn) * time * rest ** 2 - Number(flowsOut) * time ** 2 * rest
}

export function buildTimeline(choreography: Choreography): Timeline {
  const oneSide = choreography.cycle ? stopsOf(choreography) : thereAndBack(stopsOf(choreography))
  const mirror = choreography.alternate ? oneSide.map(stop => ({ ...stop, pose: otherSide(stop.pose) })) : []
  const stops = [...oneSide, ...mirror]
  const after = (index: number): Stop => stops[(index + 1) % stops.length]!

  let seconds = 0
  const arrivals = stops.map((stop, index) => {
    const arrival = seconds
    seconds += stop.pause + after(index).seconds
    return arrival
  })

  function blendAt(second: number): Blend {
    const index = arrivals.findLastIndex(arrival => arrival <= second)
    const [from, to] = [stops[index]!, after(index)]
    const time = clamp((second - arrivals[index]! - from.pause) / to.seconds)
    return { from: from.pose, to: to.pose, share: ease(time, from.flow, to.flow) }
  }

  return { seconds, arrivals, blendAt }
}
